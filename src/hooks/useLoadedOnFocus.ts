import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLoaded, type Loading } from './useLoaded';

/** Reads again on coming back to the screen, so a list shows what was saved meanwhile. */
export function useLoadedOnFocus<Value>(load: () => Promise<Value>): Loading<Value> {
  const navigation = useNavigation();
  const loading = useLoaded(load);
  useEffect(() => navigation.addListener('focus', loading.reload), [navigation, loading.reload]);
  return loading;
}
