import {
  isFulfilled,
  isPending,
  isRejected,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { BaseQueryFn, QueryDefinition } from '@reduxjs/toolkit/query';
import * as z from 'zod';
import { version } from '../../../../package.json';
import { baseApi, type EndpointOptions } from '../../api/baseApi';
import { toApiError } from '../../helpers/apiError';
import { createBatcher } from '../../helpers/createBatcher';
import { deviceRecords } from '../../helpers/device/records';
import { currentLanguage, onLanguageChanged } from '../../i18n/language';
import type { SessionContext } from '../effect';

const MAX_PER_ENDPOINT = 20;
/** In characters of JSON. Android gives AsyncStorage 6 MB, and a browser about 5. */
const MAX_TOTAL_LENGTH = 1_000_000;
const SAVE_PACE = { delayMs: 100, intervalMs: 1000 };

const savedReply = z.object({
  /** Another release's replies may have another shape, so they are not shown. */
  version: z.string(),
  /** Nor are those in another language. Without one, it is English. */
  language: z.string().optional(),
  endpointName: z.string(),
  json: z.string(),
  savedAt: z.number(),
});
type SavedReply = z.infer<typeof savedReply>;

const canShow = (reply: SavedReply): boolean =>
  reply.version === version && (reply.language ?? 'en') === currentLanguage();

type LatestReply = { endpointName: string; data: unknown };

const replies = deviceRecords('cache', savedReply);

type QueryAction = UnknownAction & {
  payload: unknown;
  meta: {
    arg: { endpointName: string; originalArgs: unknown; queryCacheKey: string };
    baseQueryMeta?: EndpointOptions;
  };
};

/** Narrows one of RTK's matchers to queries: only their thunks' arguments have a cache key. */
const queryThat =
  (matches: (action: UnknownAction) => boolean) =>
  (action: UnknownAction): action is QueryAction =>
    matches(action) &&
    (action as QueryAction).meta.arg?.queryCacheKey !== undefined;

/** The API without its endpoints' types, since a saved reply names its endpoint by a string. */
const anyEndpoint = baseApi.injectEndpoints<
  Record<string, QueryDefinition<unknown, BaseQueryFn, never, unknown>>
>({ endpoints: () => ({}) });

const pagedData = z.object({
  pages: z.array(z.unknown()),
  pageParams: z.array(z.unknown()),
});

function firstPageOf(data: unknown): unknown {
  const paged = pagedData.safeParse(data).data;
  if (!paged) return data;
  return {
    pages: paged.pages.slice(0, 1),
    pageParams: paged.pageParams.slice(0, 1),
  };
}

/** The keys of the replies that no longer fit, the least recently used going first. */
function keysToEvict(saved: Map<string, SavedReply>): string[] {
  const counts = new Map<string, number>();
  let size = 0;
  return [...saved]
    .sort(([, a], [, b]) => b.savedAt - a.savedAt)
    .filter(([, reply]) => {
      const count = (counts.get(reply.endpointName) ?? 0) + 1;
      const fits =
        canShow(reply) &&
        count <= MAX_PER_ENDPOINT &&
        size + reply.json.length <= MAX_TOTAL_LENGTH;
      if (!fits) return true;
      counts.set(reply.endpointName, count);
      size += reply.json.length;
      return false;
    })
    .map(([key]) => key);
}

/**
 * Keeps the replies of endpoints marked `keepOffline`. A query that starts with nothing to show
 * gets its saved reply at once, and keeps it if the request then fails.
 */
export async function keepReadCache(context: SessionContext): Promise<void> {
  const { session, dispatch, getState, onAction, onChange, run, signal } =
    context;
  const loaded = await replies.load(session).catch(() => ({}));
  const saved = new Map<string, SavedReply>(Object.entries(loaded));
  /** By cache key, for the queries that are kept offline. */
  const latestReplies = new Map<string, LatestReply>();
  let savedAt = 0;
  const entryOf = (key: string) => getState().api.queries[key];

  function store(key: string, reply: SavedReply | undefined) {
    if (reply) saved.set(key, reply);
    else saved.delete(key);
    // The cache is optional, so a write that fails on a full device is ignored.
    replies.write(session, key, reply).catch(() => undefined);
  }

  function forget(key: string) {
    latestReplies.delete(key);
    store(key, undefined);
  }

  function save(keys: string[]) {
    for (const key of keys) {
      const latest = latestReplies.get(key);
      if (latest?.data === undefined) continue;
      const { endpointName, data } = latest;
      const json = JSON.stringify(firstPageOf(data));
      savedAt = Math.max(Date.now(), savedAt + 1);
      store(key, {
        version,
        language: currentLanguage(),
        endpointName,
        json,
        savedAt,
      });
      if (!entryOf(key)) latestReplies.delete(key);
    }
    keysToEvict(saved).forEach(forget);
  }
  const saveSoon = createBatcher(save, SAVE_PACE, signal);

  function track(key: string, latest: LatestReply) {
    latestReplies.set(key, latest);
    run(() => saveSoon(key));
  }

  keysToEvict(saved).forEach(forget);
  onLanguageChanged(() => keysToEvict(saved).forEach(forget), signal);

  onAction(queryThat(isPending), ({ meta: { arg } }) => {
    const reply = saved.get(arg.queryCacheKey);
    if (!reply || entryOf(arg.queryCacheKey)?.data !== undefined) return;
    const { endpointName, originalArgs } = arg;
    dispatch(
      anyEndpoint.util.upsertQueryEntries(
        [{ endpointName, arg: originalArgs, value: JSON.parse(reply.json) }],
        { keepRequestState: true },
      ),
    );
  });

  onAction(queryThat(isFulfilled), ({ meta: { arg, baseQueryMeta } }) => {
    const { queryCacheKey: key, endpointName } = arg;
    if (baseQueryMeta?.keepOffline)
      track(key, { endpointName, data: entryOf(key)?.data });
  });

  onAction(queryThat(isRejected), ({ payload, meta: { arg } }) => {
    const isGone = [403, 404].includes(toApiError(payload).status);
    if (isGone && saved.has(arg.queryCacheKey)) forget(arg.queryCacheKey);
  });

  // Live events and the replies to writes change an entry without a request.
  onChange(
    (state) => state.api.queries,
    (queries) => {
      for (const [key, before] of latestReplies) {
        const data = queries[key]?.data;
        if (data !== undefined && data !== before.data)
          track(key, { ...before, data });
      }
    },
  );
}
