import type { Me, ProfileChangeBody } from '@frontline/core';
import { baseApi } from './baseApi';

export const { useChangeProfileMutation, useRemoveAvatarMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      changeProfile: build.mutation<Me, ProfileChangeBody>({
        query: (data) => ({ method: 'PATCH', url: '/me', data }),
        invalidatesTags: ['Me', 'People', 'Feed'],
      }),
      removeAvatar: build.mutation<unknown, void>({
        query: () => ({ method: 'DELETE', url: '/me/avatar' }),
        invalidatesTags: ['Me', 'People', 'Feed'],
      }),
    }),
  });
