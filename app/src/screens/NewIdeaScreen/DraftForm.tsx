import { newIdeaBodySchema } from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DiscardSheet } from '../../components/DiscardSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../constants/routes';
import { showToast } from '../../helpers/toast';
import { useDraft } from '../../hooks/useDraft';
import { useTeamChoices } from '../../hooks/useTeamChoices';
import { DraftMedia } from './DraftMedia';
import { SimilarIdeas } from './SimilarIdeas';

const textsSchema = newIdeaBodySchema.pick({
  title: true,
  relateText: true,
  proposal: true,
});

type Props = { id: string; startWithCamera: boolean };

export function DraftForm({ id, startWithCamera }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'NewIdea'>['navigation']>();
  const draft = useDraft(id);
  const { title, relateText, proposal } = draft.fields;
  const teams = useTeamChoices();
  const teamId = draft.fields.teamId ?? teams[0]?.value ?? null;
  const [discarding, setDiscarding] = useState(false);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(textsSchema),
    defaultValues: { title, relateText, proposal },
  });

  // From the first save on, a reload comes back to this draft.
  useEffect(() => {
    if (draft.exists) navigation.setParams({ draftId: id, camera: undefined });
  }, [draft.exists, id, navigation]);

  const textField = (name: 'title' | 'relateText' | 'proposal') => ({
    control,
    name,
    readOnly: formState.isSubmitting,
    onChangeText: (text: string) => draft.save({ [name]: text, teamId }),
  });

  const submit = handleSubmit(async () => {
    const outcome = await draft.submit();
    // The person may have left this screen during the request.
    if (!navigation.isFocused()) return;
    if (outcome === 'submitted') navigation.replace('IdeaDetail', { id });
    if (outcome === 'waiting') {
      showToast(t('newIdea.queued'), 'info');
      navigation.goBack();
    }
  });
  const keep = () => {
    showToast(t('newIdea.draftSaved'));
    navigation.goBack();
  };
  const discard = () => {
    draft.discard();
    navigation.goBack();
  };

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={draft.refusal} />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('newIdea.saveDraft')}
              disabled={!draft.exists || formState.isSubmitting}
              onPress={keep}
            />
            <Button
              label={t('newIdea.submit')}
              busy={formState.isSubmitting}
              onPress={submit}
            />
          </ButtonRow>
        </>
      }
    >
      <FormTextField
        {...textField('title')}
        label={t('newIdea.title')}
        placeholder={t('newIdea.titleExample')}
        autoFocus={!startWithCamera && !draft.exists}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('relateText')}
      />
      <FormTextField
        {...textField('relateText')}
        multiline
        label={t('newIdea.problem')}
        placeholder={t('newIdea.problemExample')}
      />
      <DraftMedia draftId={id} startWithCamera={startWithCamera} />
      {!draft.fields.sourceIdeaId && (
        <SimilarIdeas text={`${title} ${relateText}`} />
      )}
      <FormTextField
        {...textField('proposal')}
        multiline
        minLines={2}
        optional
        label={t('newIdea.proposal')}
        placeholder={t('newIdea.proposalExample')}
      />
      <SelectField
        label={t('newIdea.team')}
        options={teams}
        value={teamId ?? ''}
        onChange={(chosen) => draft.save({ teamId: chosen })}
      />
      <Text variant="meta" centered>
        {t('newIdea.savedAsYouType')}
      </Text>
      {draft.exists && (
        <Button
          variant="quiet"
          icon="trash-2"
          label={t('newIdea.discardDraft')}
          disabled={formState.isSubmitting}
          onPress={() => setDiscarding(true)}
        />
      )}
      <DiscardSheet
        what="draft"
        visible={discarding}
        onDiscard={discard}
        onClose={() => setDiscarding(false)}
      />
    </Screen>
  );
}
