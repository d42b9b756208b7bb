import { z } from 'zod/v3';

export const calculatorSchema = z.object({
  id: z.string(),
  fields: z.array(
    z.object({
      key: z.string(),
      label: z.string(),
      min: z.number().nullable(),
      max: z.number().nullable(),
    })
  ),
  formula: z.string(),
  resultLabel: z.string(),
  /** The formula as the student sees it, in display style. */
  latex: z.string(),
});
export type Calculator = z.infer<typeof calculatorSchema>;
