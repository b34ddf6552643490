import {
  closeConcernBodySchema,
  type Concern,
  type Idea,
} from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCloseConcernMutation } from '../../../api/peerReview';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { RootNavigation } from '../../../constants/routes';
import { formatRelativeTime } from '../../../helpers/format';
import { colors } from '../../../theme';
import { StatementSheet } from './StatementSheet';
import { styles } from './styles';

type Props = { idea: Idea };

function OpenConcern({ concern }: { concern: Concern }): ReactElement {
  const { t } = useTranslation();
  const [closeConcern] = useCloseConcernMutation();
  const [isClosing, setIsClosing] = useState(false);
  const { id, ideaId } = concern;
  const name = concern.author.displayName;
  const text = concern.text ?? t('concerns.ofReject');
  return (
    <View style={styles.statement}>
      <Text selectable variant="strong">
        {text}
      </Text>
      <Text variant="meta">
        {t('concerns.by', {
          name,
          when: formatRelativeTime(concern.createdAt),
        })}
      </Text>
      {concern.canClose && (
        <Button
          variant="secondary"
          label={t('concerns.close')}
          accessibilityLabel={t('concerns.closeName', { name })}
          style={styles.ownWidth}
          onPress={() => setIsClosing(true)}
        />
      )}
      {isClosing && (
        <StatementSheet
          formId={`close-concern:${id}`}
          title={t('concerns.closeTitle')}
          message={text}
          label={t('concerns.noteField')}
          rule={closeConcernBodySchema.shape.note}
          confirmLabel={t('concerns.closeAction')}
          sentMessage={t('concerns.closed')}
          onSend={(note) => closeConcern({ ideaId, id, note }).unwrap()}
          onClose={() => setIsClosing(false)}
        />
      )}
    </View>
  );
}

function OpenConcerns({ concerns }: Pick<Idea, 'concerns'>): ReactElement {
  const { t } = useTranslation();
  const title = t('concerns.title', { count: concerns.length });
  useAnnouncement(title);
  return (
    <View testID="concerns" style={styles.concerns}>
      <View role="alert" style={styles.concernsHead}>
        <Icon name="alert-triangle" color={colors.onDark} />
        <Text variant="strong" color={colors.onDark} style={styles.grow}>
          {title}
        </Text>
      </View>
      <View style={styles.concernsBody}>
        {concerns.map((concern) => (
          <OpenConcern key={concern.id} concern={concern} />
        ))}
        <Text variant="meta">{t('concerns.meaning')}</Text>
      </View>
    </View>
  );
}

/** The idea's open safety concerns, and a warning of any about the idea that it copies. */
export function ConcernBanner({ idea }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { concerns, source } = idea;
  return (
    <>
      {concerns.length > 0 && <OpenConcerns concerns={concerns} />}
      {idea.sourceHasConcern && source && (
        <Banner
          tone="danger"
          icon="alert-triangle"
          title={t('concerns.ofSourceTitle')}
          message={t('concerns.ofSource')}
          action={{
            label: t('concerns.openSource'),
            onPress: () => navigation.push('IdeaDetail', { id: source.id }),
          }}
        />
      )}
    </>
  );
}
