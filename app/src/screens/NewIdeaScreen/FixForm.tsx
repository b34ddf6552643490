import {
  fixedSchema,
  ideaFieldsSchema,
  newIdeaBodySchema,
} from '@frontline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { t as translate } from 'i18next';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useGetPointsInfiniteQuery } from '../../api/rewards';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { SelectField } from '../../components/SelectField';
import type { RootNavigation } from '../../constants/routes';
import { useMe } from '../../hooks/useMe';
import { DraftFrame } from './DraftFrame';
import { FixPictures, useFixPictures } from './FixPictures';
import { titleOf } from './titleOf';
import { useDraftForm, type Seed } from './useDraftForm';

const textsSchema = z.object({
  relateText: newIdeaBodySchema.shape.relateText,
  proposal: z
    .string()
    .refine(
      (text) => newIdeaBodySchema.shape.title.safeParse(titleOf(text)).success,
      {
        error: () => translate('fix.didMissing'),
      },
    )
    .pipe(fixedSchema.shape.experimentText),
  result: ideaFieldsSchema.shape.verifyResult,
});

type Props = { id: string; seed: Seed };

/** An improvement that is made already. What was done is the draft's proposal, and gives it its title. */
export function FixForm({ id, seed }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { organization } = useMe();
  const { draft, teams } = useDraftForm(id, seed);
  const { relateText, proposal, teamId } = draft.fields;
  const pictures = useFixPictures(draft.id);
  const result = draft.fix?.result ?? '';
  const isPastLimit = useGetPointsInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  }).data?.pages[0]?.pastDailyLimit;
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    resolver: zodResolver(textsSchema),
    defaultValues: { relateText, proposal, result },
  });

  // Submit sends the draft, so the form must show what another device or tab has put into it.
  useEffect(() => {
    const texts = { relateText, proposal, result };
    for (const name of textsSchema.keyof().options) {
      if (getValues(name) !== texts[name]) setValue(name, texts[name]);
    }
  }, [relateText, proposal, result, getValues, setValue]);

  // The draft may have begun as an ordinary one, or with a picture.
  const markAsFix = useEffectEvent(() => {
    if (draft.fix) return;
    draft.save({ title: titleOf(proposal) });
    draft.saveFix({ result });
  });
  useEffect(() => {
    if (draft.exists) markAsFix();
  }, [draft.exists]);

  // An ordinary draft has no place for an After or a result, which would be carried along unseen.
  const canSwitchBack =
    !pictures.afterId &&
    result === '' &&
    !draft.isSubmitQueued &&
    !draft.isSubmitted;
  function switchBack() {
    if (draft.exists) draft.saveFix(undefined);
    navigation.replace(
      'NewIdea',
      draft.exists
        ? { draftId: draft.id }
        : { teamId: seed.teamId ?? undefined },
    );
  }

  const field = {
    control,
    multiline: true,
    minLines: 2,
    readOnly: formState.isSubmitting,
  };
  return (
    <DraftFrame
      draft={draft}
      handleSubmit={handleSubmit}
      isSubmitting={formState.isSubmitting}
      note={
        isPastLimit &&
        t('idea.pastLimit', { count: organization.paidIdeasPerDay })
      }
    >
      <FixPictures {...pictures} />
      <FormTextField
        {...field}
        name="relateText"
        label={t('fix.wrong')}
        placeholder={t('fix.wrongExample')}
        onChangeText={(text) => draft.save({ relateText: text })}
      />
      <FormTextField
        {...field}
        name="proposal"
        label={t('fix.did')}
        placeholder={t('fix.didExample')}
        onChangeText={(text) =>
          draft.save({ proposal: text, title: titleOf(text) })
        }
      />
      <FormTextField
        {...field}
        optional
        name="result"
        label={t('fix.better')}
        placeholder={t('fix.betterExample')}
        onChangeText={(text) => draft.saveFix({ result: text })}
      />
      <SelectField
        label={t('newIdea.team')}
        options={teams}
        value={teamId ?? ''}
        onChange={(chosen) => draft.save({ teamId: chosen })}
      />
      {canSwitchBack && (
        <Button variant="quiet" label={t('fix.notYet')} onPress={switchBack} />
      )}
    </DraftFrame>
  );
}
