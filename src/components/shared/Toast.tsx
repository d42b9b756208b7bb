import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/theme';

import { Notice } from './Notice';

const BASE_DURATION = 1500;
const DURATION_PER_CHARACTER = 60;
const ABOVE_TAB_BAR = 72;

/** A passing message, shown for long enough to read it. */
export function Toast({ toast, onDone }: { toast: { message: string }; onDone: () => void }) {
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    const timer = setTimeout(onDone, BASE_DURATION + toast.message.length * DURATION_PER_CHARACTER);
    return () => clearTimeout(timer);
  }, [toast, onDone]);
  return (
    <View style={[styles.toast, { bottom: bottom + ABOVE_TAB_BAR }]}>
      <Notice message={toast.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: SPACE.md,
    pointerEvents: 'none',
  },
});
