import type { Role } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetTeamSummariesQuery,
  useInviteMutation,
} from '../../../api/people';
import { Screen } from '../../../components/Screen';
import { SelectField } from '../../../components/SelectField';
import { TextField } from '../../../components/TextField';
import type { AdminScreenProps } from '../../../constants/routes';
import { useSavedText } from '../../../hooks/useSavedFields';
import { SubmitFooter } from '../SubmitFooter';
import { InviteReport } from './InviteReport';
import { RoleChips } from './RoleChips';

export function InviteScreen({
  navigation,
}: AdminScreenProps<'AdminInvite'>): ReactElement {
  const { t } = useTranslation();
  const { data: teams } = useGetTeamSummariesQuery();
  const [emails, setEmails] = useSavedText('invite');
  const [role, setRole] = useState<Role>('member');
  const [chosenTeamId, setTeamId] = useState<string>();
  const [invite, request] = useInviteMutation();
  const teamId = chosenTeamId ?? teams?.find(({ isGeneral }) => isGeneral)?.id;

  const send = async () => {
    const { data: results } = await invite({
      emails,
      role,
      teamIds: teamId ? [teamId] : [],
    });
    // Only what needs correcting stays in the field.
    if (results)
      setEmails(
        results
          .filter(({ outcome }) => outcome === 'invalid')
          .map(({ text }) => text)
          .join('\n'),
      );
  };

  if (request.data)
    return (
      <InviteReport
        results={request.data}
        onAgain={request.reset}
        onDone={navigation.goBack}
      />
    );
  return (
    <Screen
      footer={
        <SubmitFooter
          label={t('admin.invite.send')}
          request={request}
          onPress={send}
        />
      }
    >
      <TextField
        label={t('admin.invite.addresses')}
        hint={t('admin.invite.addressesHint')}
        value={emails}
        onChangeText={setEmails}
        multiline
        minLines={5}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RoleChips value={role} onChange={setRole} />
      {teams && teamId ? (
        <SelectField
          label={t('admin.invite.team')}
          options={teams.map(({ id, name }) => ({ value: id, label: name }))}
          value={teamId}
          onChange={setTeamId}
        />
      ) : null}
    </Screen>
  );
}
