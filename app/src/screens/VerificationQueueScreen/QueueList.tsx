import type { IdeaCard } from '@frontline/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Card } from '../../components/Card';
import { IdeaSummary } from '../../components/IdeaSummary';
import { OpenItemContext } from '../../components/openItem';
import { styles } from './styles';

type Props = {
  cards: IdeaCard[];
  openId: string;
  onOpen: (id: string) => void;
  header: ReactNode;
  footer: ReactNode;
};

/** The whole queue, beside the idea that is open in a wide window. */
export function QueueList({
  cards,
  openId,
  onOpen,
  header,
  footer,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="navigation"
      aria-label={t('queue.list')}
      style={styles.listPane}
    >
      <ScrollView contentContainerStyle={styles.list}>
        {header}
        <OpenItemContext value={openId}>
          {cards.map((card) => (
            <Card
              key={card.id}
              itemId={card.id}
              onPress={() => onOpen(card.id)}
            >
              <IdeaSummary compact idea={card} />
            </Card>
          ))}
        </OpenItemContext>
        {footer}
      </ScrollView>
    </View>
  );
}
