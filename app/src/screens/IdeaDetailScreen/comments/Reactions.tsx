import { REACTIONS, type Comment } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReactMutation } from '../../../api/comments';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatNumber } from '../../../helpers/format';
import { colors, radii, spacing, tones } from '../../../theme';

type Props = {
  comment: Comment;
  /** Offers the reactions that nobody has given yet, too. */
  showAll: boolean;
  disabled: boolean;
  onReact: () => void;
};

export function Reactions({
  comment,
  showAll,
  disabled,
  onReact,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const [react, { error }] = useReactMutation();
  const { id, ideaId, reactions } = comment;
  const shown = showAll
    ? REACTIONS.map(
        (emoji) =>
          reactions.find((given) => given.emoji === emoji) ?? {
            emoji,
            count: 0,
            mine: false,
          },
      )
    : reactions;
  if (shown.length === 0 && !error) return null;

  return (
    <>
      <View style={styles.row}>
        {shown.map(({ emoji, count, mine }) => (
          <Touchable
            key={emoji}
            role="checkbox"
            aria-checked={mine}
            aria-label={
              count > 0
                ? t('comments.reaction', { emoji, count })
                : t('comments.react', { emoji })
            }
            disabled={disabled}
            style={[styles.reaction, mine && styles.mine]}
            onPress={() => {
              void react({ id, ideaId, emoji, mine: !mine });
              onReact();
            }}
          >
            <Text>{count > 0 ? `${emoji} ${formatNumber(count)}` : emoji}</Text>
          </Touchable>
        ))}
      </View>
      <ErrorNotice error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  reaction: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
  },
  mine: { borderColor: colors.action, backgroundColor: tones.action.tint },
});
