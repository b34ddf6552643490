import type { Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LabelledText } from '../../../components/LabelledText';
import { Text } from '../../../components/Text';
import { formatMoney } from '../../../helpers/format';
import { useMe } from '../../../hooks/useMe';

/** The yearly savings for reading, with an admin's reason if they corrected it. */
export function Savings({ idea }: { idea: Idea }): ReactElement | null {
  const { t } = useTranslation();
  const { currency } = useMe().organization;
  const { savingsEstimate: savings, savingsCorrection: correction } = idea;
  if (savings === null) return null;
  return (
    <View>
      <LabelledText
        label={t('idea.fields.savingsEstimate')}
        text={formatMoney(savings, currency)}
      />
      {correction && (
        <Text variant="meta">
          {t('savings.corrected', {
            name: correction.by.displayName,
            reason: correction.reason,
          })}
        </Text>
      )}
    </View>
  );
}
