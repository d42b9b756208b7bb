import type { FigureTone } from '@/types/figure';
import type { FiveNumbers } from '../drawing/GraphPen';
import { ORIGIN, neighbours, polar, type Span } from '../geometry/points';
import type { PanelOptions } from '../layout/fit';
import { deg, words } from '../layout/text';
import type { AxesOptions } from './axes';
import { graph, shape, type DrawGraph } from './plane';
import { roundStep, type Tick } from './ticks';

type ChartOptions = Partial<AxesOptions>;
type Counts = { data: Record<string, number>; tones?: (index: number) => FigureTone };

const SLICE_TONES: FigureTone[] = ['blue', 'red', 'green', 'amber', 'muted'];
const ROW_HEIGHT = 30;

/** From zero to the first round number that holds every value. */
function heightRange(values: number[]): Span {
  const tallest = Math.max(...values);
  const step = roundStep([0, tallest], 6);
  return [0, Math.ceil(tallest / step - 1e-9) * step];
}

export function numberLine(options: ChartOptions & { x: Span }, draw?: DrawGraph) {
  const { y = [0, 1] } = options;
  return graph({ yAxis: false, grid: false, height: ROW_HEIGHT * y[1], ...options, y }, draw);
}

export function barChart(options: ChartOptions & Counts, draw?: DrawGraph) {
  const bars = Object.entries(options.data);
  const xTicks = bars.map(([name], index): Tick => [
    index,
    /^\d+$/.test(name) ? name : words(name),
  ]);
  const y = heightRange(Object.values(options.data));
  const axes: AxesOptions = {
    x: [-0.7, bars.length - 0.4],
    y,
    xTicks,
    xLabel: '',
    yLabel: '',
    height: 120,
  };
  return graph({ ...axes, grid: 'level', yAxis: 'left', ...options }, (pen) => {
    bars.forEach(([, value], index) =>
      pen.bar(index - 0.34, index + 0.34, value, { tone: options.tones?.(index) })
    );
    draw?.(pen);
  });
}

export function pieChart(options: PanelOptions & Counts & { angles?: boolean }) {
  const total = Object.values(options.data).reduce((sum, value) => sum + value, 0);
  return shape({ height: 140, ...options }, (pen) => {
    let start = 90;
    Object.entries(options.data).forEach(([name, value], index) => {
      const sweep = (360 * value) / total;
      const fill = options.tones?.(index) ?? SLICE_TONES[index % SLICE_TONES.length];
      const label = options.angles ? deg(Math.round(sweep)) : '';
      pen.sector(ORIGIN, 1, start - sweep, start, { fill, opacity: 0.3, thin: true, label });
      pen.label(polar(1, start - sweep / 2), words(name));
      start -= sweep;
    });
  });
}

export function dotPlot(options: ChartOptions & { values: number[] }, draw?: DrawGraph) {
  const { values } = options;
  const levels = values.map(
    (value, index) => values.slice(0, index + 1).filter((other) => other === value).length
  );
  const tallest = Math.max(...levels);
  const x: Span = [Math.min(...values) - 0.6, Math.max(...values) + 0.6];
  const xTicks = Math.max(1, roundStep(x, options.small ? 6 : 12));
  return numberLine(
    { x, xTicks, xLabel: '', y: [0, tallest], height: tallest * 11, ...options },
    (pen) => {
      pen.scatter(
        values.map((value, index) => [value, levels[index]! - 0.2]),
        { radius: 4 }
      );
      draw?.(pen);
    }
  );
}

export function histogram(
  options: ChartOptions & { edges: number[]; frequencies: number[] },
  draw?: DrawGraph
) {
  const { edges, frequencies } = options;
  if (edges.length !== frequencies.length + 1) {
    throw new Error('A histogram needs one more edge than it has frequencies.');
  }
  const bars = neighbours(edges).map(([from, to], index) => ({
    from,
    to,
    density: frequencies[index]! / (to - from),
  }));
  const x: Span = [Math.min(...edges), Math.max(...edges)];
  const y = heightRange(bars.map(({ density }) => density));
  return graph({ x, y, yTitle: 'Frequency density', ...options }, (pen) => {
    for (const { from, to, density } of bars) pen.bar(from, to, density);
    draw?.(pen);
  });
}

export function boxPlot(
  options: ChartOptions & { x: Span; summary: FiveNumbers; outliers?: number[] },
  draw?: DrawGraph
) {
  return numberLine({ y: [0, 2], grid: true, xLabel: '', ...options }, (pen) => {
    pen.box(options.summary, { outliers: options.outliers });
    draw?.(pen);
  });
}
