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
import { laneName } from './lanes';
import { Requests } from './Requests';
import { useColumn } from './useColumn';
import { WinRow } from './WinRow';

/** From this window width, requests and wins stand beside the steps instead of above them. */
const ROOM_FOR_SIX = 1600;
const REQUESTS_IN_COLUMN = 3;

type Aside = 'requests' | 'done';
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

/** The five steps side by side, with what is asked of the team and what it has won. */
export function WideBoard({
  board,
  teamPicker,
  mainAction,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<Aside>();
  const hasSixthColumn = useWindowDimensions().width >= ROOM_FOR_SIX;
  const { requests, wins } = board;
  const [latestWin] = wins.items;

  const seeAll = (lane: Aside) => (
    <Button
      variant="quiet"
      label={t('board.seeAll')}
      accessibilityLabel={t('board.seeAllOf', { name: laneName(lane) })}
      onPress={() => setOpened(lane)}
    />
  );
  const panel = (lane: Aside, count: number, first: ReactNode) =>
    count > 0 && (
      <View style={styles.panel}>
        <LaneHeading board={board} lane={lane} />
        <View style={styles.glimpse}>
          <View style={styles.first}>{first}</View>
          {count > 1 && seeAll(lane)}
        </View>
      </View>
    );

  return (
    <Screen scroll={false}>
      <ScrollView contentContainerStyle={styles.page}>
        <View style={styles.toolbar}>
          <View style={styles.picker}>{teamPicker}</View>
          {mainAction}
        </View>
        {!hasSixthColumn && (
          <View style={styles.row}>
            {panel(
              'requests',
              requests.items.length,
              <Requests board={board} limit={1} />,
            )}
            {panel(
              'done',
              wins.count,
              latestWin && <WinRow card={latestWin} />,
            )}
          </View>
        )}
        <View style={[styles.row, styles.columns]}>
          {CYCLE_STEPS.map((step) => (
            <View key={step} testID={`column-${step}`} style={styles.column}>
              <LaneHeading board={board} lane={step} />
              <Cards board={board} step={step} />
            </View>
          ))}
          {hasSixthColumn && (
            <View style={[styles.column, styles.sixth]}>
              {requests.items.length > 0 && (
                <>
                  <LaneHeading board={board} lane="requests" />
                  <View style={styles.inset}>
                    <Requests board={board} limit={REQUESTS_IN_COLUMN} />
                  </View>
                  {requests.items.length > REQUESTS_IN_COLUMN &&
                    seeAll('requests')}
                </>
              )}
              <LaneHeading board={board} lane="done" />
              <Cards board={board} step="done" />
            </View>
          )}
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
  glimpse: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  first: { flex: 1, paddingHorizontal: spacing.md },
  inset: { paddingHorizontal: spacing.sm },
  sixth: { flex: 1.3 },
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
