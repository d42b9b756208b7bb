import { z } from 'zod/v3';

import { calculatorSchema } from './calculator';
import { figureSchema } from './figure';
import { formulaSetSchema } from './formula';

export const CATEGORIES = [
  'Algebra',
  'Geometry',
  'Trigonometry',
  'Analysis',
  'Probability & Statistics',
  'Other',
] as const;
export type Category = (typeof CATEGORIES)[number];

/** A category's name in links, and its folder under `content/`. */
export const CATEGORY_SLUGS: Record<Category, string> = {
  Algebra: 'algebra',
  Geometry: 'geometry',
  Trigonometry: 'trigonometry',
  Analysis: 'analysis',
  'Probability & Statistics': 'probability-statistics',
  Other: 'other',
};

/** What a list needs to know about a topic, without its body. */
export const topicListingSchema = z.object({
  id: z.string(),
  title: z.string(),
  category: z.enum(CATEGORIES),
  level: z.enum(['basic', 'intermediate', 'advanced']),
  tier: z.enum(['free', 'pro']),
  order: z.number().int(),
});
export type TopicListing = z.infer<typeof topicListingSchema>;

const plainBlockSchemas = [
  /** One heading, paragraph, list or table. */
  z.object({ type: z.literal('markdown'), text: z.string() }),
  z.object({ type: z.literal('formula'), latex: z.string() }),
  z.object({ type: z.literal('figure'), figureId: z.string(), caption: z.string() }),
] as const;

const markdownBlockSchema = z.discriminatedUnion('type', [
  ...plainBlockSchemas,
  z.object({
    type: z.literal('callout'),
    kind: z.enum(['example', 'mistake']),
    blocks: z.array(z.discriminatedUnion('type', [...plainBlockSchemas])),
  }),
]);
export type MarkdownBlock = z.infer<typeof markdownBlockSchema>;

export const summaryItemSchema = z.object({
  id: z.string(),
  kind: z.enum(['formula', 'theorem', 'definition', 'property']),
  title: z.string(),
  text: z.string(),
  latex: z.string().nullable(),
});
export type SummaryItem = z.infer<typeof summaryItemSchema>;

export const topicSchema = topicListingSchema.extend({
  explanation: z.array(markdownBlockSchema),
  summary: z.array(summaryItemSchema),
  calculatorId: z.string().nullable(),
  exampleIds: z.array(z.string()),
  tipIds: z.array(z.string()),
  quizId: z.string().nullable(),
  updatedIn: z.number().int(),
  aliases: z.array(z.string()),
  prerequisites: z.array(z.string()),
  figures: z.array(figureSchema),
  calculator: calculatorSchema.nullable(),
  formulas: formulaSetSchema,
});
export type Topic = z.infer<typeof topicSchema>;
