import type { AccountChangeBody } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useChangeAccountMutation,
  useGetAccountQuery,
  useGetTeamSummariesQuery,
} from '../../../api/people';
import { Checkbox } from '../../../components/Checkbox';
import { Field } from '../../../components/Field';
import { Screen } from '../../../components/Screen';
import { LoadingOrError } from '../../../components/LoadingOrError';
import type { AdminScreenProps } from '../../../constants/routes';
import { showToast } from '../../../helpers/toast';
import { SubmitFooter } from '../SubmitFooter';
import { AccountRow } from './AccountRow';
import { ActivationButton } from './ActivationButton';
import { RoleChips } from './RoleChips';

export function PersonScreen({
  route,
  navigation,
}: AdminScreenProps<'AdminPerson'>): ReactElement {
  const { t } = useTranslation();
  const accountQuery = useGetAccountQuery(route.params.id);
  const teamsQuery = useGetTeamSummariesQuery();
  const [changes, setChanges] = useState<AccountChangeBody>({});
  const [changeAccount, request] = useChangeAccountMutation();
  const account = accountQuery.currentData;
  if (!account) return <LoadingOrError query={accountQuery} />;
  if (!teamsQuery.data) return <LoadingOrError query={teamsQuery} />;

  const { role = account.role, teamIds = account.teamIds } = changes;
  const setTeam = (teamId: string, isMember: boolean) =>
    setChanges({
      ...changes,
      teamIds: isMember
        ? [...teamIds, teamId]
        : teamIds.filter((id) => id !== teamId),
    });
  const save = async () => {
    if (!(await changeAccount({ ...changes, id: account.id })).data) return;
    showToast(t('admin.saved'));
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <Screen
      footer={
        <SubmitFooter
          label={t('common.save')}
          request={request}
          onPress={save}
        />
      }
    >
      <AccountRow account={account} />
      <RoleChips
        value={role}
        onChange={(chosen) => setChanges({ ...changes, role: chosen })}
      />
      <Field label={t('admin.people.teams')} hint={t('admin.people.teamsHint')}>
        <View>
          {teamsQuery.data.map(({ id, name }) => (
            <Checkbox
              key={id}
              label={name}
              checked={teamIds.includes(id)}
              onChange={(isMember) => setTeam(id, isMember)}
            />
          ))}
        </View>
      </Field>
      <ActivationButton account={account} />
    </Screen>
  );
}
