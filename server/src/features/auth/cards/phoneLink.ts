import {
  PHONE_LINK_MS,
  type CurrentPinBody,
  type SignInCode,
} from '@frontline/core';
import { transact, type CallerScope } from '../../../platform/scope.ts';
import { maxRoleOf } from '../../sessions/reach.ts';
import { requirePinIfShared } from '../pins/pins.ts';
import { storeCodes } from './storeCodes.ts';

/** A code that signs in the caller's own phone, and reaches no further than this sign-in does. */
export async function makePhoneLink(
  scope: CallerScope,
  { currentPin }: CurrentPinBody,
): Promise<SignInCode> {
  await requirePinIfShared(scope, currentPin);
  const [made] = await transact(scope, (tx) =>
    storeCodes(tx, [tx.caller], {
      kind: 'shown',
      maxRole: maxRoleOf(tx.caller),
      lifeMs: PHONE_LINK_MS,
    }),
  );
  return made?.[1] as SignInCode;
}
