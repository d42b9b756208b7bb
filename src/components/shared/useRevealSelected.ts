import { useEffect, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** Leaves the option before the selected one partly in view, which shows that the row scrolls. */
const LEAD_IN = 110;

/** Keeps the selected option of a sideways row in view. */
export function useRevealSelected<Value>(selected: Value) {
  const scrollerRef = useRef<ScrollView>(null);
  const starts = useRef(new Map<Value, number>());
  const reveal = (start: number | undefined, animated: boolean) => {
    if (start === undefined) return;
    scrollerRef.current?.scrollTo({ x: Math.max(0, start - LEAD_IN), animated });
  };
  useEffect(() => reveal(starts.current.get(selected), true), [selected]);
  const trackOption = (value: Value) => (event: LayoutChangeEvent) => {
    starts.current.set(value, event.nativeEvent.layout.x);
    if (value === selected) reveal(event.nativeEvent.layout.x, false);
  };
  return { scrollerRef, trackOption };
}
