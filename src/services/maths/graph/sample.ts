import type { Span } from './bounds';
import type { Curve } from './curve';

const SAMPLE_COUNT = 400;
/** Halving the visible range this often finds a pole to a hundred-thousandth of a pixel. */
const HALVINGS = 25;
/** Bounds evaluations for one curve. When they run out, gaps stay wider than they need be. */
const BUDGET = 4000;

/** A joined run of points, as x₀, y₀, x₁, y₁ and so on. */
export type Stroke = number[];

interface Gap extends Span {
  isDoubtful: boolean;
}

/** The spans, in order, over which the curve cannot be shown to be continuous. */
function findGaps(curve: Curve, xs: Span): Gap[] {
  const examine = (into: Gap[], low: number, high: number) => {
    const bounds = curve.over({ low, high });
    if (typeof bounds === 'string') into.push({ low, high, isDoubtful: bounds === 'doubtful' });
  };
  let gaps: Gap[] = [];
  examine(gaps, xs.low, xs.high);
  for (
    let round = 0, spent = 0;
    round < HALVINGS && spent + 2 * gaps.length <= BUDGET;
    round += 1
  ) {
    const narrower: Gap[] = [];
    for (const gap of gaps) {
      if (!gap.isDoubtful) {
        narrower.push(gap);
        continue;
      }
      const middle = (gap.low + gap.high) / 2;
      examine(narrower, gap.low, middle);
      examine(narrower, middle, gap.high);
      spent += 2;
    }
    gaps = narrower;
  }
  return gaps;
}

/**
 * Samples 400 points, and the edges of every gap, and joins only those between which the curve is
 * continuous. The size of a jump is no guide: 500x leaps the whole screen, and 0.1/x barely moves.
 */
export function sampleCurve(curve: Curve, xs: Span): Stroke[] {
  const { at } = curve;
  const step = (xs.high - xs.low) / (SAMPLE_COUNT - 1);
  const indexOf = (x: number) => (x - xs.low) / step;
  const strokes: Stroke[] = [];
  let stroke: Stroke = [];
  const lift = () => {
    if (stroke.length === 0) return;
    strokes.push(stroke);
    stroke = [];
  };
  const plot = (x: number) => {
    const y = at(x);
    if (Number.isFinite(y)) stroke.push(x, y);
    else lift();
  };
  const draw = (from: number, to: number) => {
    if (from >= to) return;
    plot(from);
    const end = indexOf(to) - 1e-9;
    for (let i = Math.floor(indexOf(from)) + 1; i < end; i += 1) plot(xs.low + i * step);
    plot(to);
    lift();
  };

  let drawnTo = xs.low;
  for (const { low, high, isDoubtful } of findGaps(curve, xs)) {
    draw(drawnTo, low);
    drawnTo = high;
    if (!isDoubtful || high - low < step / 1000) continue;
    // Where poles crowd too close to separate, the samples still show, as dots.
    for (let i = Math.ceil(indexOf(low)); i < indexOf(high); i += 1) {
      plot(xs.low + i * step);
      lift();
    }
  }
  draw(drawnTo, xs.high);
  return strokes;
}
