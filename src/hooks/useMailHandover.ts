import { useEffect, useRef, useState } from 'react';

import { handOverMail } from '@/services/feedback';
import type { HandoverStatus, Mail } from '@/types/feedback';

/** The form holds still for this long, so the second half of a double tap hits nothing new. */
const DOUBLE_TAP_MS = 500;
/** A composer may never answer. After this long, Send works again. */
const PATIENCE_MS = 3000;

/** Hands one mail at a time to the device, and tracks what is known about it. */
export function useMailHandover() {
  const [status, setStatus] = useState<HandoverStatus>('editing');
  const attempt = useRef<AbortController>(null);
  const locked = useRef(false);

  useEffect(() => () => attempt.current?.abort(), []);

  /** `onSent` runs on a known send, even one that is reported after the screen has closed. */
  async function send(mail: Mail, onSent: () => void) {
    if (locked.current) return;
    locked.current = true;
    attempt.current?.abort();
    attempt.current = new AbortController();
    const { signal } = attempt.current;
    const unlock = (next: HandoverStatus) => {
      if (signal.aborted) return;
      locked.current = false;
      setStatus(next);
    };

    setStatus('opening');
    const patience = setTimeout(() => unlock('unanswered'), PATIENCE_MS);
    signal.addEventListener('abort', () => clearTimeout(patience));
    const [outcome] = await Promise.all([
      handOverMail(mail, signal),
      new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS)),
    ]);
    clearTimeout(patience);
    if (outcome === 'sent') onSent();
    unlock(outcome);
  }

  /** Stops waiting: a late answer neither changes the screen nor opens anything. */
  function moveTo(next: HandoverStatus) {
    attempt.current?.abort();
    locked.current = false;
    setStatus(next);
  }

  return { status, send, moveTo };
}
