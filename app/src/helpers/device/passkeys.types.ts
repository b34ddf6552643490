import type { NewPasskeyBody, PasskeyAnswerBody } from '@frontline/core';
import type { create, get } from 'react-native-passkeys';

export type CreationOptions = Omit<Parameters<typeof create>[0], 'extensions'>;
export type RequestOptions = Omit<Parameters<typeof get>[0], 'extensions'>;

/** `create` and `get` give null when the person closes the system's prompt. */
export type PasskeyDevice = {
  isAvailable: (server: string) => boolean;
  create: (options: CreationOptions) => Promise<NewPasskeyBody | null>;
  get: (options: RequestOptions) => Promise<PasskeyAnswerBody | null>;
};
