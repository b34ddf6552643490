import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { styles } from './styles';

type Props = { comment: string; onChange: (comment: string) => void };

function toggled(comment: string, reason: string): string {
  const text = comment.includes(reason)
    ? comment.replace(`${reason} `, '').replace(reason, '')
    : `${comment.trimEnd()} ${reason}`;
  return text.trim();
}

/** Sentences that a tap adds to the comment, or takes out of it. */
export function CommonReasons({ comment, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="group"
      aria-label={t('voting.reasonsLabel')}
      style={styles.reasons}
    >
      {t('voting.reasons', { returnObjects: true }).map((reason) => (
        <Chip
          key={reason}
          label={reason}
          selected={comment.includes(reason)}
          onPress={() => onChange(toggled(comment, reason))}
        />
      ))}
    </View>
  );
}
