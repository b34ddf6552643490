import { ADMINS_KINDS, canAdminister, type LiveEvent } from '@frontline/core';
import type { Envelope } from '../../platform/events/index.ts';
import { scopeOf } from '../../platform/scope.ts';
import type { Services } from '../../platform/services.ts';
import { findValidSessions } from '../sessions/queries.ts';
import { frameOf, type Stream } from './stream.ts';

/** On each instance. The oldest gives way, since it is most likely a phone that lost its Wi-Fi. */
export const MAX_STREAMS_PER_PERSON = 10;

/** Only a list of invitations changes more people at once, and it renames nobody. */
const MAX_NAMED = 20;

const RESYNC = frameOf({ type: 'resync' });

/** One organization's open streams on this instance. */
export class Audience {
  readonly #services: Services;
  readonly #orgId: string;
  readonly #streamsByUser = new Map<string, Stream[]>();
  readonly #framesForAll = new Set<string>();

  constructor(services: Services, orgId: string) {
    this.#services = services;
    this.#orgId = orgId;
  }

  get isEmpty(): boolean {
    return this.#streamsByUser.size === 0;
  }

  add(stream: Stream): void {
    const streams = [...this.#streamsOf([stream.caller.id]), stream];
    this.#streamsByUser.set(stream.caller.id, streams);
    if (streams.length > MAX_STREAMS_PER_PERSON) streams[0]?.end();
    // Access may have ended between the guard's look at it and now.
    void this.#verify([stream]);
    stream.write(RESYNC);
  }

  remove(stream: Stream): void {
    const { id } = stream.caller;
    const others = this.#streamsOf([id]).filter((other) => other !== stream);
    if (others.length > 0) this.#streamsByUser.set(id, others);
    else this.#streamsByUser.delete(id);
  }

  tell({ userIds, event }: Envelope): void {
    switch (event.type) {
      case 'idea':
        return this.#send(
          userIds ? { ...event, isPrivate: true } : event,
          userIds,
        );
      case 'organizationChanged':
        this.#send({ type: 'organization' });
        return this.#send({ type: 'me' });
      case 'peopleChanged':
        this.#tellOwnDevices(userIds);
        return this.#send({
          type: 'people',
          userIds: userIds?.slice(0, MAX_NAMED) ?? [],
        });
      case 'sessionsChanged':
        return this.#tellOwnDevices(userIds);
      default:
        return this.#send(event, userIds);
    }
  }

  /** After events may have been missed, a sign-out among them. */
  resync(): void {
    this.verifyAll();
    this.#tellAll(RESYNC);
  }

  verifyAll(): void {
    void this.#verify(this.#streamsOf());
  }

  endAll(): void {
    for (const stream of this.#streamsOf()) stream.end();
  }

  #streamsOf(userIds?: string[]): Stream[] {
    return userIds
      ? userIds.flatMap((id) => this.#streamsByUser.get(id) ?? [])
      : [...this.#streamsByUser.values()].flat();
  }

  /** Their access may have ended, so their streams are checked first. */
  #tellOwnDevices(userIds?: string[]): void {
    void this.#verify(this.#streamsOf(userIds));
    this.#send({ type: 'me' }, userIds);
  }

  #send(event: LiveEvent, userIds?: string[]): void {
    const frame = frameOf(event);
    if (!userIds) return this.#tellAll(frame);
    // An admin who signed in by PIN or card does not act as one.
    const kind = event.type === 'inbox' ? event.notice?.kind : undefined;
    const isForAdmins = ADMINS_KINDS.some((admins) => admins === kind);
    for (const stream of this.#streamsOf(userIds))
      if (!isForAdmins || canAdminister(stream.caller.role))
        stream.write(frame);
  }

  /** Gathers one turn of the event loop into one write per stream: the busier, the larger the batch. */
  #tellAll(frame: string): void {
    if (this.#framesForAll.size === 0) {
      setImmediate(() => {
        const frames = [...this.#framesForAll].join('');
        this.#framesForAll.clear();
        for (const streams of this.#streamsByUser.values())
          for (const stream of streams) stream.write(frames);
      });
    }
    this.#framesForAll.add(frame);
  }

  /** Ends each stream whose session is over or cannot be checked. Until then they hear nothing. */
  async #verify(streams: Stream[]): Promise<void> {
    if (streams.length === 0) return;
    for (const stream of streams) stream.hold();
    const valid = await findValidSessions(
      scopeOf(this.#services, this.#orgId),
      streams.map(({ caller }) => caller.tokenHash),
    ).catch((error: unknown) =>
      this.#services.log.warn(
        { err: error },
        'Live streams were ended because their sessions could not be checked',
      ),
    );
    for (const stream of streams) {
      if (valid?.has(stream.caller.tokenHash)) stream.release();
      else stream.end();
    }
  }
}
