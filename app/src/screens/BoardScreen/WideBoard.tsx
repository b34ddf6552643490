import { CYCLE_STEPS, type Board, type BoardStep } from '@frontline/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { ShowMore } from '../../components/ShowMore';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../theme';
import { IdeaTile } from './IdeaTile';
import { LaneHeading } from './LaneHeading';
import { laneName, type Lane } from './lanes';
import { Requests } from './Requests';
import { useColumn } from './useColumn';
import { WinRow } from './WinRow';

/** From this window width, the wins are a sixth column. */
const ROOM_FOR_WINS = 1600;
const ROWS_ABOVE = 2;

type Props = { board: Board; teamPicker: ReactNode; mainAction: ReactNode };
type CardsProps = { board: Board; step: BoardStep };

function Cards({ board, step }: CardsProps): ReactElement {
  const { t } = useTranslation();
  const column = useColumn(board, step);
  return (
    <>
      {column.items.map((card) => (
        <IdeaTile key={card.id} card={card} />
      ))}
      {column.items.length === 0 && (
        <Text variant="meta" style={styles.empty}>
          {t(`board.empty.${step}`)}
        </Text>
      )}
      <ShowMore list={column} />
    </>
  );
}

/** The five steps side by side, below what is asked of the team and what it has won. */
export function WideBoard({
  board,
  teamPicker,
  mainAction,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<'requests' | 'done'>();
  const hasWinsColumn = useWindowDimensions().width >= ROOM_FOR_WINS;
  const steps: readonly BoardStep[] = hasWinsColumn
    ? [...CYCLE_STEPS, 'done']
    : CYCLE_STEPS;
  const { requests, wins } = board;

  const panel = (lane: Lane & typeof opened, count: number, rows: ReactNode) =>
    count > 0 && (
      <View style={styles.panel}>
        <LaneHeading board={board} lane={lane} />
        <View style={styles.rows}>{rows}</View>
        {count > ROWS_ABOVE && (
          <Button
            variant="quiet"
            label={t('board.seeAll')}
            accessibilityLabel={t('board.seeAllOf', { name: laneName(lane) })}
            onPress={() => setOpened(lane)}
          />
        )}
      </View>
    );

  return (
    <Screen scroll={false}>
      <ScrollView contentContainerStyle={styles.page}>
        <View style={styles.toolbar}>
          <View style={styles.picker}>{teamPicker}</View>
          {mainAction}
        </View>
        <View style={styles.row}>
          {panel(
            'requests',
            requests.items.length,
            <Requests board={board} limit={ROWS_ABOVE} />,
          )}
          {!hasWinsColumn &&
            panel(
              'done',
              wins.count,
              wins.items
                .slice(0, ROWS_ABOVE)
                .map((card) => <WinRow key={card.id} card={card} />),
            )}
        </View>
        <View style={[styles.row, styles.columns]}>
          {steps.map((step) => (
            <View key={step} testID={`column-${step}`} style={styles.column}>
              <LaneHeading board={board} lane={step} />
              <Cards board={board} step={step} />
            </View>
          ))}
        </View>
      </ScrollView>
      {opened && (
        <Sheet
          visible
          title={laneName(opened)}
          onClose={() => setOpened(undefined)}
        >
          {opened === 'done' ? (
            <Cards board={board} step="done" />
          ) : (
            <Requests board={board} />
          )}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
  picker: { flexBasis: 360, flexShrink: 1 },
  row: { flexDirection: 'row', gap: spacing.sm },
  panel: {
    flex: 1,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  rows: { paddingHorizontal: spacing.md },
  columns: { flexGrow: 1 },
  column: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.panel,
  },
  empty: { padding: spacing.md },
});
