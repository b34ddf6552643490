import type { Idea, LinkedIdea } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Panel } from '../../../components/Panel';
import { StepPill } from '../../../components/StepPill';
import { Text } from '../../../components/Text';
import type { RootNavigation } from '../../../constants/routes';
import { newId } from '../../../helpers/newId';
import { useDraft } from '../../../hooks/useDraft';
import { useMe } from '../../../hooks/useMe';

type Props = { idea: Idea };

export function LinkedIdeaRow({
  linked,
  title,
}: {
  linked: LinkedIdea;
  title: string;
}): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <ListRow
      title={title}
      subtitle={linked.title}
      trailing={<StepPill step={linked.step} />}
      onPress={() => navigation.push('IdeaDetail', { id: linked.id })}
    />
  );
}

/** Starts a draft that is linked to this idea. */
export function TryInMyTeam({
  idea,
  variant,
}: Props & { variant: 'primary' | 'secondary' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { teamIds } = useMe();
  const [draftId, setDraftId] = useState(newId);
  const draft = useDraft(draftId);
  const start = () => {
    draft.save({
      title: idea.title,
      relateText: idea.relateText,
      proposal: idea.proposal ?? idea.experimentText ?? '',
      teamId: teamIds.find((id) => id !== idea.teamId) ?? teamIds[0] ?? null,
      sourceIdeaId: idea.id,
    });
    navigation.push('NewIdea', { draftId });
    setDraftId(newId());
  };
  return (
    <Button
      variant={variant}
      icon="copy"
      label={t('spreading.tryIt')}
      onPress={start}
    />
  );
}

export function Spread({ idea }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!idea.can.copy && idea.copies.length === 0) return null;
  return (
    <Panel testID="spread" title={t('spreading.title')}>
      {idea.copies.length === 0 && (
        <Text variant="meta">{t('spreading.noCopies')}</Text>
      )}
      {idea.copies.map((copy) => (
        <LinkedIdeaRow key={copy.id} linked={copy} title={copy.teamName} />
      ))}
      {/* Everyone else has it as the page's main action. */}
      {idea.can.copy && idea.can.edit && (
        <TryInMyTeam idea={idea} variant="secondary" />
      )}
    </Panel>
  );
}
