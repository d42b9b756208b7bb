import type { StateCreator } from 'zustand';

import { billing, entitlementOf, isCheckOverdue } from '@/services/billing';
import { storedValue } from '@/services/storage';
import { cachedEntitlementSchema, type CachedEntitlement, type Entitlement } from '@/types/billing';

export interface EntitlementSlice {
  entitlement: CachedEntitlement;
  /** The store could not be reached, and Pro rests on a check that is no longer trusted. */
  mustGoOnline: boolean;
  /** Reads the cache only, so start-up never waits for the store. */
  loadEntitlement(): Promise<void>;
  /** Resolves to null, and leaves the entitlement alone, when the store cannot be reached. */
  checkEntitlement(): Promise<Entitlement | null>;
  restoreEntitlement(): Promise<Entitlement | null>;
}

const NEVER_CHECKED = { ...entitlementOf('none'), checkedAt: new Date(0).toISOString() };
const cache = storedValue('entitlement', cachedEntitlementSchema, NEVER_CHECKED);

export const createEntitlementSlice: StateCreator<EntitlementSlice> = (set, get) => {
  let lastAsked = 0;
  let lastAnswered = 0;

  async function ask(question: () => Promise<Entitlement>) {
    const turn = ++lastAsked;
    const answer = await question().catch(() => null);
    if (!answer) {
      set({ mustGoOnline: isCheckOverdue(get().entitlement, Date.now()) });
    } else if (turn > lastAnswered) {
      // A slow answer from before a purchase must not undo it.
      lastAnswered = turn;
      const entitlement = { ...answer, checkedAt: new Date().toISOString() };
      set({ entitlement, mustGoOnline: false });
      // A full disk must not fail a purchase. The next check writes again.
      await cache.save(entitlement).catch(() => undefined);
    }
    return answer;
  }

  return {
    entitlement: NEVER_CHECKED,
    mustGoOnline: false,
    loadEntitlement: async () => set({ entitlement: await cache.load() }),
    checkEntitlement: () => ask(billing.getEntitlement),
    restoreEntitlement: () => ask(billing.restore),
  };
};
