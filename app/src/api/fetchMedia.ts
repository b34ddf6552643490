import type { Media } from '@frontline/core';
import { t } from 'i18next';
import type { ApiError } from '../helpers/apiError';
import type { ApiThunk } from './baseApi';
import { latest } from './latest';

type MediaKey = Pick<Media, 'id' | 'ideaId'>;

/** Asks the server, not the cache. */
export function fetchMedia({ id, ideaId }: MediaKey): ApiThunk<Media> {
  return async (dispatch) => {
    const idea = await dispatch(latest.idea(ideaId));
    const item = idea.media.find((media) => media.id === id);
    if (item) return item;
    throw {
      status: 404,
      code: 'not_found',
      message: t('conflict.gone'),
      unmet: [],
    } satisfies ApiError;
  };
}
