import {
  LANGUAGES,
  type CardHolder,
  type CardHolders,
  type SignInCard,
} from '@frontline/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMakeCardsMutation } from '../../../api/access';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { RequestSheet } from '../../../components/RequestSheet';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { formatDay, toCalendarDate } from '../../../helpers/format';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useSubmit } from '../../../hooks/useSubmit';
import { loadLanguage } from '../../../i18n/language';

type Props = {
  holders: CardHolders;
  /** The screen was opened for one person, who is chosen whatever they have. */
  isOnePerson: boolean;
  /** Comes first, since cards that have been made cannot be fetched again. */
  loadPrinting: () => Promise<void>;
  onMade: (cards: SignInCard[]) => void;
  children: ReactNode;
};

const hasAccess = ({ hasSignedIn, cardExpiresAt }: CardHolder) =>
  hasSignedIn || cardExpiresAt !== null;

/** Starts with those who have no way in yet, since a new card ends the way that someone has. */
export function ChooseHolders({
  holders: { items, others },
  isOnePerson,
  loadPrinting,
  onMade,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [makeCards] = useMakeCardsMutation();
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const [isAsking, setIsAsking] = useState(false);
  const isChosen = (holder: CardHolder) =>
    choices[holder.userId] ?? (isOnePerson || !hasAccess(holder));
  const chosen = items.filter(isChosen);
  const replaced = chosen.filter(hasAccess).length;

  async function make() {
    await loadPrinting();
    const userIds = chosen.map(({ userId }) => userId);
    // After a lost reply these people have cards that nobody saw, and must stay chosen.
    setChoices((before) => ({
      ...before,
      ...Object.fromEntries(userIds.map((id) => [id, true])),
    }));
    const cards = await makeCards({ userIds }).unwrap();
    // A card in English is better than none, and these cannot be fetched again.
    await Promise.allSettled(
      LANGUAGES.filter((language) =>
        cards.some(({ locale }) => locale === language),
      ).map(loadLanguage),
    );
    onMade(cards);
  }
  const [submit, { isLoading, error }] = useSubmit(make);

  function stateOf({ hasSignedIn, cardExpiresAt }: CardHolder): string {
    if (!cardExpiresAt)
      return t(hasSignedIn ? 'cards.signedIn' : 'cards.notSignedIn');
    const day = formatDay(toCalendarDate(new Date(cardExpiresAt)));
    return t('cards.hasCard', { day });
  }

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            icon="credit-card"
            label={t('cards.make', { count: chosen.length })}
            busy={isLoading}
            disabled={chosen.length === 0}
            disabledReason={offlineReason}
            onPress={() => (replaced > 0 ? setIsAsking(true) : submit())}
          />
        </>
      }
    >
      <Text>{t('cards.lead')}</Text>
      {children}
      {items.length === 0 && (
        <EmptyState
          icon="users"
          title={t('cards.nobody')}
          hint={t('cards.nobodyHint')}
        />
      )}
      <View>
        {items.length > 1 && (
          <Checkbox
            label={t('cards.everyone')}
            checked={chosen.length === items.length}
            onChange={(checked) =>
              setChoices(
                Object.fromEntries(items.map((one) => [one.userId, checked])),
              )
            }
          />
        )}
        {items.map((holder) => {
          const facts = [holder.employeeNumber, stateOf(holder)]
            .filter(Boolean)
            .join(' · ');
          return (
            <Checkbox
              key={holder.userId}
              label={`${holder.displayName} · ${facts}`}
              checked={isChosen(holder)}
              onChange={(checked) =>
                setChoices({ ...choices, [holder.userId]: checked })
              }
            >
              <Text variant="strong">{holder.displayName}</Text>
              <Text variant="meta">{facts}</Text>
            </Checkbox>
          );
        })}
      </View>
      {others > 0 && <Banner message={t('cards.others', { count: others })} />}
      {isAsking && (
        <RequestSheet
          danger
          title={t('cards.replaceTitle', { count: replaced })}
          message={t('cards.replaceHint')}
          confirmLabel={t('cards.make', { count: chosen.length })}
          disabledReason={offlineReason}
          onSubmit={make}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
}
