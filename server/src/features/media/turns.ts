import { availableParallelism } from 'node:os';

export interface Turn {
  personId: string;
  /** Conversions have a lane of their own, so that no photo waits behind one. */
  lane: 'quick' | 'slow';
  /** About how much memory the work takes. */
  megabytes: number;
}

/** Half the cores, so that requests keep the rest, and two at least, so that nobody can hold them all. */
const PLACES_IN_LANE = Math.max(
  2,
  Math.min(4, Math.floor(availableParallelism() / 2)),
);
/** For one person's work in both lanes together. */
const PERSON_MEGABYTES = 480;
/** Of work beyond this, an instance does one piece at a time. */
const HUGE_MEGABYTES = 330;

interface Waiting extends Turn {
  start(): void;
}

const running = new Set<Turn>();
/** In the order in which people are served. Whoever is served goes to the back. */
const waiting = new Map<string, Waiting[]>();

const isHuge = ({ megabytes }: Turn): boolean => megabytes > HUGE_MEGABYTES;

function mayStart(turn: Turn): boolean {
  const others = [...running];
  return (
    others.filter(({ lane }) => lane === turn.lane).length < PLACES_IN_LANE &&
    !(isHuge(turn) && others.some(isHuge)) &&
    others
      .filter(({ personId }) => personId === turn.personId)
      .every(
        ({ lane, megabytes }) =>
          lane !== turn.lane && megabytes + turn.megabytes <= PERSON_MEGABYTES,
      )
  );
}

function sendToBack(personId: string): void {
  const turns = waiting.get(personId);
  waiting.delete(personId);
  if (turns?.length) waiting.set(personId, turns);
}

function startWhatMay(): void {
  for (const [personId, turns] of [...waiting]) {
    for (const turn of [...turns]) {
      if (!mayStart(turn)) continue;
      turns.splice(turns.indexOf(turn), 1);
      running.add(turn);
      turn.start();
      sendToBack(personId);
    }
  }
}

/** Waits for a turn to decode. People take turns, whatever each has queued, and memory stays bounded. */
export async function inTurn<Result>(
  request: Turn,
  work: () => Promise<Result>,
): Promise<Result> {
  const { promise, resolve } = Promise.withResolvers<void>();
  const turn = { ...request, start: resolve };
  waiting.set(turn.personId, [...(waiting.get(turn.personId) ?? []), turn]);
  startWhatMay();
  await promise;
  try {
    return await work();
  } finally {
    running.delete(turn);
    sendToBack(turn.personId);
    startWhatMay();
  }
}
