import {
  checklist,
  CONFIRMS_NEEDED,
  describeMeasurement,
  type CycleStep,
  type Idea,
} from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useMe } from '../../../hooks/useMe';
import { colors } from '../../../theme';
import { changesEvidence } from '../editing/edits';
import { styles } from '../styles';
import type { EditorProps } from './fields';

type Props = EditorProps & { idea: Idea; step: CycleStep };

/** What advancing still takes, as it is typed, and what it pays. */
export function Checklist({ idea, step, editor }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const fields = { ...idea, ...editor.changes };
  fields.verifyResult ??=
    fields.measurement && describeMeasurement(fields.measurement);
  const confirms = changesEvidence(editor) ? 0 : idea.voting.confirmCount;
  const rules = checklist(step, fields, confirms);
  const nameOf = (userId: string) =>
    userId === me.id
      ? t('idea.you')
      : (idea.people.find(({ id }) => id === userId)?.displayName ?? '');

  return (
    <View style={styles.divided}>
      <View style={styles.tight}>
        <Text variant="strong">{t('idea.checklist')}</Text>
        {rules.length === 0 && (
          <Text variant="meta">{t('idea.nothingNeeded')}</Text>
        )}
        <View role="list" style={styles.tight}>
          {rules.map(({ code, message, met }) => (
            <View
              key={code}
              accessible
              role="listitem"
              aria-label={t(met ? 'idea.met' : 'idea.unmet', { rule: message })}
              style={styles.row}
            >
              <Icon
                name={met ? 'check-circle' : 'circle'}
                color={met ? colors.success : colors.outline}
              />
              <Text
                color={met ? colors.textMuted : undefined}
                style={styles.grow}
              >
                {message}
              </Text>
              {code === 'confirmations' && (
                <Text variant="meta">
                  {t('idea.confirmCount', {
                    count: confirms,
                    needed: CONFIRMS_NEEDED,
                  })}
                </Text>
              )}
            </View>
          ))}
        </View>
      </View>
      {idea.paidSteps.includes(step) ? (
        <Text variant="meta">{t('idea.paidBefore')}</Text>
      ) : (
        <View style={styles.tight}>
          <Text variant="strong">{t('idea.payout')}</Text>
          <View style={styles.wrap}>
            {idea.nextPayout.map(({ userId, amount }) => (
              <Pill
                key={userId}
                tone="action"
                icon="award"
                label={t('timeline.paid', { name: nameOf(userId), amount })}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}
