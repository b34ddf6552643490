// Loaded before Expo's preset, which replaces these with versions that need a phone.
export const node = {
  fetch: globalThis.fetch,
  FormData: globalThis.FormData,
};
