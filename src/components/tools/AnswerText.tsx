import type { ComponentProps } from 'react';

import { ThemedText, useColumnWidth } from '@/components/shared';
import { widthOfText } from '@/services/text/letterWidths';
import { useCurrentTheme } from '@/theme';

const SMALLEST_SIZE = 12;

type Props = ComponentProps<typeof ThemedText> & { children: string };

/** A line with a number in it shrinks to fit, since a number broken in two reads as two numbers. */
export function AnswerText({ style, ...props }: Props) {
  const { fontFamily, fontSize } = useCurrentTheme().text[props.variant ?? 'body'];
  const fittingSize = Math.floor(useColumnWidth() / widthOfText(props.children, fontFamily, 1));
  const shrinks = fittingSize < fontSize && /\d/.test(props.children);
  const fit = shrinks && { fontSize: Math.max(SMALLEST_SIZE, fittingSize) };
  return <ThemedText selectable {...props} style={[style, fit]} />;
}
