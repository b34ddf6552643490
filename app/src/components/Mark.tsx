import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme';

type Props = { size: number };

/** A light bulb whose filament climbs. For indigo grounds; `assets/mark.svg` is the same drawing. */
export function Mark({ size }: Props): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path
        fill={colors.onDark}
        d="M24 3a16 16 0 0 0-9.6 28.8c1.1.9 1.6 1.9 1.6 3.2a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2c0-1.3.5-2.3 1.6-3.2A16 16 0 0 0 24 3ZM20 40h8a2.5 2.5 0 0 1 0 5h-8a2.5 2.5 0 0 1 0-5Z"
      />
      <Path
        fill="none"
        stroke={colors.accent}
        strokeWidth={3.6}
        strokeLinecap="round"
        strokeLinejoin="round"
        d="m17 19 7-7 7 7M17 27l7-7 7 7"
      />
    </Svg>
  );
}
