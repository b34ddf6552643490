import { create } from 'qrcode';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

/** The clear border that scanners need, in modules. */
const MARGIN = 4;

type Props = { url: string; label: string; size: number };

export function QrCode({ url, label, size }: Props): ReactElement {
  const { side, squares } = useMemo(() => {
    // The least correction gives the largest modules, and a screen gets no smudges.
    const { size: across, data } = create(url, {
      errorCorrectionLevel: 'L',
    }).modules;
    const square = (index: number) =>
      `M${(index % across) + MARGIN} ${Math.floor(index / across) + MARGIN}h1v1h-1z`;
    return {
      side: across + 2 * MARGIN,
      squares: Array.from(data, (dark, index) => (dark ? square(index) : '')),
    };
  }, [url]);
  return (
    <View role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} rx={2} fill={colors.page} />
        <Path d={squares.join('')} fill={colors.black} />
      </Svg>
    </View>
  );
}
