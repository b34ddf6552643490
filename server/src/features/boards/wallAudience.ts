import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { isAccountEvent, type Envelope } from '../../platform/events/index.ts';
import type { CallerScope } from '../../platform/scope.ts';
import { MAX_STREAMS_PER_PERSON } from '../live/audience.ts';
import { frameOf, type Stream } from '../live/stream.ts';
import { getBoard } from './board.ts';
import { findWorkingTokens } from './wallAccess.ts';

/** The least time between two looks at one board, however busy the plant. */
const PAUSE_MS = 1000;

const RESYNC = frameOf({ type: 'resync' });

/**
 * One team's open wall screens on this instance. They hear `resync` when their board reads
 * differently, and nothing else: not even the timing of what happens beyond it.
 */
export class WallAudience {
  readonly #teamId: string;
  readonly #scope: CallerScope;
  #streams: Stream[] = [];
  #fingerprint = '';
  #shownIdeaIds = new Set<string>();
  #isLooking = false;
  #mustLook = false;

  constructor(scope: CallerScope, teamId: string) {
    this.#scope = scope;
    this.#teamId = teamId;
  }

  get isEmpty(): boolean {
    return this.#streams.length === 0;
  }

  add(stream: Stream): void {
    const ofLink = this.#streams.filter(
      ({ caller }) => caller.id === stream.caller.id,
    );
    this.#streams.push(stream);
    if (ofLink.length >= MAX_STREAMS_PER_PERSON) ofLink[0]?.end();
    // The link may have been revoked between the guard's look at it and now.
    void this.#verify();
    // The first look always finds the board changed.
    if (this.#fingerprint) stream.write(RESYNC);
    else void this.#look();
  }

  remove(stream: Stream): void {
    this.#streams = this.#streams.filter((other) => other !== stream);
  }

  tell({ userIds, event }: Envelope): void {
    if (event.type === 'idea') {
      const mayShow =
        event.teamId === this.#teamId ||
        // Any team may have given this one a task.
        event.change === 'tasks' ||
        this.#shownIdeaIds.has(event.ideaId);
      if (mayShow && !userIds) void this.#look();
    } else if (isAccountEvent(event)) {
      void this.#verify();
      if (event.type !== 'sessionsChanged') void this.#look();
    }
  }

  /** After events may have been missed, a revocation among them. */
  resync(): void {
    void this.#verify();
    void this.#look();
  }

  endAll(): void {
    for (const stream of this.#streams) stream.end();
  }

  async #look(): Promise<void> {
    this.#mustLook = true;
    if (this.#isLooking) return;
    this.#isLooking = true;
    while (this.#mustLook && !this.isEmpty) {
      this.#mustLook = false;
      await this.#compare().catch((error: unknown) => this.#giveUp(error));
      await sleep(PAUSE_MS, undefined, { ref: false });
    }
    this.#isLooking = false;
  }

  async #compare(): Promise<void> {
    const now = this.#scope.services.clock.now();
    const board = await getBoard({ ...this.#scope, now }, this.#teamId);
    const cards = [...board.columns, board.wins].flatMap(({ items }) => items);
    this.#shownIdeaIds = new Set([
      ...[...cards, ...board.newest].map(({ id }) => id),
      ...board.requests.items.map(({ ideaId }) => ideaId),
    ]);
    const fingerprint = hash('sha256', JSON.stringify(board));
    if (fingerprint === this.#fingerprint) return;
    this.#fingerprint = fingerprint;
    for (const stream of this.#streams) stream.write(RESYNC);
  }

  /** A screen whose stream ends asks for its board, and so learns that its link is dead. */
  async #verify(): Promise<void> {
    const streams = [...this.#streams];
    try {
      const working = await findWorkingTokens(
        this.#scope.services,
        this.#teamId,
        streams.map(({ caller }) => caller.tokenHash),
      );
      for (const stream of streams)
        if (!working.has(stream.caller.tokenHash)) stream.end();
    } catch (error) {
      this.#giveUp(error);
    }
  }

  #giveUp(error: unknown): void {
    if (this.isEmpty) return;
    this.#scope.services.log.warn(
      { err: error },
      'Wall streams were ended because the database did not answer',
    );
    this.endAll();
  }
}
