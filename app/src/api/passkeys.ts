import type {
  NewPasskeyBody,
  Page,
  Passkey,
  PasskeyAnswerBody,
  Session,
} from '@frontline/core';
import type {
  CreationOptions,
  RequestOptions,
} from '../helpers/device/passkeys.types';
import { startSession } from './auth';
import { baseApi } from './baseApi';

export const {
  useGetPasskeysQuery,
  useBeginEnrolmentMutation,
  useAddPasskeyMutation,
  useRemovePasskeyMutation,
  useBeginPasskeySignInMutation,
  useVerifyPasskeyMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPasskeys: build.query<Passkey[], void>({
      query: () => '/me/passkeys',
      transformResponse: (page: Page<Passkey>) => page.items,
      providesTags: ['Passkeys'],
    }),
    beginEnrolment: build.mutation<CreationOptions, void>({
      query: () => ({ method: 'POST', url: '/me/passkeys/options', data: {} }),
    }),
    addPasskey: build.mutation<Passkey, NewPasskeyBody>({
      query: (data) => ({ method: 'POST', url: '/me/passkeys', data }),
      invalidatesTags: ['Passkeys'],
    }),
    removePasskey: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', url: `/me/passkeys/${id}` }),
      invalidatesTags: ['Passkeys'],
    }),
    beginPasskeySignIn: build.mutation<RequestOptions, void>({
      query: () => ({ method: 'POST', url: '/auth/passkey/options', data: {} }),
    }),
    verifyPasskey: build.mutation<Session, PasskeyAnswerBody>({
      query: (data) => ({ method: 'POST', url: '/auth/passkey/verify', data }),
      onQueryStarted: startSession,
    }),
  }),
});
