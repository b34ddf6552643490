export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { panel: 8, card: 10, sheet: 20, round: 999 } as const;

export const sizes = {
  /** How far the second half of a double tap may land from the first. */
  tapDrift: 32,

  /** The smallest side of anything that is pressed. */
  touch: 48,
  floating: 56,
  header: 60,
  /** Kept clear of the keyboard below a focused field, for its message and its button. */
  belowField: 120,
  /** The widest that content grows. */
  readable: 720,
  /** The window width from which the tabs become a side rail. */
  wide: 960,
  /** The window width from which a list stays beside the item that it opens, and the list's own width. */
  split: 1200,
  listPane: 400,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;
