import { baseApi, type ApiThunk, type TagType } from './baseApi';

const texts = new WeakMap<object, string>();

function names(data: unknown, ids: string[]): boolean {
  if (typeof data !== 'object' || data === null) return false;
  const text = texts.get(data) ?? JSON.stringify(data);
  texts.set(data, text);
  return ids.some((id) => text.includes(id));
}

/**
 * Fetches again those queries with this tag whose data has one of these ids anywhere in it. A query
 * that is tagged with the id itself is left to that tag, or each change would fetch it twice.
 */
export function refreshNaming(type: TagType, ids: string[]): ApiThunk<void> {
  const { util } = baseApi;
  return async (dispatch, getState) => {
    // A reply that is on its way may be the first to name one, and be older than the change.
    await Promise.all(dispatch(util.getRunningQueriesThunk()));
    const { queries, provided } = getState().api;
    const tags = Object.entries(provided.keys)
      .filter(([, ofQuery]) => ofQuery.some((tag) => tag.type === type))
      .filter(([key, ofQuery]) => {
        const others = ids.filter((id) =>
          ofQuery.every((tag) => tag.id !== id),
        );
        return names(queries[key]?.data, others);
      })
      .flatMap(([, ofQuery]) => ofQuery.filter((tag) => tag.type === type));
    if (tags.length > 0) dispatch(util.invalidateTags(tags));
  };
}
