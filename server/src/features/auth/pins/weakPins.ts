import { refusal } from '../../../platform/http/errors.ts';

const RUNS = ['012345678901234', '987654321098765'];
/** 123123, 112233 and 123321. */
const REPEATS = [/^(...)\1$/, /^(.)\1(.)\2(.)\3$/, /^(.)(.)(.)\3\2\1$/];
/** Lines on a keypad, and other favourites. */
const COMMON = [
  ...['159753', '159357', '147258', '147852', '258369', '741852', '789456'],
  ...['123654', '123789', '102030', '010203', '123450', '123455'],
];

export function refuseWeakPin(
  pin: string,
  employeeNumber: string | null,
): void {
  const ownDigits = employeeNumber?.replace(/\D/g, '').padStart(6, '0');
  if (
    new Set(pin).size < 3 ||
    RUNS.some((run) => run.includes(pin)) ||
    REPEATS.some((repeat) => repeat.test(pin)) ||
    COMMON.includes(pin) ||
    ownDigits?.includes(pin)
  )
    throw refusal('weak_pin');
}
