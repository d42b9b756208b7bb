import { bothSigns, hasTwoSigns } from '../compare';
import { evaluate } from '../evaluate';
import { splitStatements, type Statement } from '../latex/statements';
import { tokenise } from '../latex/tokens';
import type { Tree } from '../latex/tree';
import type { Value } from '../maths/values';
import { DEGREE, type Scope } from '../scope';
import type { Setup } from '../setup';

export interface Choice {
  text: string;
  statements: Statement[];
  /** The last side of each statement: the `2` and `-3` of `x = 2 or x = -3`. */
  results: Tree[];
  isUnordered: boolean;
}

const MATHS = /\$\$?([^$]+)\$\$?/g;
const PROSE_ITEM =
  /(?<![\w.])[-−]?[£€]?\d+(?:[, \u202f\u00a0]\d{3}(?!\d))*(?:\.\d+)?|\bor\b|:(?= ?\d)/g;

export const formulasIn = (text: string) => [...text.matchAll(MATHS)].map((match) => match[1]!);

function proseAsLatex(prose: string): string[] {
  return (prose.match(PROSE_ITEM) ?? []).map((item) =>
    item === 'or' ? '\\text{or}' : item.replace(/[,\s£€]/g, '')
  );
}

/** Keeps a choice's maths and the numbers in its prose, and drops words such as units. */
export function readChoice(text: string, setup: Setup): Choice {
  const latex = text
    .replace(/([£€])\$/g, '$')
    .split(MATHS)
    .flatMap((part, k) => (k % 2 ? [part] : proseAsLatex(part)))
    .filter((part) => !part.startsWith('^'))
    .join(' \\quad ')
    .replaceAll('\\quad : \\quad', ':');
  const statements = splitStatements(tokenise(latex));
  const results = statements.map(({ sides }) => setup.parse(sides.at(-1)!.tokens));
  const subjects = statements.flatMap(({ sides }) =>
    sides.length > 1 ? sides[0]!.tokens.join('') : []
  );
  const isUnordered =
    /\bor\b|\\pm|\\\{/.test(latex) ||
    (subjects.length > 0 && new Set(subjects).size === 1 && statements.length > 1);
  return { text, statements, results, isUnordered };
}

/** Degrees and percentages count as the number shown. */
export function asShown(choice: Choice, scope: Scope): Scope {
  const hasDegrees = choice.statements.some(({ tokens }) => tokens.includes('\\degree'));
  return scope.adjust({ percent: 1, angleUnit: hasDegrees ? DEGREE : 1 });
}

/** One value, or a list when the choice gives several. */
export function valueOfChoice(choice: Choice, scope: Scope): Value {
  const shown = asShown(choice, scope);
  const values = choice.results
    .flatMap((result) =>
      result.op === 'list' && hasTwoSigns(result) && choice.text.includes('=')
        ? result.args
        : result
    )
    .flatMap((result) =>
      hasTwoSigns(result) ? bothSigns(result, shown) : [evaluate(result, shown)]
    );
  return values.length === 1 ? values[0]! : values;
}
