import type { FeedbackDraft, ReportChoice, ReportContext } from '@/types/feedback';

export const BLANK_DRAFT: FeedbackDraft = {
  category: 'question',
  message: '',
  context: null,
  includeAppDetails: true,
};

export function hasWords(draft: FeedbackDraft): boolean {
  return draft.message.trim() !== '';
}

/** The switch is the student's standing choice, so it outlives the message. */
export function emptied({ includeAppDetails }: FeedbackDraft): FeedbackDraft {
  return { ...BLANK_DRAFT, includeAppDetails };
}

export function isAbout({ context }: FeedbackDraft, report: ReportContext): boolean {
  return (
    context !== null &&
    context.topicId === report.topicId &&
    context.item === report.item &&
    context.formula === report.formula
  );
}

export function withReport(
  draft: FeedbackDraft,
  context: ReportContext,
  choice: ReportChoice
): FeedbackDraft {
  if (choice === 'keep') return draft;
  return { ...(choice === 'replace' ? emptied(draft) : draft), category: 'problem', context };
}

/** A short name for what a report is about, such as "Circles: Area". */
export function reportTitle({ topicTitle, topicId, item }: ReportContext): string {
  return [topicTitle ?? topicId, item].filter(Boolean).join(': ') || 'The app';
}
