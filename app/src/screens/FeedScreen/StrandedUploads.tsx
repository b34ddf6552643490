import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { RootNavigation } from '../../constants/routes';
import { useAppSelector } from '../../hooks/useStore';
import { selectUploads } from '../../reducers/uploads.selectors';
import { CardUploads } from './CardUploads';

type Props = { listed: { id: string }[] | undefined };

/** Refused files whose idea has no card to show them on, as when it has been archived. */
export function StrandedUploads({ listed }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const refused = useAppSelector(
    (state) =>
      selectUploads(state)
        .filter(({ refusal }) => refusal !== null)
        .map(({ ideaId }) => ideaId),
    shallowEqual,
  );
  if (!listed) return null;

  const ideaIds = [...new Set(refused)].filter(
    (ideaId) => !listed.some(({ id }) => id === ideaId),
  );
  return (
    <>
      {ideaIds.map((id) => (
        <Card key={id}>
          <Text variant="strong">{t('media.upload.stranded')}</Text>
          <CardUploads ideaId={id} />
          <Button
            variant="quiet"
            label={t('media.upload.openIdea')}
            onPress={() => navigation.navigate('IdeaDetail', { id })}
          />
        </Card>
      ))}
    </>
  );
}
