import type { Board } from '@frontline/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { newIdeaUrl, type WallAddress } from '../../api/wall';
import { Mark } from '../../components/Mark';
import { formatDateTime } from '../../helpers/format';
import { colors, radii, spacing, tones } from '../../theme';
import { pagesOf } from './pages';
import { PageView } from './PageView';
import { QrCode } from './QrCode';
import { WallText } from './WallText';

const TURN_MS = 15_000;
const CODE_SIZE = 164;
/** The header, a column's heading and the margins. */
const ABOVE_CARDS = 290;
const LEAST_CARD_HEIGHT = 380;

type Props = {
  wall: WallAddress;
  board: Board;
  outOfDateSince: string | undefined;
  height: number;
  isPortrait: boolean;
};

/** Goes round, and keeps its place when the number of pages changes. */
function usePageNumber(total: number): number {
  const [wanted, setWanted] = useState(0);
  const number = wanted < total ? wanted : 0;
  useEffect(() => {
    if (total < 2) return;
    const timer = setTimeout(() => setWanted((number + 1) % total), TURN_MS);
    return () => clearTimeout(timer);
  }, [number, total]);
  return number;
}

function useEndedOutages(isOut: boolean): number {
  const [seen, setSeen] = useState({ isOut, ended: 0 });
  if (seen.isOut !== isOut)
    setSeen({ isOut, ended: seen.ended + (isOut ? 0 : 1) });
  return seen.ended;
}

export function WallBoard({
  wall,
  board,
  outOfDateSince,
  height,
  isPortrait,
}: Props): ReactElement {
  const { t } = useTranslation();
  const rows = Math.floor((height - ABOVE_CARDS) / LEAST_CARD_HEIGHT);
  const room = { columns: isPortrait ? 2 : 5, rows };
  const pages = pagesOf(board, room);
  const number = usePageNumber(pages.length);
  const page = pages[number];
  // The page is drawn anew after an outage, so that pictures which failed meanwhile load again.
  const outages = useEndedOutages(outOfDateSince !== undefined);
  const topics = {
    board: t('wall.board'),
    newest: t('wall.newest'),
    requests: t('board.requests'),
    wins: t('wall.wins'),
  };

  useEffect(() => {
    document.title = t('titles.page', { title: board.team.name });
  }, [board.team.name, t]);

  return (
    <>
      <View role="banner" style={styles.header}>
        {!isPortrait && <Mark size={104} />}
        <View style={styles.names}>
          <WallText
            role="heading"
            size="team"
            color={colors.onDark}
            numberOfLines={1}
          >
            {board.team.name}
          </WallText>
          <View style={styles.topic}>
            <WallText size="title" color={colors.onDarkMuted}>
              {topics[page?.kind ?? 'board']}
            </WallText>
            {pages.length > 1 && (
              <WallText color={colors.onDark} style={styles.pageNumber}>
                {t('wall.page', { number: number + 1, total: pages.length })}
              </WallText>
            )}
          </View>
        </View>
        {!isPortrait && (
          <View style={styles.invitation}>
            <WallText size="heading" color={colors.onDark}>
              {t('wall.scan')}
            </WallText>
            <WallText size="title" color={colors.onDarkMuted}>
              {t('wall.scanHint')}
            </WallText>
          </View>
        )}
        <QrCode
          url={newIdeaUrl(wall)}
          label={t('wall.code', { team: board.team.name })}
          size={CODE_SIZE}
        />
      </View>
      {outOfDateSince && (
        <WallText
          role="alert"
          size="title"
          color={colors.onDark}
          style={styles.outOfDate}
        >
          {t('wall.outOfDate', { time: formatDateTime(outOfDateSince) })}
        </WallText>
      )}
      <View role="main" style={styles.main}>
        <PageView
          key={outages}
          page={page}
          room={room}
          isPortrait={isPortrait}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    backgroundColor: colors.indigo,
  },
  names: { flex: 1 },
  topic: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  pageNumber: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.onDarkTint,
  },
  invitation: { alignItems: 'flex-end' },
  outOfDate: {
    padding: spacing.sm,
    textAlign: 'center',
    backgroundColor: tones.danger.text,
  },
  main: { flex: 1, padding: spacing.lg },
});
