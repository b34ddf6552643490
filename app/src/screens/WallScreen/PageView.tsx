import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { picturesOf } from '../../helpers/cardFacts';
import { formatNumber } from '../../helpers/format';
import { colors, radii, spacing, stepTones, tones } from '../../theme';
import { LargeCard } from './LargeCard';
import type { Room, WallColumn, WallPage } from './pages';
import { RequestCard } from './RequestCard';
import { WallCard } from './WallCard';
import { WallText } from './WallText';

type Props = { page: WallPage | undefined; room: Room; isPortrait: boolean };
type SlotsProps = { count: number; across?: boolean; children: ReactNode[] };

/** Equal places, of which the last may be empty. */
function Slots({ count, across, children }: SlotsProps): ReactElement {
  return (
    <View style={[styles.slots, across && styles.across]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.slot}>
          {children[index]}
        </View>
      ))}
    </View>
  );
}

function Column({ column, rows }: { column: WallColumn; rows: number }) {
  const { t } = useTranslation();
  const { step, count, cards, leftOut } = column;
  const { text, tint } = tones[stepTones[step]];
  return (
    <View
      testID={`column-${step}`}
      style={[styles.column, { backgroundColor: tint }]}
    >
      <View style={[styles.heading, { backgroundColor: text }]}>
        <WallText
          role="heading"
          aria-level={2}
          size="title"
          color={colors.onDark}
        >
          {t(`steps.${step}`)}
        </WallText>
        <WallText size="heading" color={colors.onDark}>
          {formatNumber(count)}
        </WallText>
      </View>
      <View style={styles.cards}>
        <Slots count={rows}>
          {cards.map((card) => (
            <WallCard key={card.id} card={card} />
          ))}
        </Slots>
        {leftOut > 0 && (
          <WallText color={text} style={styles.centered}>
            {t('wall.more', { count: leftOut })}
          </WallText>
        )}
      </View>
    </View>
  );
}

export function PageView({ page, room, isPortrait }: Props): ReactElement {
  const { t } = useTranslation();
  switch (page?.kind) {
    case 'board':
      return (
        <Slots across count={page.columns.length}>
          {page.columns.map((column) => (
            <Column key={column.step} column={column} rows={room.rows} />
          ))}
        </Slots>
      );
    case 'requests':
      return (
        <Slots count={2 * room.rows}>
          {page.tasks.map((task) => (
            <RequestCard key={task.id} task={task} isNarrow={isPortrait} />
          ))}
        </Slots>
      );
    case 'newest':
    case 'wins':
      return (
        <Slots count={page.cards.length}>
          {page.cards.map((card) => (
            <LargeCard
              key={card.id}
              card={card}
              isRow={
                !isPortrait &&
                (page.cards.length > 1 || picturesOf(card).length === 0)
              }
            />
          ))}
        </Slots>
      );
    case undefined:
      return (
        <View style={styles.empty}>
          <WallText size="team" color={colors.indigo} style={styles.centered}>
            {t('wall.empty')}
          </WallText>
          <WallText size="title" style={styles.centered}>
            {t('wall.emptyHint')}
          </WallText>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  slots: { flex: 1, gap: spacing.md },
  across: { flexDirection: 'row' },
  slot: { flex: 1 },
  column: { flex: 1, overflow: 'hidden', borderRadius: radii.sheet },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
  cards: { flex: 1, gap: spacing.xs, padding: spacing.sm },
  empty: { flex: 1, justifyContent: 'center', gap: spacing.xl },
  centered: { textAlign: 'center' },
});
