import { useEffect } from 'react';
import { AppState } from 'react-native';

import { billing } from '@/services/billing';
import { useStore } from '@/store';

/** Asks the store at launch, on return to the foreground and after its events. Mount it once. */
export function useEntitlementChecks(): void {
  const check = useStore((state) => state.checkEntitlement);

  useEffect(() => {
    const stopListening = billing.onChange(check);
    const appState = AppState.addEventListener('change', (status) => {
      if (status === 'active') void check();
    });
    void check();
    return () => {
      stopListening();
      appState.remove();
    };
  }, [check]);
}
