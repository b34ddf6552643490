import type { Account } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { IdentitySheet, type Identity } from './IdentitySheet';

const ROWS = [
  { field: 'displayName', icon: 'user' },
  { field: 'employeeNumber', icon: 'hash' },
  { field: 'email', icon: 'mail' },
] as const;

export function IdentityRows({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const [edited, setEdited] = useState<keyof Identity>();
  return (
    <View>
      {ROWS.map(({ field, icon }) => (
        <ListRow
          key={field}
          icon={icon}
          title={t(`admin.identity.labels.${field}`)}
          subtitle={account[field] ?? t('admin.identity.none')}
          onPress={() => setEdited(field)}
        />
      ))}
      {edited && (
        <IdentitySheet
          account={account}
          field={edited}
          onClose={() => setEdited(undefined)}
        />
      )}
    </View>
  );
}
