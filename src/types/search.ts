import { z } from 'zod/v3';

const indexedTopicSchema = z.object({
  id: z.string(),
  /** 0 for basic, 1 for intermediate and 2 for advanced. */
  difficulty: z.number().int(),
  /** The title's key words, with a space between each. */
  title: z.string(),
  aliasCount: z.number().int(),
  /** The length in words of each name: the title, then the aliases, then the cards' titles. */
  nameLengths: z.array(z.number().int()),
});
export type IndexedTopic = z.infer<typeof indexedTopicSchema>;

/** Postings are comma-separated numbers, kept as text so that only those a query needs are parsed. */
export const searchIndexSchema = z.object({
  topics: z.array(indexedTopicSchema),
  /** Every word of the library, sorted. */
  words: z.array(z.string()),
  /** For each word, the names that hold it. */
  namePostings: z.array(z.string()),
  /** For each word, the topics whose summary or explanation holds it. */
  textPostings: z.array(z.string()),
});
export type SearchIndex = z.infer<typeof searchIndexSchema>;
