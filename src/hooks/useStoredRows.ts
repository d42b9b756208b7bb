import { useCallback, useState } from 'react';

import { useLoadedOnFocus } from './useLoadedOnFocus';

/** Short lists keep Pro and Contact us within reach, however much has been saved. */
const FIRST_ROWS = 5;
const MORE_ROWS = 25;

export function useRowLimit() {
  const [limit, setLimit] = useState(FIRST_ROWS);
  return { limit, showMore: () => setLimit(limit + MORE_ROWS) };
}

/** Reads one row more than is shown, which tells the list whether to offer more. */
export function useStoredRows<Item>(list: (limit: number) => Promise<Item[]>) {
  const rowLimit = useRowLimit();
  const load = useCallback(() => list(rowLimit.limit + 1), [list, rowLimit.limit]);
  const loading = useLoadedOnFocus(load);
  return { rowLimit, loading, isSettled: loading.failed || loading.value !== undefined };
}

export type StoredRows<Item> = ReturnType<typeof useStoredRows<Item>>;
