import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { findListing } from '@/services/content';
import { useStore } from '@/store';

import { useCanOpen } from './useCanOpen';

/** Opens a topic at the section last read, or the Paywall if the topic is locked. */
export function useOpenTopic(): (id: string) => void {
  const navigation = useNavigation();
  const canOpen = useCanOpen();
  return useCallback(
    (id) => {
      // A second tap, during the transition, would otherwise open the topic twice.
      if (!navigation.isFocused()) return;
      if (!canOpen(findListing(id)?.tier ?? 'free')) return navigation.navigate('Paywall');
      const last = useStore.getState().visits.find((visit) => visit.topicId === id)?.section;
      const section = last === 'explanation' ? undefined : last;
      navigation.dispatch(StackActions.push('Topic', { id, section }));
    },
    [navigation, canOpen]
  );
}
