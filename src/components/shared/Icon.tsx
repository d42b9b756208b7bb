import type { LucideIcon } from 'lucide-react-native';

import { SIZE, useCurrentTheme } from '@/theme';

import type { TextTone } from './ThemedText';

export type IconShape = LucideIcon;

interface Props {
  shape: IconShape;
  tone?: TextTone | 'star';
  size?: number;
  filled?: boolean;
}

/** Decoration only: whatever holds an icon carries the name. */
export function Icon({ shape: Shape, tone = 'accent', size = SIZE.icon, filled }: Props) {
  const color = useCurrentTheme().colors[tone];
  return (
    <Shape aria-hidden color={color} fill={filled ? color : 'none'} size={size} style={RIGID} />
  );
}

const RIGID = { flexShrink: 0 };
