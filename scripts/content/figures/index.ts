import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Figure } from '@/types/figure';
import type { Problem } from '../source/model';

type FigureModule = { default?: Record<string, Omit<Figure, 'id'>> };

/** Runs a topic's `figures.ts`, if it has one. */
export async function loadFigures(
  folder: string
): Promise<{ figures: Figure[]; problems: Problem[] }> {
  const file = path.join(folder, 'figures.ts');
  if (!existsSync(file)) return { figures: [], problems: [] };
  // The author's line can lie deeper than the ten frames that an error keeps by default.
  const { stackTraceLimit } = Error;
  Error.stackTraceLimit = 100;
  try {
    const drawn: FigureModule = createRequire(__filename)(path.resolve(file));
    if (!drawn.default) throw new Error('Export the figures: export default { main: figure(…) }.');
    const figures = Object.entries(drawn.default).map(([id, { description, panels }]) => {
      if (!panels) throw new Error(`"${id}" is not a figure: wrap it in figure(description, …).`);
      return { id, description, panels };
    });
    return { figures, problems: [] };
  } catch (thrown) {
    const { message, stack = '' } = thrown as Error;
    const line = Number(/[\\/]figures\.ts:(\d+)/.exec(stack)?.[1] ?? 1);
    return { figures: [], problems: [{ file, line, message }] };
  } finally {
    Error.stackTraceLimit = stackTraceLimit;
  }
}
