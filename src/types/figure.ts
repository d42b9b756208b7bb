import { z } from 'zod/v3';

/** Figures name a role, and the theme gives it a colour. `paper` is the card behind the figure. */
export const figureToneSchema = z.enum([
  'ink',
  'muted',
  'grid',
  'paper',
  'blue',
  'red',
  'green',
  'amber',
]);
export type FigureTone = z.infer<typeof figureToneSchema>;

const shapeSchema = z.object({
  path: z.string(),
  stroke: figureToneSchema.optional(),
  strokeWidth: z.number().optional(),
  dashed: z.boolean().optional(),
  fill: figureToneSchema.optional(),
  fillOpacity: z.number().optional(),
});

/** An inline formula, `size` px to the em, whose baseline starts at (x, y). */
const labelSchema = z.object({
  latex: z.string(),
  x: z.number(),
  y: z.number(),
  size: z.number(),
  tone: figureToneSchema,
});

const panelSchema = z.object({
  width: z.number(),
  height: z.number(),
  shapes: z.array(shapeSchema),
  labels: z.array(labelSchema),
});
export type FigurePanel = z.infer<typeof panelSchema>;

/** Panels sit side by side where there is room and wrap where there is not. */
export const figureSchema = z.object({
  id: z.string(),
  description: z.string(),
  panels: z.array(panelSchema).min(1),
});
export type Figure = z.infer<typeof figureSchema>;
