import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { RootNavigation } from '../../constants/routes';
import { useAppSelector } from '../../hooks/useStore';
import { selectQueue } from '../../reducers/outbox.selectors';

/** A refusal can come hours after the writing, and the idea may have left the Feed by then. */
export function ParkedComments(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const parked = useAppSelector((state) =>
    selectQueue(state).find(
      ({ kind, refusal }) =>
        (kind === 'comment' || kind === 'reading') && refusal !== null,
    ),
  );
  if (!parked?.refusal) return null;
  const isComment = parked.kind === 'comment';
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={t(isComment ? 'sync.commentParked' : 'sync.readingParked')}
      message={parked.refusal}
      action={{
        label: t('sync.open'),
        onPress: () =>
          navigation.navigate('IdeaDetail', {
            id: parked.ideaId,
            focus: isComment ? 'comments' : undefined,
          }),
      }}
    />
  );
}
