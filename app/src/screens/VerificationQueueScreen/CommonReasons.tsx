import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { styles } from './styles';

type Reasons = { comment: string; unsafe: boolean };
type Props = Reasons & { onChange: (reasons: Reasons) => void };

function withReason(comment: string, reason: string, isGiven: boolean): string {
  const rest = comment.replace(`${reason} `, '').replace(reason, '');
  return (isGiven ? `${rest.trimEnd()} ${reason}` : rest).trim();
}

/** Sentences that a tap adds to the comment, or takes out of it. Unsafe stays chosen however its sentence is reworded. */
export function CommonReasons({
  comment,
  unsafe,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View
        role="group"
        aria-label={t('voting.reasonsLabel')}
        style={styles.wrap}
      >
        {t('voting.commonReasons', { returnObjects: true }).map((reason) => (
          <Chip
            key={reason}
            label={reason}
            selected={comment.includes(reason)}
            onPress={() =>
              onChange({
                unsafe,
                comment: withReason(comment, reason, !comment.includes(reason)),
              })
            }
          />
        ))}
        <Chip
          icon="alert-triangle"
          label={t('voting.unsafe')}
          selected={unsafe}
          onPress={() =>
            onChange({
              unsafe: !unsafe,
              comment: withReason(comment, t('voting.unsafe'), !unsafe),
            })
          }
        />
      </View>
      {unsafe && (
        <Banner
          tone="warning"
          icon="alert-triangle"
          message={t('voting.unsafeRaises')}
        />
      )}
    </>
  );
}
