import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useLoaded, type Loading } from './useLoaded';

/** Reads again on coming back to the screen, so a list shows what was saved meanwhile. */
export function useLoadedOnFocus<Value>(load: () => Promise<Value>): Loading<Value> {
  const loading = useLoaded(load);
  const { reload } = loading;
  const hasBeenAway = useRef(!useNavigation().isFocused());
  useFocusEffect(
    useCallback(() => {
      if (hasBeenAway.current) reload();
      hasBeenAway.current = true;
    }, [reload])
  );
  return loading;
}
