import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors } from '../../theme';
import { wallType } from '../../theme/wall';

type Props = TextProps & { size?: keyof typeof wallType; color?: string };

export function WallText({
  size = 'body',
  color = colors.text,
  style,
  ...rest
}: Props): ReactElement {
  return <Text style={[wallType[size], { color }, style]} {...rest} />;
}
