import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { CONTENT_VERSION } from '@/services/content';
import { useStore } from '@/store';
import type { TopicListing } from '@/types/topic';

export interface ReportSubject {
  topic?: TopicListing;
  item?: string;
  formula?: string | null;
}

/** Opens the feedback form with the place of the mistake attached. */
export function useReportMistake(): (subject: ReportSubject) => void {
  const navigation = useNavigation();
  const startReport = useStore((state) => state.startReport);
  return useCallback(
    ({ topic, item, formula }) => {
      startReport({
        topicId: topic?.id,
        topicTitle: topic?.title,
        item,
        formula: formula ?? undefined,
        contentVersion: CONTENT_VERSION,
      });
      navigation.navigate('Feedback');
    },
    [navigation, startReport]
  );
}
