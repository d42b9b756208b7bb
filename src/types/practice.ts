import { z } from 'zod/v3';

import { formulaSetSchema } from './formula';

const solvedExampleSchema = z.object({
  id: z.string(),
  topicId: z.string(),
  title: z.string(),
  problem: z.string(),
  steps: z.array(z.object({ text: z.string(), latex: z.string().nullable() })),
});
export type SolvedExample = z.infer<typeof solvedExampleSchema>;

const tipSchema = z.object({
  id: z.string(),
  topicId: z.string(),
  kind: z.enum(['curiosity', 'trick']),
  text: z.string(),
});
export type Tip = z.infer<typeof tipSchema>;

const quizQuestionSchema = z.object({
  id: z.string(),
  prompt: z.string(),
  choices: z.array(z.string()).length(4),
  correctIndex: z.number().int().min(0).max(3),
  explanation: z.string(),
});
export type QuizQuestion = z.infer<typeof quizQuestionSchema>;

const quizSchema = z.object({
  id: z.string(),
  topicId: z.string(),
  questions: z.array(quizQuestionSchema).min(10),
});
export type Quiz = z.infer<typeof quizSchema>;

/** A topic's Pro material. It is stored apart, so reading the topic does not parse it. */
export const practiceSchema = z.object({
  topicId: z.string(),
  examples: z.array(solvedExampleSchema),
  tips: z.array(tipSchema),
  quiz: quizSchema,
  formulas: formulaSetSchema,
});
export type Practice = z.infer<typeof practiceSchema>;

const glossaryTermSchema = z.object({
  id: z.string(),
  term: z.string(),
  definition: z.string(),
  topicId: z.string().nullable(),
});
export type GlossaryTerm = z.infer<typeof glossaryTermSchema>;

/** Terms are in A–Z order. */
export const glossarySchema = z.object({
  terms: z.array(glossaryTermSchema),
  formulas: formulaSetSchema,
});
