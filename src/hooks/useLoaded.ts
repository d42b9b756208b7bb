import { useCallback, useEffect, useState } from 'react';

export interface Loading<Value> {
  value: Value | undefined;
  failed: boolean;
  /** Reads again, and keeps the present value on screen meanwhile. */
  reload: () => void;
}

/** Reads `load(key)`, and again whenever the key changes. `load` must keep its identity. */
export function useLoaded<Value>(load: (key: string) => Promise<Value>, key = ''): Loading<Value> {
  const [outcome, setOutcome] = useState<{ key: string; value?: Value; failed?: boolean }>();
  const [round, setRound] = useState(0);
  useEffect(() => {
    let wanted = true;
    load(key).then(
      (value) => wanted && setOutcome({ key, value }),
      () => wanted && setOutcome({ key, failed: true })
    );
    return () => {
      wanted = false;
    };
  }, [load, key, round]);
  const reload = useCallback(() => setRound((count) => count + 1), []);
  const current = outcome?.key === key ? outcome : undefined;
  return { value: current?.value, failed: current?.failed ?? false, reload };
}
