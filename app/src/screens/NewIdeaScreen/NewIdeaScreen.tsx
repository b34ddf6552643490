import type { Idea } from '@frontline/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState, type ReactElement } from 'react';
import { useGetIdeaQuery } from '../../api/feed';
import { LoadingOrError } from '../../components/LoadingOrError';
import type { ScreenProps } from '../../constants/routes';
import { newId } from '../../helpers/newId';
import { useDraft } from '../../hooks/useDraft';
import { useMe } from '../../hooks/useMe';
import { useOpenDraft } from '../../hooks/useOpenDraft';
import { DraftForm } from './DraftForm';
import type { Seed } from './useDraftForm';

/** A copy starts from the trial that peers confirmed, which may be far from the first proposal. */
function copyOf(idea: Idea, myTeamIds: string[]): Seed {
  return {
    title: idea.title,
    relateText: idea.relateText,
    proposal: idea.experimentText ?? '',
    teamId: myTeamIds.find((id) => id !== idea.teamId),
    sourceIdeaId: idea.id,
  };
}

function followUpOf(idea: Idea): Seed {
  const slip = idea.hold?.checks.find(({ outcome }) => outcome === 'slipped');
  return {
    title: idea.title,
    relateText: slip?.comment ?? idea.relateText,
    teamId: idea.teamId,
    followsIdeaId: idea.id,
  };
}

export function NewIdeaScreen({
  navigation,
  route,
}: ScreenProps<'NewIdea'>): ReactElement {
  const { teamIds } = useMe();
  // The form rewrites the route once it has saved, so only the first one counts.
  const [{ draftId, camera = false, ...link }] = useState(route.params ?? {});
  const [id] = useState(() => draftId ?? newId());
  const { isReady, isSubmitted, error, retry } = useOpenDraft(draftId);
  const isFix = useDraft(id).fix !== undefined;
  const originId = draftId
    ? undefined
    : (link.sourceIdeaId ?? link.followsIdeaId);
  const origin = useGetIdeaQuery(originId ?? skipToken);

  const [seed, setSeed] = useState<Seed | undefined>(
    originId ? undefined : { teamId: link.teamId },
  );
  if (!seed && origin.data)
    setSeed(
      link.sourceIdeaId
        ? copyOf(origin.data, teamIds)
        : followUpOf(origin.data),
    );

  useEffect(() => {
    if (isSubmitted) navigation.replace('IdeaDetail', { id });
    else if (isFix) navigation.replace('AlreadyFixed', { draftId: id });
  }, [isSubmitted, isFix, id, navigation]);

  if (!seed) return <LoadingOrError query={origin} />;
  if (isReady && !isFix)
    return <DraftForm id={id} seed={seed} startWithCamera={camera} />;
  return <LoadingOrError query={{ error, refetch: retry }} />;
}
