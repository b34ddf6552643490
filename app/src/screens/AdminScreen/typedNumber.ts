import * as z from 'zod';
import { readAmount } from '../../helpers/format';

/** Reads a field's text as this device writes numbers, for a rule of `core`. Empty text is null. */
export const typedNumber = z.string().transform((text, context): unknown => {
  const amount = readAmount(text);
  if (amount.ok) return amount.value;
  context.addIssue(amount.message);
  return z.NEVER;
});
