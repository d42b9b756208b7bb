import { useCallback } from 'react';

import { grantsPro } from '@/services/billing';
import { useStore } from '@/store';

/** The one gate: whether a topic, section or tool of this tier may be opened. */
export function useCanOpen(): (tier: 'free' | 'pro') => boolean {
  const hasPro = useStore((state) => grantsPro(state.entitlement.state));
  return useCallback((tier) => tier === 'free' || hasPro, [hasPro]);
}
