/** Grows a textarea with its text, and leaves the focus ring to the box around it. */
export const plainInput: object = {
  fieldSizing: 'content',
  outlineStyle: 'none',
};
