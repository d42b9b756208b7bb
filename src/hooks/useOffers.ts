import { useCallback, useEffect, useState } from 'react';

import { billing } from '@/services/billing';
import type { Offers } from '@/types/billing';

/** The store's plans, read again whenever the store reports a change. */
export function useOffers() {
  const [reply, setReply] = useState<Offers | 'loading' | 'unreachable'>('loading');

  const load = useCallback(
    () => billing.getOffers().then(setReply, () => setReply('unreachable')),
    []
  );

  useEffect(() => {
    void load();
    return billing.onChange(load);
  }, [load]);

  return {
    offers: typeof reply === 'object' ? reply : null,
    isLoading: reply === 'loading',
    isUnreachable: reply === 'unreachable',
    retry() {
      setReply('loading');
      void load();
    },
  };
}
