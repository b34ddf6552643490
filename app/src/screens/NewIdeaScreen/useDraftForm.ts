import { idSchema } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { shallowEqual } from 'react-redux';
import { useGetTeamsQuery } from '../../api/me';
import type { ScreenProps } from '../../constants/routes';
import { useDraft, type Draft } from '../../hooks/useDraft';
import { useTeamChoices } from '../../hooks/useTeamChoices';
import { blankFields, type DraftFields } from '../../reducers/outbox.types';

/** What a new form starts with. */
export type Seed = Partial<DraftFields>;

type DraftForm = {
  draft: Draft;
  teams: ReturnType<typeof useTeamChoices>;
};

/**
 * A draft as its form shows it. The seed is only shown until the person types, adds a picture or
 * submits, so that looking and backing out leaves nothing behind.
 */
export function useDraftForm(formId: string, seed: Seed): DraftForm {
  const navigation = useNavigation<ScreenProps<'NewIdea'>['navigation']>();
  const stored = useDraft(formId);
  const teams = useTeamChoices();
  const { data: allTeams } = useGetTeamsQuery();
  const { id, exists } = stored;

  // A link may name a team of another organization, or one that is gone.
  const isTeamKnown = allTeams
    ? allTeams.some((team) => team.id === seed.teamId)
    : idSchema.safeParse(seed.teamId).success;
  const isUnwritten = shallowEqual(stored.fields, blankFields);
  const written = isUnwritten
    ? { ...blankFields, ...seed, teamId: isTeamKnown ? seed.teamId : null }
    : stored.fields;
  const fields = {
    ...written,
    teamId: written.teamId ?? teams[0]?.value ?? null,
  };
  const save: Draft['save'] = (changes) =>
    stored.save({
      ...(isUnwritten ? fields : { teamId: fields.teamId }),
      ...changes,
    });

  const onFirstSave = useEffectEvent(() => {
    // A picture makes the draft without any fields.
    if (isUnwritten) save({});
    // From now on, a reload comes back to this draft.
    navigation.setParams({ draftId: id, camera: undefined });
  });
  useEffect(() => {
    if (exists) onFirstSave();
  }, [exists, id]);

  return {
    teams,
    draft: {
      ...stored,
      fields,
      save,
      submit: () => {
        if (isUnwritten) save({});
        return stored.submit();
      },
    },
  };
}
