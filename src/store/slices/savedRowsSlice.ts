import type { StateCreator } from 'zustand';

import { listAttempts } from '@/services/database/attempts';
import { listNotePreviews } from '@/services/database/notes';
import type { AttemptPreview, NotePreview } from '@/types/saved';

export type SavedList = 'favourites' | 'notes' | 'attempts';

/** Short lists keep Pro and Contact us within reach, however much has been saved. */
const FIRST_ROWS = 5;
const MORE_ROWS = 25;

export interface SavedRowsSlice {
  /** How many rows of each list the Me tab shows. */
  rowLimits: Record<SavedList, number>;
  /** As last read, with one row more than is shown if there is one. */
  savedRows: { notes: NotePreview[]; attempts: AttemptPreview[] } | undefined;
  savedRowsFailed: boolean;
  readSavedRows(): Promise<void>;
  showMoreRows(list: SavedList): void;
}

export const createSavedRowsSlice: StateCreator<SavedRowsSlice> = (set, get) => ({
  rowLimits: { favourites: FIRST_ROWS, notes: FIRST_ROWS, attempts: FIRST_ROWS },
  savedRows: undefined,
  savedRowsFailed: false,
  async readSavedRows() {
    const { rowLimits } = get();
    await Promise.all([
      listNotePreviews(rowLimits.notes + 1),
      listAttempts(rowLimits.attempts + 1),
    ]).then(
      ([notes, attempts]) => set({ savedRows: { notes, attempts }, savedRowsFailed: false }),
      () => set({ savedRows: undefined, savedRowsFailed: true })
    );
  },
  showMoreRows(list) {
    set(({ rowLimits }) => ({ rowLimits: { ...rowLimits, [list]: rowLimits[list] + MORE_ROWS } }));
    void get().readSavedRows();
  },
});
