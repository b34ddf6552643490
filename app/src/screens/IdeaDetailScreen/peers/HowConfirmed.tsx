import { voteBasisSchema, type Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';

type Props = { idea: Idea };

/** "1 saw it · 1 read it", of the confirms that count and say how. */
export function HowConfirmed({ idea }: Props): ReactElement | null {
  const { t } = useTranslation();
  const counted = idea.voting.votes.filter(({ counts }) => counts);
  const parts = voteBasisSchema.options.flatMap((basis) => {
    const count = counted.filter((vote) => vote.basis === basis).length;
    return count > 0 ? [t(`voting.basisCount.${basis}`, { count })] : [];
  });
  if (parts.length === 0) return null;
  return <Text variant="meta">{parts.join(' · ')}</Text>;
}
