import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TwoVersions, type Resolutions } from '../../components/TwoVersions';
import { mergeLine, mergeText } from '../../helpers/mergeText';
import type { Clash, Draft } from '../../hooks/useDraft';
import { useTeamChoices } from '../../hooks/useTeamChoices';
import type { DraftField } from '../../reducers/outbox.types';

const LABELS = {
  title: 'newIdea.title',
  relateText: 'newIdea.problem',
  proposal: 'newIdea.proposal',
  teamId: 'newIdea.team',
} as const;

function bothOf({ field, original, theirs, mine }: Clash): string | undefined {
  if (field === 'teamId') return undefined;
  return (field === 'title' ? mergeLine : mergeText)(original, theirs, mine);
}

type Props = { draft: Draft; onClose: () => void };

/** The choice between what this device and another wrote into one draft. */
export function DraftVersions({ draft, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const teams = useTeamChoices();
  const describe = (field: DraftField, value: string) =>
    field === 'teamId'
      ? (teams.find((team) => team.value === value)?.label ?? '')
      : value;

  function resolve(choices: Resolutions<DraftField>) {
    onClose();
    for (const clash of draft.clashes) {
      const choice = choices[clash.field];
      const value = choice === 'both' ? bothOf(clash) : choice && clash[choice];
      if (value !== undefined) draft.settle(clash.field, value);
    }
  }

  return (
    <TwoVersions
      fields={draft.clashes.map((clash) => ({
        name: clash.field,
        label: t(LABELS[clash.field]),
        theirs: describe(clash.field, clash.theirs),
        mine: describe(clash.field, clash.mine),
        both: bothOf(clash),
      }))}
      wording={{
        lead: t('newIdea.clashing'),
        ...t('conflict.devices', { returnObjects: true }),
      }}
      onResolve={resolve}
      onClose={onClose}
    />
  );
}
