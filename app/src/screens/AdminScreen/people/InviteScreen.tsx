import {
  roleSchema,
  type InviteBody,
  type InviteResult,
} from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetTeamSummariesQuery,
  useInviteMutation,
} from '../../../api/people';
import { Banner } from '../../../components/Banner';
import { Screen } from '../../../components/Screen';
import { SelectField } from '../../../components/SelectField';
import { TextField } from '../../../components/TextField';
import type { AdminScreenProps } from '../../../constants/routes';
import { useCreate } from '../../../hooks/useCreate';
import { useSavedFields, useSavedText } from '../../../hooks/useSavedFields';
import { useSubmit } from '../../../hooks/useSubmit';
import { SubmitFooter } from '../SubmitFooter';
import { InviteReport } from './InviteReport';
import { RoleChips } from './RoleChips';

export function InviteScreen({
  navigation,
}: AdminScreenProps<'AdminInvite'>): ReactElement {
  const { t } = useTranslation();
  const { data: teams } = useGetTeamSummariesQuery();
  const [emails, setEmails] = useSavedText('invite');
  const [invite] = useInviteMutation();
  const { create, unanswered, startAnother } = useCreate('invite-request', {
    send: (fields: InviteBody, id) => invite({ ...fields, id }).unwrap(),
  });
  // Kept with the list, so that a list that is reopened is not sent as something else.
  const [placement, keepPlacement] = useSavedFields('invite-placement');
  const role =
    roleSchema.safeParse(placement?.role).data ?? unanswered?.role ?? 'member';
  const chosenTeamId = placement?.teamId ?? unanswered?.teamIds?.[0];
  const [results, setResults] = useState<InviteResult[]>();
  const teamId = chosenTeamId ?? teams?.find(({ isGeneral }) => isGeneral)?.id;

  const [send, request] = useSubmit(async () => {
    const report = await create({
      emails,
      role,
      teamIds: teamId ? [teamId] : [],
    });
    setResults(report);
    // Only what needs correcting stays in the field.
    const wrong = report.filter(({ outcome }) => outcome === 'invalid');
    setEmails(wrong.map(({ text }) => text).join('\n'));
    // The next list must not make admins because this one did.
    if (wrong.length === 0 && role === 'admin')
      keepPlacement({ ...placement, role: 'member' });
  });

  if (results)
    return (
      <InviteReport
        results={results}
        onAgain={() => setResults(undefined)}
        onDone={navigation.goBack}
      />
    );
  return (
    <Screen
      footer={
        <SubmitFooter
          label={t('admin.invite.send')}
          request={request}
          onPress={() => void send()}
        />
      }
    >
      {unanswered && !request.isLoading ? (
        <Banner
          tone="warning"
          icon="alert-circle"
          message={t('admin.invite.unanswered')}
          action={{
            label: t('admin.invite.startAnother'),
            onPress: startAnother,
          }}
        />
      ) : null}
      <TextField
        label={t('admin.invite.addresses')}
        hint={t('admin.invite.listHint')}
        value={emails}
        onChangeText={setEmails}
        multiline
        minLines={5}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RoleChips
        value={role}
        onChange={(chosen) => keepPlacement({ ...placement, role: chosen })}
      />
      {teams && teamId ? (
        <SelectField
          label={t('admin.invite.team')}
          options={teams.map(({ id, name }) => ({ value: id, label: name }))}
          value={teamId}
          onChange={(chosen) => keepPlacement({ ...placement, teamId: chosen })}
        />
      ) : null}
    </Screen>
  );
}
