import type { StateCreator } from 'zustand';

import { BLANK_DRAFT, emptied, hasWords, isAbout, withReport } from '@/services/feedback';
import { storedValue } from '@/services/storage';
import {
  feedbackDraftSchema,
  type FeedbackDraft,
  type ReportChoice,
  type ReportContext,
} from '@/types/feedback';

const stored = storedValue('feedbackDraft', feedbackDraftSchema, BLANK_DRAFT);

export interface FeedbackSlice {
  draft: FeedbackDraft;
  /** The last write was refused, so the draft lives in memory alone. */
  draftUnsaved: boolean;
  /** A report that waits for the student to say what becomes of their unsent draft. */
  pendingReport: ReportContext | null;
  loadFeedbackDraft(): Promise<void>;
  editDraft(change: Partial<FeedbackDraft>): void;
  /** Empties the draft, unless it has changed since `seen`: a late "sent" spares newer words. */
  clearDraft(seen: FeedbackDraft): void;
  /** Call this, then navigate to Feedback. It never changes a draft that has words in it. */
  startReport(context: ReportContext): void;
  settleReport(choice: ReportChoice): void;
  /** Forgets a report that was never written, so that it cannot turn up in a later message. */
  leaveFeedback(): void;
}

export const createFeedbackSlice: StateCreator<FeedbackSlice> = (set, get) => {
  // Every change is written at once: a killed app gives no chance to flush a delayed write.
  function keep(draft: FeedbackDraft) {
    set({ draft });
    const record = (draftUnsaved: boolean) => {
      if (get().draft === draft && get().draftUnsaved !== draftUnsaved) set({ draftUnsaved });
    };
    stored.save(draft).then(
      () => record(false),
      () => record(true)
    );
  }

  return {
    draft: BLANK_DRAFT,
    draftUnsaved: false,
    pendingReport: null,
    loadFeedbackDraft: async () => set({ draft: await stored.load() }),
    editDraft: (change) => keep({ ...get().draft, ...change }),
    clearDraft(seen) {
      if (get().draft === seen) keep(emptied(seen));
    },
    startReport(context) {
      const { draft } = get();
      const mustAsk = hasWords(draft) && !isAbout(draft, context);
      set({ pendingReport: mustAsk ? context : null });
      if (!hasWords(draft)) keep(withReport(draft, context, 'replace'));
    },
    settleReport(choice) {
      const { draft, pendingReport } = get();
      set({ pendingReport: null });
      if (pendingReport) keep(withReport(draft, pendingReport, choice));
    },
    leaveFeedback() {
      const { draft } = get();
      set({ pendingReport: null });
      if (draft.context && !hasWords(draft)) keep(emptied(draft));
    },
  };
};
