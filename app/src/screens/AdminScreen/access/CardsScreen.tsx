import type { SignInCard } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetCardHoldersQuery } from '../../../api/access';
import { useGetTeamSummariesQuery } from '../../../api/people';
import { LoadingOrError } from '../../../components/LoadingOrError';
import { SelectField } from '../../../components/SelectField';
import type { AdminScreenProps } from '../../../constants/routes';
import type * as QrScreens from '../../qrScreens';
import { ChooseHolders } from './ChooseHolders';

export function CardsScreen({
  route,
  navigation,
}: AdminScreenProps<'AdminCards'>): ReactElement {
  const { t } = useTranslation();
  const teams = useGetTeamSummariesQuery();
  const { userId, teamId = userId ? undefined : teams.data?.[0]?.id } =
    route.params ?? {};
  const holders = useGetCardHoldersQuery(
    { userId, teamId },
    { skip: !userId && !teamId, refetchOnMountOrArgChange: true },
  );
  const [cards, setCards] = useState<SignInCard[]>();
  const [qrScreens, setQrScreens] = useState<typeof QrScreens>();
  if (!teams.data) return <LoadingOrError query={teams} />;

  if (cards && qrScreens)
    return (
      <qrScreens.PrintCards
        cards={cards}
        teamName={teams.data.find(({ id }) => id === teamId)?.name}
        onDone={() => (userId ? navigation.goBack() : setCards(undefined))}
      />
    );
  if (!holders.currentData) return <LoadingOrError query={holders} />;
  return (
    <ChooseHolders
      key={teamId ?? userId}
      holders={holders.currentData}
      isOnePerson={userId !== undefined}
      loadPrinting={async () => setQrScreens(await import('../../qrScreens'))}
      onMade={setCards}
    >
      {teamId && (
        <SelectField
          label={t('cards.team')}
          options={teams.data.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          value={teamId}
          onChange={(id) => navigation.setParams({ teamId: id })}
        />
      )}
    </ChooseHolders>
  );
}
