import { startTransition, useEffect, useState } from 'react';

/** Counts from `first` to `total`, a few a frame, so a long page paints its top straight away. */
export function useGrowingCount(first: number, total: number): number {
  const [count, setCount] = useState(first);
  useEffect(() => {
    if (count >= total) return;
    const frame = requestAnimationFrame(() => startTransition(() => setCount(count + first)));
    return () => cancelAnimationFrame(frame);
  }, [count, first, total]);
  return count;
}
