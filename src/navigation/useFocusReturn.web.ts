import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** A browser forgets the focus of a hidden screen, which would send the Tab key back to its top. */
export function useFocusReturn(): void {
  const navigation = useNavigation();
  const lastFocused = useRef<HTMLElement>(null);
  useFocusEffect(
    useCallback(() => {
      lastFocused.current?.focus({ preventScroll: true });
      const remember = ({ target }: FocusEvent) => {
        // The next screen may focus a field of its own before this listener is removed.
        if (navigation.isFocused()) lastFocused.current = target as HTMLElement;
      };
      document.addEventListener('focusin', remember);
      return () => document.removeEventListener('focusin', remember);
    }, [navigation])
  );
}
