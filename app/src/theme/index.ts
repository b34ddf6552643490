import { colors } from './colors';
import { sizes } from './metrics';

export { colors, inks, stepTones, tones, type Tone } from './colors';
export { opacities, radii, sizes, spacing } from './metrics';
export { fontFamily, typography } from './typography';

/** Centres content and keeps it readable in a wide window. */
export const readableColumn = {
  width: '100%',
  maxWidth: sizes.readable,
  alignSelf: 'center',
} as const;

/** For what floats above the page. */
export const shadow = { boxShadow: `0 3px 12px ${colors.shadow}` } as const;
