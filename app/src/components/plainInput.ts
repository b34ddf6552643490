/** Phones grow a multiline input by themselves and draw no focus ring. */
export const plainInput: object = {};
