import { PALETTES } from '@/theme/palettes';
import type { Figure, FigurePanel, FigureTone } from '@/types/figure';
import { drawLatex } from '../typeset';
import { FULL_WIDTH } from './layout/fit';

type Colours = Record<FigureTone, string>;

const MARGIN = 16;
const GAP = 8;
const COLUMN_WIDTH = FULL_WIDTH + 2 * MARGIN;

function labelSvg({ latex, x, y, size, tone }: FigurePanel['labels'][number], colours: Colours) {
  const transform = `translate(${x} ${y}) scale(${size / 1000})`;
  return `<path d="${drawLatex(latex).path}" transform="${transform}" fill="${colours[tone]}"/>`;
}

function panelSvg({ shapes, labels }: FigurePanel, colours: Colours): string {
  const paths = shapes.map(({ path, stroke, strokeWidth = 1, dashed, fill, fillOpacity = 1 }) =>
    [
      `<path d="${path}" fill="${fill ? colours[fill] : 'none'}" fill-opacity="${fillOpacity}"`,
      stroke ? `stroke="${colours[stroke]}" stroke-width="${strokeWidth}"` : '',
      dashed ? 'stroke-dasharray="4 4"' : '',
      'stroke-linecap="round" stroke-linejoin="round"/>',
    ].join(' ')
  );
  return [...paths, ...labels.map((label) => labelSvg(label, colours))].join('');
}

/** Figures one under another, their panels wrapped as on the narrowest phone. */
function columnSvg(figures: Figure[], colours: Colours) {
  let svg = '';
  let bottom = 0;
  for (const { id, panels } of figures) {
    const name = { latex: `\\text{${id}}`, x: 4, y: bottom + 16, size: 9, tone: 'muted' as const };
    svg += labelSvg(name, colours);
    bottom += MARGIN;
    let [x, y] = [Infinity, 0];
    for (const panel of panels) {
      if (x + panel.width > FULL_WIDTH) [x, y] = [0, bottom + GAP];
      svg += `<g transform="translate(${MARGIN + x} ${y})">${panelSvg(panel, colours)}</g>`;
      x += panel.width + GAP;
      bottom = Math.max(bottom, y + panel.height);
    }
  }
  return { svg, height: bottom + MARGIN, paper: colours.paper };
}

/** Each topic's figures as two columns, light beside dark, two topics to a row. */
export function previewSvg(topics: Figure[][]): string {
  const perRow = Math.min(topics.length * 2, 4);
  const columns = topics.flatMap((figures) =>
    [PALETTES.light, PALETTES.dark].map((palette) => columnSvg(figures, palette.figure))
  );
  let body = '';
  let top = 0;
  while (columns.length > 0) {
    const row = columns.splice(0, perRow);
    const height = Math.max(...row.map((column) => column.height));
    row.forEach(({ svg, paper }, index) => {
      const card = `<rect width="${COLUMN_WIDTH}" height="${height}" fill="${paper}"/>`;
      body += `<g transform="translate(${index * COLUMN_WIDTH} ${top})">${card}${svg}</g>`;
    });
    top += height;
  }
  const size = `width="${perRow * COLUMN_WIDTH}" height="${top}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${body}</svg>`;
}
