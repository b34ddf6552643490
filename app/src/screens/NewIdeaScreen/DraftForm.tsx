import { newIdeaBodySchema } from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DiscardSheet } from '../../components/DiscardSheet';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../constants/routes';
import { showToast } from '../../helpers/toast';
import { useDraft } from '../../hooks/useDraft';
import { useTeamChoices } from '../../hooks/useTeamChoices';
import { DraftMedia } from './DraftMedia';
import { DraftNotice } from './DraftNotice';
import { DraftVersions } from './DraftVersions';
import { SimilarIdeas } from './SimilarIdeas';

const textsSchema = newIdeaBodySchema.pick({
  title: true,
  relateText: true,
  proposal: true,
});

type Props = { id: string; startWithCamera: boolean };

export function DraftForm({
  id: formId,
  startWithCamera,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'NewIdea'>['navigation']>();
  const draft = useDraft(formId);
  const { id } = draft;
  const { title, relateText, proposal } = draft.fields;
  const teams = useTeamChoices();
  const teamId = draft.fields.teamId ?? teams[0]?.value ?? null;
  const [discarding, setDiscarding] = useState(false);
  const hasClashes = draft.clashes.length > 0;
  const [comparing, setComparing] = useState(hasClashes);
  const hasSubmit = draft.isSubmitQueued || draft.submitPause !== undefined;
  const { control, handleSubmit, setFocus, getValues, setValue, formState } =
    useForm({
      resolver: zodResolver(textsSchema),
      defaultValues: { title, relateText, proposal },
    });

  // Submit sends the draft, so the form must show what another device or tab has put into it.
  useEffect(() => {
    const texts = { title, relateText, proposal };
    for (const name of textsSchema.keyof().options) {
      if (getValues(name) !== texts[name]) setValue(name, texts[name]);
    }
  }, [title, relateText, proposal, getValues, setValue]);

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

  const openIdea = () => navigation.replace('IdeaDetail', { id });
  const submit = handleSubmit(async () => {
    if (hasClashes) return setComparing(true);
    const outcome = await draft.submit();
    // The person may have left this screen during the request.
    if (!navigation.isFocused()) return;
    if (outcome === 'submitted') openIdea();
    if (outcome === 'waiting') {
      showToast(t('newIdea.queued'), 'info');
      navigation.goBack();
    }
  });
  const keep = () => {
    if (hasSubmit) draft.cancelSubmit();
    showToast(t(hasSubmit ? 'newIdea.keptAsDraft' : 'newIdea.draftSaved'));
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
          {!formState.isSubmitting && (
            <DraftNotice
              draft={draft}
              onCompare={() => setComparing(true)}
              onOpenIdea={openIdea}
            />
          )}
          <ButtonRow>
            <Button
              variant="secondary"
              label={t(
                hasSubmit && !formState.isSubmitting
                  ? 'newIdea.keepAsDraft'
                  : 'newIdea.saveDraft',
              )}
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
        <SimilarIdeas draftId={id} text={`${title} ${relateText}`} />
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
      {!draft.isSubmitted && (
        <Text variant="meta" centered>
          {t('newIdea.savedAsYouType')}
        </Text>
      )}
      {draft.exists && (
        <Button
          variant="quiet"
          icon="trash-2"
          label={t('newIdea.discardDraft')}
          disabled={formState.isSubmitting}
          onPress={() => setDiscarding(true)}
        />
      )}
      {comparing && hasClashes && (
        <DraftVersions draft={draft} onClose={() => setComparing(false)} />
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
