import type { Board, BoardCard } from '@frontline/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../theme';
import { IdeaTile } from './IdeaTile';
import { firstLane } from './lanes';
import { LaneTabs } from './LaneTabs';
import { Requests } from './Requests';
import { useColumn } from './useColumn';

type Props = {
  board: Board;
  onRefresh: () => unknown;
  teamPicker: ReactNode;
  mainAction: ReactNode;
};

const renderCard = (card: BoardCard) => <IdeaTile card={card} />;

/** One column at a time. */
export function NarrowBoard({
  board,
  onRefresh,
  teamPicker,
  mainAction,
}: Props): ReactElement {
  const [lane, setLane] = useState(() => firstLane(board));
  const { t } = useTranslation();
  const column = useColumn(board, lane === 'requests' ? 'done' : lane);
  const list = lane === 'requests' ? { items: [] } : column;
  return (
    <Screen scroll={false} footer={mainAction}>
      <PagedList
        {...list}
        onRefresh={() => Promise.all([onRefresh(), column.onRefresh()])}
        header={
          <>
            {teamPicker}
            <LaneTabs board={board} lane={lane} onChange={setLane} />
          </>
        }
        renderItem={renderCard}
        empty={
          lane === 'requests' ? (
            <Requests board={board} />
          ) : (
            <Text centered color={colors.textMuted} style={styles.empty}>
              {t(`board.empty.${lane}`)}
            </Text>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ empty: { paddingVertical: spacing.xxl } });
