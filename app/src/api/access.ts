import type {
  CardCheck,
  CardCheckBody,
  CardHolders,
  CardHoldersQuery,
  CardSignInBody,
  CurrentPinBody,
  DeviceCheck,
  NewCardsBody,
  NewSharedDevice,
  NewSharedDeviceBody,
  OwnAccess,
  Page,
  PinChangeBody,
  PinSignInBody,
  Session,
  SharedDevice,
  SignInCard,
  SignInCode,
} from '@frontline/core';
import { startSession } from './auth';
import { baseApi } from './baseApi';

const post = (url: string) => (data: object) => ({ method: 'POST', url, data });

export const {
  useCheckCardMutation,
  useCardSignInMutation,
  usePinSignInMutation,
  useCheckDeviceMutation,
  useGetOwnAccessQuery,
  useChangePinMutation,
  useMakePhoneLinkMutation,
  useSignOutEverywhereMutation,
  useSignOutPersonMutation,
  useGetCardHoldersQuery,
  useMakeCardsMutation,
  useGetSharedDevicesQuery,
  useEnrolDeviceMutation,
  useRevokeDeviceMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    checkCard: build.mutation<CardCheck, CardCheckBody>({
      query: post('/auth/card/check'),
    }),
    cardSignIn: build.mutation<Session, CardSignInBody>({
      query: post('/auth/card'),
      onQueryStarted: startSession,
    }),
    pinSignIn: build.mutation<Session, PinSignInBody>({
      query: post('/auth/pin'),
      onQueryStarted: startSession,
    }),
    checkDevice: build.mutation<DeviceCheck, { deviceToken: string }>({
      query: post('/auth/device'),
    }),
    getOwnAccess: build.query<OwnAccess, void>({
      query: () => '/me/access',
      providesTags: ['Me'],
    }),
    changePin: build.mutation<unknown, PinChangeBody>({
      query: (data) => ({ method: 'PUT', url: '/me/pin', data }),
      invalidatesTags: ['Me'],
    }),
    makePhoneLink: build.mutation<SignInCode, CurrentPinBody>({
      query: post('/me/phone-link'),
    }),
    signOutEverywhere: build.mutation<unknown, void>({
      query: () => post('/auth/signout-everywhere')({}),
    }),
    signOutPerson: build.mutation<unknown, string>({
      query: (id) => post(`/admin/people/${id}/signout-everywhere`)({}),
    }),
    getCardHolders: build.query<CardHolders, CardHoldersQuery>({
      query: (params) => ({ url: '/admin/sign-in-cards', params }),
      providesTags: ['People'],
    }),
    makeCards: build.mutation<SignInCard[], NewCardsBody>({
      query: post('/admin/sign-in-cards'),
      transformResponse: ({ items }: { items: SignInCard[] }) => items,
      invalidatesTags: ['People'],
    }),
    getSharedDevices: build.query<SharedDevice[], void>({
      query: () => '/admin/shared-devices',
      transformResponse: ({ items }: Page<SharedDevice>) => items,
      // Each enrolment and revocation is an entry of the admin log.
      providesTags: ['Audit'],
    }),
    enrolDevice: build.mutation<NewSharedDevice, NewSharedDeviceBody>({
      query: post('/admin/shared-devices'),
    }),
    revokeDevice: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', url: `/admin/shared-devices/${id}` }),
      invalidatesTags: ['Audit'],
    }),
  }),
});
