import { z } from 'zod/v3';

const calculatorFieldSchema = z.object({
  key: z.string(),
  label: z.string(),
  min: z.number().nullable(),
  max: z.number().nullable(),
  whole: z.boolean().optional(),
  /** Comparisons such as `r <= n`, each with the message to show under this field if it fails. */
  conditions: z.array(z.object({ test: z.string(), message: z.string() })).optional(),
});
export type CalculatorField = z.infer<typeof calculatorFieldSchema>;

export const calculatorSchema = z.object({
  id: z.string(),
  fields: z.array(calculatorFieldSchema),
  formula: z.string(),
  resultLabel: z.string(),
  /** The formula as the student sees it, in display style. */
  latex: z.string(),
});
export type Calculator = z.infer<typeof calculatorSchema>;
