import type { Roster } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeactivatePeopleMutation } from '../../../../api/roster';
import { Button } from '../../../../components/Button';
import { Checkbox } from '../../../../components/Checkbox';
import { Panel } from '../../../../components/Panel';
import { RequestSheet } from '../../../../components/RequestSheet';
import { Text } from '../../../../components/Text';
import { formatNumber } from '../../../../helpers/format';
import { showToast } from '../../../../helpers/toast';
import { useOfflineReason } from '../../../../hooks/useOfflineReason';
import { LongList } from './LongList';

type Props = { people: Roster['missing'] };

/** Nobody is chosen at first, since a roster may be that of one team. */
export function MissingPeople({ people }: Props): ReactElement | null {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [deactivatePeople] = useDeactivatePeopleMutation();
  const [left, setLeft] = useState(people);
  const [chosen, setChosen] = useState<string[]>([]);
  const [isAsking, setAsking] = useState(false);
  if (left.length === 0) return null;
  const chosenIds = new Set(chosen);

  async function deactivate() {
    await deactivatePeople({ userIds: chosen }).unwrap();
    showToast(t('roster.missing.done'));
    setLeft(left.filter(({ id }) => !chosenIds.has(id)));
    setChosen([]);
  }

  return (
    <Panel title={t('roster.missing.title')}>
      <Text variant="meta">{t('roster.missing.hint')}</Text>
      {left.length > 1 && (
        <Checkbox
          label={t('roster.missing.all', { total: formatNumber(left.length) })}
          checked={chosen.length === left.length}
          onChange={(all) => setChosen(all ? left.map(({ id }) => id) : [])}
        />
      )}
      <LongList
        items={left}
        renderItem={({ id, displayName, employeeNumber, email, role }) => (
          <Checkbox
            key={id}
            label={[
              displayName,
              employeeNumber ?? email,
              ...(role === 'member' ? [] : [t(`roles.${role}`)]),
            ].join(' · ')}
            checked={chosenIds.has(id)}
            onChange={(is) =>
              setChosen(is ? [...chosen, id] : chosen.filter((at) => at !== id))
            }
          />
        )}
      />
      <Button
        variant="secondary"
        icon="user-x"
        label={t('roster.missing.deactivate')}
        disabled={chosen.length === 0}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <RequestSheet
          danger
          title={t('roster.missing.ask', { count: chosen.length })}
          message={t('admin.people.deactivateMessage')}
          confirmLabel={t('admin.people.deactivate')}
          disabledReason={offlineReason}
          onSubmit={deactivate}
          onClose={() => setAsking(false)}
        />
      )}
    </Panel>
  );
}
