import { z } from 'zod/v3';

export const feedbackCategorySchema = z.enum(['question', 'problem', 'feedback']);
export type FeedbackCategory = z.infer<typeof feedbackCategorySchema>;

const reportContextSchema = z.object({
  topicId: z.string().optional(),
  topicTitle: z.string().optional(),
  /** A summary card, a quiz question, a solved example, or a screen and its error. */
  item: z.string().optional(),
  /** LaTeX source. */
  formula: z.string().optional(),
  contentVersion: z.string(),
});
/** What a "Report a mistake" button was pointing at. */
export type ReportContext = z.infer<typeof reportContextSchema>;

/** A draft is stored whatever its length: the limits apply only to sending. */
export const feedbackDraftSchema = z.object({
  category: feedbackCategorySchema.catch('question'),
  message: z.string(),
  // A damaged setting must not cost the student the message beside it.
  context: reportContextSchema.nullable().catch(null),
  includeAppDetails: z.boolean().catch(false),
});
export type FeedbackDraft = z.infer<typeof feedbackDraftSchema>;

/** Everything that leaves the app, as plain text. */
export interface Mail {
  recipient: string;
  subject: string;
  body: string;
}

/** What is known after handing a mail over, and no more than that. */
export type MailOutcome =
  /** The iOS composer said so. */
  | 'sent'
  /** The iOS composer kept it among Mail's own drafts. */
  | 'saved'
  | 'cancelled'
  /** A mail app opened; what the student did there is unknown. */
  | 'opened'
  /** The browser was given a link; whether anything opened is unknown. */
  | 'requested'
  /** Neither the composer nor a link could be opened. */
  | 'unavailable';

/** What to do with an unsent draft when a new report is started. */
export type ReportChoice = 'keep' | 'attach' | 'replace';

/** Where the form stands. 'confirmed' is the student's own word that the mail went. */
export type HandoverStatus = 'editing' | 'opening' | 'unanswered' | 'confirmed' | MailOutcome;
