import { roleSchema, type Role } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../components/ChoiceChips';

type Props = { value: Role; onChange: (role: Role) => void };

export function RoleChips(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceChips
      {...props}
      label={t('admin.people.role')}
      hint={t(`admin.people.roleHints.${props.value}`)}
      options={roleSchema.options.map((value) => ({
        value,
        label: t(`roles.${value}`),
      }))}
    />
  );
}
