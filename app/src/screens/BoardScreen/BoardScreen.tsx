import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetBoardQuery } from '../../api/boards';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import { Skeleton } from '../../components/Skeleton';
import { useIsSplit } from '../../components/useIsWide';
import type { ScreenProps } from '../../constants/routes';
import { useOnline } from '../../hooks/useOnline';
import { useTeamChoices } from '../../hooks/useTeamChoices';
import { colors } from '../../theme';
import { NarrowBoard } from './NarrowBoard';
import { WallLinksSheet } from './walls/WallLinksSheet';
import { WideBoard } from './WideBoard';

/** Days in a step, and what stands still, change with no event. */
const REFRESH_MS = 15 * 60_000;

export function BoardScreen({
  route,
  navigation,
}: ScreenProps<'Board'>): ReactElement {
  const { t } = useTranslation();
  const teams = useTeamChoices();
  const teamId = route.params?.teamId ?? teams[0]?.value ?? '';
  const {
    currentData: board,
    error,
    refetch,
  } = useGetBoardQuery(teamId, { pollingInterval: REFRESH_MS });
  const Layout = useIsSplit() ? WideBoard : NarrowBoard;
  const online = useOnline();
  const [showsWalls, setShowsWalls] = useState(false);

  const managesWalls = board?.can.manageWalls;
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        managesWalls && (
          <IconButton
            icon="monitor"
            label={t('wallLinks.title')}
            color={colors.onDark}
            onPress={() => setShowsWalls(true)}
          />
        ),
    });
  }, [navigation, managesWalls, t]);

  const teamPicker = (
    <>
      <SelectField
        label={t('board.team')}
        options={teams}
        value={teamId}
        onChange={(id) => navigation.setParams({ teamId: id })}
      />
      <ErrorNotice error={(online || !board) && error} onRetry={refetch} />
    </>
  );
  if (!board)
    return (
      <Screen>
        {teamPicker}
        {!error && <Skeleton />}
      </Screen>
    );

  return (
    <>
      <Layout
        key={teamId}
        board={board}
        onRefresh={refetch}
        teamPicker={teamPicker}
        mainAction={
          board.can.leadHuddle && (
            <Button
              icon="users"
              label={t('board.startHuddle')}
              onPress={() => navigation.navigate('Huddle', { teamId })}
            />
          )
        }
      />
      {showsWalls && managesWalls && (
        <WallLinksSheet teamId={teamId} onClose={() => setShowsWalls(false)} />
      )}
    </>
  );
}
