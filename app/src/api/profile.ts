import type { Me, ProfileChangeBody } from '@frontline/core';
import { baseApi, type ApiThunk } from './baseApi';
import { sendFile, type FileTransfer } from './sendFile';

export function uploadAvatar(file: FileTransfer['file']): ApiThunk<void> {
  return async (dispatch) => {
    await dispatch(sendFile({ method: 'PUT', url: '/me/avatar', file }));
    dispatch(baseApi.util.invalidateTags(['Me']));
  };
}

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
