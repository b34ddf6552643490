import { isOfRejectedAttempt, type Idea } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AvatarRow } from '../../components/AvatarRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Result, Trial } from '../../components/Evidence';
import { LabelledText } from '../../components/LabelledText';
import { BeforeAfter, PicturePair } from '../../components/media/BeforeAfter';
import { Gallery } from '../../components/media/Gallery';
import { Text } from '../../components/Text';
import type { RootNavigation } from '../../constants/routes';
import { pairOf } from '../../helpers/media/pairing';
import { ConcernBanner } from '../IdeaDetailScreen/peers/ConcernBanner';
import { ReadingsBehind } from '../IdeaDetailScreen/readings/ReadingsBehind';
import { styles } from './styles';

type Props = { idea: Idea };

/** All that a verifier has to judge, pictures and result first. */
export function VerifierCard({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const reject = idea.attempts
    .flatMap(({ votes }) => votes)
    .find(({ vote }) => vote === 'reject');
  const pair = pairOf(idea);
  const others = idea.media.filter(
    (file) =>
      !Object.values(pair).includes(file) && !isOfRejectedAttempt(file, idea),
  );
  return (
    <Card testID="verifier-card">
      <View style={styles.heading}>
        <Text variant="heading" aria-level={2}>
          {idea.title}
        </Text>
        <View style={styles.byline}>
          <AvatarRow people={idea.people} size={26} />
          <Text variant="meta" style={styles.grow}>
            {t('idea.byline', {
              team: idea.teamName,
              name: idea.people[0]?.displayName ?? '',
            })}
          </Text>
        </View>
      </View>
      <ConcernBanner idea={idea} />
      {/* A story prints a lone side too, so it is shown as what it is. */}
      {pair.before && pair.after ? (
        <BeforeAfter idea={idea} />
      ) : (
        <PicturePair {...pair} />
      )}
      <Result of={idea} />
      <ReadingsBehind idea={idea} />
      <LabelledText
        label={t('idea.fields.relateText')}
        text={idea.relateText}
      />
      <Trial of={idea} />
      <Gallery media={others} />
      {reject && (
        <LabelledText
          label={t('queue.sentBackBefore', {
            name: reject.verifier.displayName,
          })}
          text={reject.comment}
        />
      )}
      <Button
        variant="quiet"
        label={t('queue.open')}
        onPress={() => navigation.navigate('IdeaDetail', { id: idea.id })}
      />
    </Card>
  );
}
