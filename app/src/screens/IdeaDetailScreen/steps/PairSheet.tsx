import {
  pairCandidates,
  PAIR_FIELDS,
  type Idea,
  type Media,
  type Pair,
  type PairField,
} from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findWritten, useEditIdeaMutation } from '../../../api/ideas';
import { latest } from '../../../api/latest';
import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { Thumbnail } from '../../../components/media/Thumbnail';
import { RequestSheet } from '../../../components/RequestSheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { afterLostReply } from '../../../helpers/afterLostReply';
import { toApiError } from '../../../helpers/apiError';
import { describeOrigin } from '../../../helpers/media/provenance';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useAppDispatch } from '../../../hooks/useStore';
import { colors, radii, spacing } from '../../../theme';

const pairIn = ({ beforeMediaId, afterMediaId }: Pair): Pair => ({
  beforeMediaId,
  afterMediaId,
});
const isSamePair = (a: Pair, b: Pair) =>
  PAIR_FIELDS.every((side) => a[side] === b[side]);

/** One picture cannot be both, so choosing the other side's picture swaps the two. */
function withChoice(pair: Pair, side: PairField, id: string): Pair {
  const other = side === 'beforeMediaId' ? 'afterMediaId' : 'beforeMediaId';
  return {
    ...pair,
    [side]: id,
    [other]: pair[other] === id ? pair[side] : pair[other],
  };
}

type ChoicesProps = {
  label: string;
  files: Media[];
  value: string | null;
  onChange: (id: string) => void;
};

function Choices({ label, files, value, onChange }: ChoicesProps) {
  return (
    <View style={styles.side}>
      <Text variant="strong">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {files.map((file) => (
          <Touchable
            key={file.id}
            role="radio"
            aria-checked={file.id === value}
            onPress={() => onChange(file.id)}
            style={[styles.tile, file.id === value && styles.chosen]}
          >
            <Thumbnail {...file} uri={file.thumbnailUrl} size="100%" />
            <Text variant="caption" style={styles.origin}>
              {[file.caption, describeOrigin(file)].filter(Boolean).join(' · ')}
            </Text>
            {file.id === value && (
              <View style={styles.tick}>
                <Icon name="check" size={16} color={colors.onDark} />
              </View>
            )}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

type Props = { idea: Idea; onClose: () => void };

export function PairSheet({ idea, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offlineReason = useOfflineReason();
  const [editIdea] = useEditIdeaMutation();
  const [seenVersion, setSeenVersion] = useState(idea.updatedAt);
  const [pair, setPair] = useState(pairIn(idea));
  const files = pairCandidates(idea.media);
  const { confirmCount } = idea.voting;

  async function save() {
    try {
      await afterLostReply(
        editIdea({
          ideaId: idea.id,
          ...pair,
          expectedUpdatedAt: seenVersion,
        }).unwrap(),
        () => dispatch(findWritten(idea.id, (it) => isSamePair(it, pair))),
        'edit_conflict',
      );
    } catch (error) {
      if (toApiError(error).code !== 'edit_conflict') throw error;
      const theirs = await dispatch(latest.idea(idea.id));
      setSeenVersion(theirs.updatedAt);
      setPair(pairIn(theirs));
      throw new Error(t('pair.chosenMeanwhile'), { cause: error });
    }
  }

  return (
    <RequestSheet
      title={t('pair.choose')}
      confirmLabel={t('pair.use')}
      disabledReason={offlineReason}
      onSubmit={save}
      onClose={onClose}
    >
      {confirmCount > 0 && (
        <Banner
          tone="warning"
          message={t('pair.clearsVotes', { count: confirmCount })}
        />
      )}
      {PAIR_FIELDS.map((side) => (
        <Choices
          key={side}
          label={t(
            `media.compare.${side === 'beforeMediaId' ? 'before' : 'after'}`,
          )}
          files={files}
          value={pair[side]}
          onChange={(id) => setPair(withChoice(pair, side, id))}
        />
      ))}
    </RequestSheet>
  );
}

const styles = StyleSheet.create({
  side: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    width: '33.33%',
    maxWidth: 132,
    gap: 2,
    padding: 3,
    borderWidth: 3,
    borderColor: colors.transparent,
    borderRadius: radii.card + 3,
  },
  chosen: { borderColor: colors.action },
  origin: { fontWeight: '400' },
  tick: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.action,
  },
});
