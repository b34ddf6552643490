import { accountSchema, type Account, type Team } from '@frontline/core';
import { useMemo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { latestAccount, useChangeAccountMutation } from '../../../api/people';
import { Checkbox } from '../../../components/Checkbox';
import { Field } from '../../../components/Field';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../helpers/toast';
import { useEditForm } from '../../../hooks/useEditForm';
import { useAppDispatch } from '../../../hooks/useStore';
import { PersonAccess } from '../access/PersonAccess';
import { SubmitFooter } from '../SubmitFooter';
import { AccountRow } from './AccountRow';
import { ActivationButton } from './ActivationButton';
import { IdentityRows } from './IdentityRows';
import { InvitationPanel } from './InvitationPanel';
import { PersonRecord } from './PersonRecord';
import { RoleChips } from './RoleChips';

type Placement = Pick<Account, 'role' | 'teamIds'>;

const schema = accountSchema.pick({ role: true, teamIds: true });

// Lists are compared item by item, so the same teams must come in the same order.
const inOrder = (ids: Iterable<string>) => [...ids].sort();

function placementOf({ role, teamIds }: Placement): Placement {
  return { role, teamIds: inOrder(teamIds) };
}

/** Keeps what either admin added, without what either removed. */
function mergeTeams(original: string[], theirs: string[], mine: string[]) {
  return inOrder(new Set([...theirs, ...mine])).filter(
    (id) =>
      !original.includes(id) || (theirs.includes(id) && mine.includes(id)),
  );
}

type Props = { account: Account; teams: Team[]; onDone: () => void };

export function PersonForm({ account, teams, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [changeAccount] = useChangeAccountMutation();
  const { control, save, request, twoVersions } = useEditForm<
    Placement,
    Placement
  >({
    schema,
    stored: useMemo(() => placementOf(account), [account]),
    toTyped: placementOf,
    fields: {
      role: {
        label: t('admin.people.role'),
        describe: (role) => t(`roles.${role}`),
      },
      teamIds: {
        label: t('admin.people.teams'),
        describe: (ids) =>
          teams
            .filter(({ id }) => ids.includes(id))
            .map(({ name }) => name)
            .join(', '),
        merge: mergeTeams,
      },
    },
    send: async (change) =>
      placementOf(await changeAccount({ ...change, id: account.id }).unwrap()),
    latest: async () => placementOf(await dispatch(latestAccount(account.id))),
    onSaved: () => {
      showToast(t('admin.saved'));
      onDone();
    },
  });
  const { field: role } = useController({ control, name: 'role' });
  const { field: teamIds } = useController({ control, name: 'teamIds' });
  const setTeam = (teamId: string, isMember: boolean) => {
    const others = teamIds.value.filter((id) => id !== teamId);
    teamIds.onChange(isMember ? inOrder([...others, teamId]) : others);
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
      {!account.hasSignedIn && (
        <InvitationPanel account={account} onWithdrawn={onDone} />
      )}
      <IdentityRows account={account} />
      <RoleChips value={role.value} onChange={role.onChange} />
      <Field label={t('admin.people.teams')} hint={t('admin.people.teamsHint')}>
        <View>
          {teams.map(({ id, name }) => (
            <Checkbox
              key={id}
              label={name}
              checked={teamIds.value.includes(id)}
              onChange={(isMember) => setTeam(id, isMember)}
            />
          ))}
        </View>
      </Field>
      <PersonAccess account={account} />
      <ActivationButton account={account} />
      <PersonRecord account={account} />
      {twoVersions}
    </Screen>
  );
}
