import { createContext, useContext, type ReactNode } from 'react';

import { SIZE } from '@/theme';

/** The width open to content. It is worked out, not measured, so formulas break on first paint. */
export const ColumnWidth = createContext<number>(SIZE.column);

export function useColumnWidth(): number {
  return useContext(ColumnWidth);
}

/** Tells its children how much of the column their container's padding and neighbours take. */
export function Narrower({ by, children }: { by: number; children: ReactNode }) {
  return <ColumnWidth value={useColumnWidth() - by}>{children}</ColumnWidth>;
}
