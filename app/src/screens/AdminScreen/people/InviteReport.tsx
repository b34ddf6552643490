import type { InviteResult } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';

/** In the order of the report: what needs the admin comes first. */
const OUTCOMES = [
  { outcome: 'invalid', icon: 'alert-circle', tone: 'danger' },
  { outcome: 'other_organization', icon: 'alert-circle', tone: 'danger' },
  { outcome: 'deactivated', icon: 'user-x', tone: 'warning' },
  { outcome: 'withdrawn', icon: 'user-minus', tone: 'warning' },
  { outcome: 'no_address', icon: 'minus', tone: 'neutral' },
  { outcome: 'has_account', icon: 'user', tone: 'neutral' },
  { outcome: 'duplicate', icon: 'copy', tone: 'neutral' },
  { outcome: 'invited', icon: 'check', tone: 'success' },
] as const;

type Props = {
  results: InviteResult[];
  onAgain: () => void;
  onDone: () => void;
};

export function InviteReport({
  results,
  onAgain,
  onDone,
}: Props): ReactElement {
  const { t } = useTranslation();
  const withOutcome = (outcome: InviteResult['outcome']) =>
    results.filter((result) => result.outcome === outcome);

  function describe({
    outcome,
    line,
    text,
    person,
    nameLeftOut,
  }: InviteResult) {
    const name = person?.displayName ?? text;
    if (outcome === 'withdrawn') return t('admin.invite.withdrawn');
    if (outcome === 'invited' && nameLeftOut)
      return t('admin.invite.nameLeftOut', { line, name });
    return t('admin.invite.line', {
      line,
      outcome: t(`admin.invite.outcomes.${outcome}`, { name }),
    });
  }

  return (
    <Screen
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(
              withOutcome('invalid').length > 0
                ? 'admin.invite.correct'
                : 'admin.invite.again',
            )}
            onPress={onAgain}
          />
          <Button label={t('common.done')} onPress={onDone} />
        </ButtonRow>
      }
    >
      <Text variant="heading" aria-level={2}>
        {t('admin.invite.result', { count: withOutcome('invited').length })}
      </Text>
      <View>
        {OUTCOMES.flatMap(({ outcome, ...look }) =>
          withOutcome(outcome).map((result, index) => (
            <ListRow
              {...look}
              key={`${outcome} ${index}`}
              title={result.text}
              subtitle={describe(result)}
            />
          )),
        )}
      </View>
    </Screen>
  );
}
