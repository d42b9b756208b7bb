import { Text, type TextProps } from 'react-native';

import { widthOfText } from '@/services/text/letterWidths';
import { measureText, useCurrentTheme, type TextVariant } from '@/theme';

export type TextTone = 'text' | 'secondary' | 'muted' | 'accent' | 'onFill' | 'right' | 'wrong';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  centred?: boolean;
  /** Makes the text a heading of this level. */
  level?: 1 | 2 | 3;
  /** Limits growth where space is fixed, as in a bar or on a key. */
  maxScale?: number;
}

/** The largest text scale at which the longest word fits the room, and so is not split. */
export function scaleThatFits(text: string, variant: TextVariant, room: number): number {
  const { fontFamily, fontSize } = measureText(variant, 1);
  const widths = text.split(/[ -]/).map((word) => widthOfText(word, fontFamily, fontSize));
  return Math.max(1, room / Math.max(...widths));
}

/** All text. The theme has already applied the device's font scale, so React Native must not. */
export function ThemedText(props: Props) {
  const { variant = 'body', tone = 'text', centred, level, maxScale, style, ...rest } = props;
  const { colors, text, textScale } = useCurrentTheme();
  const metrics = maxScale && textScale > maxScale ? measureText(variant, maxScale) : text[variant];
  return (
    <Text
      allowFontScaling={false}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[metrics, { color: colors[tone] }, centred && { textAlign: 'center' }, style]}
    />
  );
}
