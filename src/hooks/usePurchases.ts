import { useRef, useState } from 'react';

import { billing, BILLING_NOTICES, type BillingNotice } from '@/services/billing';
import { useStore } from '@/store';

/** Buying and restoring, one at a time, with a notice of how the last one ended. */
export function usePurchases(onUnlocked?: () => void) {
  const checkEntitlement = useStore((state) => state.checkEntitlement);
  const restoreEntitlement = useStore((state) => state.restoreEntitlement);
  const currentState = useStore((state) => state.entitlement.state);
  const [isBusy, setBusy] = useState(false);
  const [last, setLast] = useState<{ notice: BillingNotice | null; state: string }>();
  // A second tap can arrive before the render that disables the button.
  const running = useRef(false);

  async function run(task: () => Promise<BillingNotice | null>) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setLast(undefined);
    const notice = await task();
    setLast({ notice, state: useStore.getState().entitlement.state });
    setBusy(false);
    running.current = false;
  }

  const buy = (planId: string) =>
    run(async () => {
      const outcome = await billing.purchase(planId).catch(() => 'unreachable' as const);
      if (outcome === 'cancelled') return null;
      if (outcome !== 'purchased') return BILLING_NOTICES[outcome];
      if (!(await checkEntitlement())?.isPro) return BILLING_NOTICES.unconfirmed;
      onUnlocked?.();
      return null;
    });

  const restore = () =>
    run(async () => {
      const entitlement = await restoreEntitlement();
      if (!entitlement) return BILLING_NOTICES.unreachable;
      if (!entitlement.isPro) return BILLING_NOTICES.nothingToRestore;
      onUnlocked?.();
      return BILLING_NOTICES.restored;
    });

  // A notice lapses when the entitlement moves on, as "Awaiting approval" does on approval.
  return { buy, restore, isBusy, notice: last?.state === currentState ? last.notice : null };
}
