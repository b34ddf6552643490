import {
  emailSchema,
  employeeNumberSchema,
  personNameSchema,
  type Account,
} from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { latestAccount, useChangeAccountMutation } from '../../../api/people';
import { RequestSheet } from '../../../components/RequestSheet';
import { useEdit } from '../../../hooks/useEdit';
import { useMe } from '../../../hooks/useMe';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { useAppDispatch } from '../../../hooks/useStore';

export type Identity = Pick<
  Account,
  'displayName' | 'employeeNumber' | 'email'
>;

const orNone = (rule: z.ZodString) =>
  z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(rule.nullable());

const INPUTS = {
  displayName: { rule: personNameSchema, autoCapitalize: 'words' },
  employeeNumber: {
    rule: orNone(employeeNumberSchema),
    autoCapitalize: 'none',
  },
  email: {
    rule: orNone(emailSchema),
    autoCapitalize: 'none',
    inputMode: 'email',
  },
} as const;

function addressWarning(account: Account, isOwn: boolean) {
  if (isOwn) return 'admin.identity.ownAddress';
  if (!account.hasSignedIn && !account.invitationUnsent)
    return 'admin.invitation.correctMessage';
  return account.hasSignedIn && account.email
    ? 'admin.identity.addressMoves'
    : 'admin.identity.addressGivesAccess';
}

type Props = { account: Account; field: keyof Identity; onClose: () => void };

/** Corrects a person's name, number or address. */
export function IdentitySheet({
  account,
  field,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const dispatch = useAppDispatch();
  const isOwn = useMe().id === account.id;
  const [seen] = useState(account);
  const [changeAccount] = useChangeAccountMutation();
  const labelOf = (name: keyof Identity) => t(`admin.identity.labels.${name}`);
  const { save, twoVersions } = useEdit<Identity>({
    fields: {
      displayName: { label: labelOf('displayName') },
      employeeNumber: { label: labelOf('employeeNumber') },
      email: { label: labelOf('email') },
    },
    send: (change, id) =>
      changeAccount({
        ...change,
        id,
        // Only where the sheet has warned of it.
        ...(field === 'email' && seen.hasSignedIn && { movesSignIn: true }),
      }).unwrap(),
    latest: (id) => dispatch(latestAccount(id)),
  });
  const { displayName, employeeNumber, email } = seen;

  return (
    <RequestSheet
      title={t(`admin.identity.titles.${field}`)}
      message={field === 'email' ? t(addressWarning(seen, isOwn)) : undefined}
      confirmLabel={t('common.save')}
      disabledReason={offlineReason}
      field={{
        ...INPUTS[field],
        label: labelOf(field),
        initial: seen[field] ?? '',
        autoCorrect: false,
        autoFocus: true,
      }}
      onSubmit={(text) =>
        save(seen, {
          displayName,
          employeeNumber,
          email,
          [field]: text || null,
        })
      }
      onClose={onClose}
    >
      {twoVersions}
    </RequestSheet>
  );
}
