import {
  summarizeReadings,
  type Idea,
  type Reading,
  type Series,
} from '@frontline/core';
import { useMemo, useState } from 'react';
import { useGetReadingsInfiniteQuery } from '../../../api/readings';
import { newId } from '../../../helpers/newId';
import { useMe } from '../../../hooks/useMe';
import { usePagedList, type PagedListState } from '../../../hooks/usePagedList';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { outboxActions } from '../../../reducers/outbox.reducer';
import { selectQueue } from '../../../reducers/outbox.selectors';
import type { ReadingItem } from '../../../reducers/outbox.types';

const { ideaRetried, readingQueued, readingWithdrawn } = outboxActions;

export type ShownReading = Omit<Reading, 'takenBy'> & {
  takenBy: Pick<Reading['takenBy'], 'id' | 'displayName'>;
  /** Of one that the server does not have: its reason, if it refused. */
  unsent?: { refusal: string | null };
};

export type Taken = Pick<
  ReadingItem,
  'phase' | 'value' | 'unit' | 'method' | 'clip'
>;

type Actions = {
  /** Gives the new reading's id. */
  log: (taken: Taken) => string;
  /** Takes a reading back, whether or not it has been sent. */
  withdraw: (id: string) => void;
  retry: () => void;
};

export function useReadingActions({ id: ideaId, round }: Idea): Actions {
  const dispatch = useAppDispatch();
  return {
    log(taken) {
      const [id, now] = [newId(), new Date()];
      dispatch(
        readingQueued({
          ...taken,
          ...{ id, ideaId, round },
          takenAt: now.toISOString(),
          utcOffset: -now.getTimezoneOffset(),
          now: now.getTime(),
        }),
      );
      return id;
    },
    withdraw: (id) =>
      dispatch(readingWithdrawn({ id, ideaId, now: Date.now() })),
    retry: () => dispatch(ideaRetried(ideaId)),
  };
}

function showUnsent(
  item: ReadingItem,
  takenBy: ShownReading['takenBy'],
  isFixed: boolean,
): ShownReading {
  const { id, ideaId, phase, value, unit, round, takenAt, refusal } = item;
  return {
    ...{ id, ideaId, phase, value, unit, round, takenAt, takenBy },
    method: item.method ?? 'video',
    clip: item.clip ?? null,
    standing: isFixed ? 'since_confirm' : 'counts',
    canWithdraw: true,
    unsent: { refusal },
  };
}

function summarize(readings: ShownReading[]): Series[] {
  return summarizeReadings(
    readings
      .filter(
        ({ standing, unsent }) => standing === 'counts' && !unsent?.refusal,
      )
      .map((reading) => ({
        ...reading,
        takerId: reading.takenBy.id,
        day: new Date(reading.takenAt).toDateString(),
      })),
  );
}

type Readings = {
  /** Last taken first. */
  readings: ShownReading[];
  series: Series[];
  list: PagedListState<Reading>;
};

/** Lays the outbox over an idea's readings from the server. An idea without any costs no request. */
export function useReadings(idea: Idea): Readings {
  const me = useMe();
  const queue = useAppSelector(selectQueue);
  const withdrawnIds = useAppSelector((state) => state.outbox.withdrawnIds);
  const { total, isFixed } = idea.readings;
  const queued = useMemo(
    () =>
      queue
        .filter((item) => item.kind === 'reading')
        .filter(({ ideaId }) => ideaId === idea.id),
    [queue, idea.id],
  );
  // The first reading leaves the outbox a moment before the idea says that it has one.
  const [hasQueued, setHasQueued] = useState(false);
  if (queued.length > 0 && !hasQueued) setHasQueued(true);
  const list = usePagedList<Reading>(
    useGetReadingsInfiniteQuery(idea.id, { skip: total === 0 && !hasQueued }),
  );
  const { items } = list;

  const readings = useMemo<ShownReading[]>(() => {
    const listed = (items ?? []).filter(({ id }) => !(id in withdrawnIds));
    const unsent = queued
      .filter((item) => !listed.some(({ id }) => id === item.id))
      .map((item) => showUnsent(item, me, isFixed));
    return [...listed, ...unsent].sort(
      (a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt),
    );
  }, [items, queued, withdrawnIds, me, isFixed]);

  const hasAll = items ? !list.onLoadMore : total === 0;
  const series = hasAll ? summarize(readings) : idea.readings.series;
  return { readings, series, list };
}
