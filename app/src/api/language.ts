import type { Language, Me } from '@frontline/core';
import { baseApi } from './baseApi';

type LanguageChange = {
  locale: Language;
  expected?: { locale: Language | null };
};

export const languageApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    setLanguage: build.mutation<Me, LanguageChange>({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
      invalidatesTags: ['Me'],
    }),
  }),
});

export const { useSetLanguageMutation } = languageApi;
