import { newIdeaBodySchema } from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { SelectField } from '../../components/SelectField';
import type { RootNavigation } from '../../constants/routes';
import { styles } from '../IdeaDetailScreen/styles';
import { DraftFrame } from './DraftFrame';
import { DraftMedia } from './DraftMedia';
import { DraftOrigin } from './DraftOrigin';
import { SimilarIdeas } from './SimilarIdeas';
import { titleOf } from './titleOf';
import { useDraftForm, type Seed } from './useDraftForm';

const textsSchema = newIdeaBodySchema.pick({
  title: true,
  relateText: true,
  proposal: true,
});

type Props = { id: string; seed: Seed; startWithCamera: boolean };

export function DraftForm({
  id: formId,
  seed,
  startWithCamera,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { draft, teams } = useDraftForm(formId, seed);
  const { id, fields } = draft;
  const { title, relateText, proposal, teamId } = fields;
  const isLinked = Boolean(fields.sourceIdeaId ?? fields.followsIdeaId);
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

  const textField = (name: 'title' | 'relateText' | 'proposal') => ({
    control,
    name,
    readOnly: formState.isSubmitting,
    onChangeText: (text: string) => draft.save({ [name]: text }),
  });

  function switchToFix() {
    // That form has no title of its own, so a typed one leads what was done.
    if (draft.exists && titleOf(proposal) !== title)
      draft.save({ proposal: [title, proposal].filter(Boolean).join('\n') });
    navigation.replace(
      'AlreadyFixed',
      draft.exists ? { draftId: id } : { teamId: seed.teamId ?? undefined },
    );
  }

  const teamField = (
    <SelectField
      label={t('newIdea.team')}
      options={teams}
      value={teamId ?? ''}
      onChange={(chosen) => draft.save({ teamId: chosen })}
    />
  );
  // Whoever scanned a team's code sees at once whose idea it will be.
  const leadsWithTeam = Boolean(seed.teamId) && !isLinked;

  return (
    <DraftFrame
      draft={draft}
      handleSubmit={handleSubmit}
      isSubmitting={formState.isSubmitting}
    >
      <DraftOrigin fields={fields} />
      {!isLinked && !draft.isSubmitted && !draft.isSubmitQueued && (
        <Button
          variant="quiet"
          icon="zap"
          label={t('fix.offer')}
          style={styles.inline}
          onPress={switchToFix}
        />
      )}
      {leadsWithTeam && teamField}
      <DraftMedia draftId={id} startWithCamera={startWithCamera} />
      <FormTextField
        {...textField('title')}
        label={t('newIdea.title')}
        placeholder={t('newIdea.titleExample')}
        autoFocus={!startWithCamera && !draft.exists && !isLinked}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('relateText')}
      />
      <FormTextField
        {...textField('relateText')}
        multiline
        label={t('newIdea.problem')}
        placeholder={t('newIdea.problemExample')}
      />
      {!isLinked && (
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
      {!leadsWithTeam && teamField}
    </DraftFrame>
  );
}
