import { z } from 'zod/v3';

import { TOPIC_SECTIONS } from './routes';

export const appearanceSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  textScale: z.number().min(1).max(2).catch(1),
});
export type Appearance = z.infer<typeof appearanceSchema>;

/** Where the student last was in one topic. */
export const visitSchema = z.object({
  topicId: z.string(),
  section: z.enum(TOPIC_SECTIONS),
  /** How far down each section they had scrolled, as a share of its height. */
  places: z.record(z.number()),
});
export type Visit = z.infer<typeof visitSchema>;
