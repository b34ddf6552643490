import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { colors } from '../theme';

export type IconName = keyof typeof Feather.glyphMap;

type Props = { name: IconName; size?: number; color?: string };

/** Decoration only: the control around it carries the label. */
export function Icon({
  name,
  size = 20,
  color = colors.textMuted,
}: Props): ReactElement {
  return <Feather name={name} size={size} color={color} aria-hidden />;
}
