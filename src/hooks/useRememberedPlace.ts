import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

import { useStore } from '@/store';
import type { TopicSection } from '@/types/routes';

const SETTLE_TIME = 200;

/**
 * Records the visit, and returns the student to where they were in this section. The place is a
 * share of the height, so that it survives a change of text size.
 */
export function useRememberedPlace(topicId: string, section: TopicSection) {
  const ref = useRef<ScrollView>(null);
  const [start] = useState(
    () =>
      useStore.getState().visits.find((visit) => visit.topicId === topicId)?.places[section] ?? 0
  );
  const restored = useRef(start === 0);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => useStore.getState().recordVisit(topicId, section), [topicId, section]);

  const onContentSizeChange = (_width: number, height: number) => {
    if (restored.current || height === 0) return;
    restored.current = true;
    ref.current?.scrollTo({ y: start * height, animated: false });
  };
  const onScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { height } = nativeEvent.contentSize;
    if (height === 0) return;
    const place = Math.max(0, nativeEvent.contentOffset.y / height);
    clearTimeout(settling.current);
    settling.current = setTimeout(
      () => useStore.getState().recordPlace(topicId, section, place),
      SETTLE_TIME
    );
  };
  return {
    resumes: start > 0,
    scrollProps: { ref, onContentSizeChange, onScroll, scrollEventThrottle: 100 },
  };
}
