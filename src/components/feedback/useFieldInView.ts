import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, TextInput } from 'react-native';

import { SPACE, useCurrentTheme } from '@/theme';

const FIELD_HEIGHT = { min: 56, max: 200 };
/** The label, the error and the counter, plus the gaps between them. */
const LINES_AROUND_FIELD = 4;

/**
 * Shrinks a field to the room that the keyboard leaves, and keeps it in view while it has focus.
 * It takes the focus each time `refusals` goes up.
 */
export function useFieldInView(refusals: number) {
  const { lineHeight } = useCurrentTheme().text.small;
  const scrollerRef = useRef<ScrollView>(null);
  const inputRef = useRef<TextInput>(null);
  const [room, setRoom] = useState(Infinity);
  const [above, setAbove] = useState(0);
  const [focused, setFocused] = useState(false);

  const around = LINES_AROUND_FIELD * lineHeight;
  const height = Math.max(FIELD_HEIGHT.min, Math.min(FIELD_HEIGHT.max, room - around));
  const top = above + SPACE.md;
  const offset = Math.max(0, Math.min(top, top + height + around - room));
  useEffect(() => {
    if (refusals > 0) inputRef.current?.focus();
  }, [refusals]);
  useEffect(() => {
    if (focused) scrollerRef.current?.scrollTo({ y: offset, animated: false });
  }, [focused, offset, refusals]);

  return {
    height,
    scrollerProps: {
      ref: scrollerRef,
      onLayout: (event: LayoutChangeEvent) => setRoom(event.nativeEvent.layout.height),
    },
    /** For the one view that holds everything above the field. */
    onLayoutAbove: (event: LayoutChangeEvent) => setAbove(event.nativeEvent.layout.height),
    inputProps: { ref: inputRef, onFocus: () => setFocused(true), onBlur: () => setFocused(false) },
  };
}
