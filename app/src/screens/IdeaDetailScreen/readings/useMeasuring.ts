import {
  likelyPhase,
  SECONDS,
  type HandMethod,
  type Idea,
  type Phase,
} from '@frontline/core';
import * as z from 'zod';
import { useSavedFields } from '../../../hooks/useSavedFields';

/** As it is stored on the device, where every value is text. */
const stored = z.object({
  tool: z.enum(['counter', 'stopwatch', 'typed']).catch('counter'),
  phase: z.enum(['before', 'after']).optional().catch(undefined),
  /** The step and attempt in which the phase was chosen. */
  phaseOf: z.string().optional(),
  count: z.coerce.number().int().min(0).catch(0),
  /** The stopwatch's start in milliseconds, or 0 while it stands. */
  startedAt: z.coerce.number().catch(0),
  typed: z.string().catch(''),
  countUnit: z.string().optional(),
  typedUnit: z.string().optional(),
});

export type Measuring = {
  tool: HandMethod;
  phase: Phase;
  count: number;
  startedAt: number;
  typed: string;
  countUnit: string;
  typedUnit: string;
};

/** A measurement under way. It is on the device with each tap, and outlives the screen and the app. */
export function useMeasuring(
  idea: Idea,
): [Measuring, (change: Partial<Measuring>) => void] {
  const [fields, save] = useSavedFields(`measuring:${idea.id}`);
  const { phase, phaseOf, countUnit, typedUnit, ...rest } = stored.parse(
    fields ?? {},
  );
  const { series } = idea.readings;
  const units = series.map(({ unit }) => unit);
  const stage = `${idea.step}:${idea.round}`;
  const isUnderway = rest.count > 0 || rest.startedAt > 0 || rest.typed !== '';
  const measuring: Measuring = {
    ...rest,
    tool: !fields && units[0] === SECONDS ? 'stopwatch' : rest.tool,
    phase:
      phase && (isUnderway || phaseOf === stage)
        ? phase
        : likelyPhase(idea.step, series),
    countUnit: countUnit ?? units.find((unit) => unit !== SECONDS) ?? '',
    typedUnit: typedUnit ?? units[0] ?? '',
  };

  function change(changed: Partial<Measuring>) {
    const { tool, phase: chosen } = measuring;
    const next = { ...fields, tool, phase: chosen, phaseOf: stage, ...changed };
    save(
      Object.fromEntries(
        Object.entries(next).map(([name, value]) => [name, String(value)]),
      ),
    );
  }
  return [measuring, change];
}
