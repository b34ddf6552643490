import type { ReactElement } from 'react';
import { FILL_MS, type StepperFillProps } from './StepperFill.types';
import { useReducedMotion } from './useReducedMotion';

/** A CSS transition, which keeps Reanimated out of the browser's first load. */
export function StepperFill({
  percent,
  style,
}: StepperFillProps): ReactElement {
  const transition = useReducedMotion() ? 'none' : `width ${FILL_MS}ms ease`;
  return <div style={{ ...style, width: `${percent}%`, transition }} />;
}
