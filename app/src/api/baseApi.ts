import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { toApiError, type ApiError } from '../helpers/apiError';
import type { DeviceState } from '../reducers';
import { request } from './client';

/** With `keepOffline`, the reply is kept on the device and shown at once the next time. */
export type EndpointOptions = { keepOffline?: boolean };

const baseQuery: BaseQueryFn<
  string | AxiosRequestConfig,
  unknown,
  ApiError,
  EndpointOptions,
  EndpointOptions
> = async (target, { dispatch, signal }, options) => {
  const config = typeof target === 'string' ? { url: target } : target;
  try {
    const data = await dispatch(request({ ...config, signal }));
    return { data, meta: options };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** `Idea`, `Comments`, `Tasks`, `Timeline` and `Readings` take the idea's id. */
export const tagTypes = [
  'Me',
  'Feed',
  'Search',
  'Similar',
  'Idea',
  'Comments',
  'Tasks',
  'Timeline',
  'Readings',
  'Board',
  'WallLinks',
  'Reports',
  'YourTurn',
  'Inbox',
  'Points',
  'PointRules',
  'Rewards',
  'Redemptions',
  'Dashboard',
  'People',
  'Teams',
  'Passkeys',
  'Audit',
] as const;
export type TagType = (typeof tagTypes)[number];

/** Holds only what the server said. Each feature adds its endpoints in a file of its own. */
export const baseApi = createApi({
  baseQuery,
  tagTypes,
  // The default holds every refresh back until the slowest request has ended.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

export type ApiState = DeviceState & {
  api: ReturnType<typeof baseApi.reducer>;
};

export type ApiThunk<Reply> = ThunkAction<
  Promise<Reply>,
  ApiState,
  unknown,
  UnknownAction
>;
