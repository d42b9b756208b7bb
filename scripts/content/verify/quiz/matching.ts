import { isClose, isSameSet, NUMERICAL, type Tolerance } from '../compare';
import { Unreadable } from '../latex/tokens';
import { AnyOrder } from '../maths/solving';
import { flatten, isDefined, isValue, norm, real, show, type Value } from '../maths/values';
import { lastPlace, shownNumerals, slack } from '../rounding';
import type { Scope } from '../scope';
import type { Setup } from '../setup';
import { asShown, type Choice, valueOfChoice } from './choices';
import { residualOf } from './relations';
import { Criterion, Locus } from './tools';

/** The computed answer at one sample point. */
export interface Sample {
  scope: Scope;
  answer: unknown;
}

export type Leeway = 'none' | 'decimals' | 'any rounding';

const depthOf = (value: Value): number => (Array.isArray(value) ? 1 + depthOf(value[0] ?? 0) : 0);
const asList = (value: Value) => (Array.isArray(value) ? value : [value]);

function toleranceFor(choice: Choice, { scope }: Sample, answer: Value, leeway: Leeway): Tolerance {
  const room = choice.results.map((result) => {
    const rounded = (leeway === 'none' ? [] : (shownNumerals(result) ?? [])).filter(
      ({ text }) => leeway === 'any rounding' || text.includes('.')
    );
    return slack(result, asShown(choice, scope), rounded, (numeral) => lastPlace(numeral) / 2);
  });
  // An answer in standard form may be far smaller than the noise of numerical calculus.
  const isTiny = choice.text.includes('10^') || /0\.0000/.test(choice.text);
  const noise = isTiny && norm(answer) > 0 ? 0 : NUMERICAL.absolute;
  // A penny in a large sum must still count.
  const inexact = norm(answer) > 100 ? 1e-8 : NUMERICAL.relative;
  const relative = flatten(answer).every(Number.isInteger) ? 1e-12 : inexact;
  return { relative, absolute: Math.max(noise, ...room) };
}

function equalsValue(
  choice: Choice,
  sample: Sample,
  answer: Value,
  leeway: Leeway
): boolean | null {
  if (choice.results.length === 0 || asList(answer).length === 0)
    return asList(answer).length === 0 && /^no(?:ne)?\b/i.test(choice.text);
  const value = valueOfChoice(choice, sample.scope);
  if (Number.isNaN(norm(answer)) || Number.isNaN(norm(value))) return null;
  const tolerance = toleranceFor(choice, sample, answer, leeway);
  if (isClose(answer, value, tolerance)) return true;
  const isUnordered = choice.isUnordered || answer instanceof AnyOrder;
  if (isUnordered && isSameSet(asList(answer), asList(value), tolerance)) return true;
  // `x = 1, y = 2 or x = 3, y = 4` lists the coordinates of its points one after another.
  const width = asList(asList(answer)[0]!).length;
  if (depthOf(answer) !== 2 || depthOf(value) !== 1 || choice.results.length < 2) return false;
  const points = asList(value).flatMap((_, k, all) => (k % width ? [] : [all.slice(k, k + width)]));
  return isSameSet(asList(answer), points, tolerance);
}

function isMultiple(choice: Choice, samples: Sample[], setup: Setup): boolean {
  const [statement] = choice.statements;
  if (!statement || statement.sides.length < 2) return false;
  const residual = residualOf(statement, setup);
  const ratios = samples
    .map(({ scope, answer }) => real(residual(scope)) / (answer as Locus).residual)
    .filter(isDefined);
  return (
    ratios.length > 2 &&
    ratios.every((ratio) => ratio !== 0 && isClose(ratio, ratios[0]!, NUMERICAL))
  );
}

/** A choice matches if it agrees wherever it is defined, and is defined somewhere. */
export function matches(choice: Choice, samples: Sample[], setup: Setup, leeway: Leeway): boolean {
  if (samples[0]?.answer instanceof Locus) return isMultiple(choice, samples, setup);
  let agreed = false;
  for (const sample of samples) {
    const { answer } = sample;
    let verdict: boolean | null;
    if (answer instanceof Criterion) verdict = answer.accepts(choice);
    else if (isValue(answer)) verdict = equalsValue(choice, sample, answer, leeway);
    else throw new Unreadable(`the answer is ${show(answer)}, not a value, a list or words`);
    if (verdict === false) return false;
    agreed ||= verdict === true;
  }
  return agreed;
}
