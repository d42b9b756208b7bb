import { bothSigns, changeOver, hasTwoSigns, isClose, NUMERICAL } from '../compare';
import { evaluate } from '../evaluate';
import type { Statement } from '../latex/statements';
import { isBold, isLetter, nameOf, Unreadable } from '../latex/tokens';
import { lettersOf, mainLetter, tree, type Tree } from '../latex/tree';
import { derive } from '../maths/calculus';
import { solveSystem, zeros } from '../maths/solving';
import { isDefined, real, type Value } from '../maths/values';
import { range } from '../oracles/counting';
import type { Scope } from '../scope';
import type { Setup } from '../setup';
import { type Choice, valueOfChoice } from './choices';
import { residualOf, sidesOf, truthOf } from './relations';

/** An answer that is not a value but a test of each choice. Null means undefined at this point. */
export class Criterion {
  constructor(readonly accepts: (choice: Choice) => boolean | null) {}
}

/** A criterion that tries its own points, so one sample of it is enough. */
export class SolutionSet extends Criterion {}

/** An equation, as the value of an expression that is zero on it. */
export class Locus {
  constructor(readonly residual: number) {}
}

const PROBES = range(-240, 240).flatMap((k) => [k / 8, k / 12 + 0.013, k]);

/** Binds what the prompt defines: `f(x) = …` and `\mathbf{a} = …`. */
export function learnDefinitions(formulas: Statement[][], setup: Setup): void {
  for (const { sides } of formulas.flat()) {
    const [head = [], body] = sides.map(({ tokens }) => tokens);
    const name = nameOf(head.slice(0, 1));
    if (!body || sides[1]?.after !== '=' || setup.vocabulary.names.has(name)) continue;
    if (head.length === 1 && isBold(head[0])) setup.define(name, [], body);
    if (
      head.length === 4 &&
      isLetter(head[0]) &&
      head[1] === '(' &&
      /^(?:[a-z]|\\theta)$/.test(head[2]!)
    )
      setup.define(name, [nameOf(head.slice(2, 3))], body);
  }
}

/** The functions by which an `@answer` refers to the formulas printed in its prompt. */
export function promptTools(formulas: Statement[][], setup: Setup, scope: Scope) {
  const statements = (number: number) => {
    const found = formulas[number - 1];
    if (!found?.length) throw new Unreadable(`the prompt has no formula ${number}`);
    return found;
  };
  const first = (number: number) => statements(number)[0]!;
  const expression = (number: number) => setup.parse(first(number).sides.at(-1)!.tokens);
  const unknownIn = (statement: Statement) => {
    const sides = sidesOf(statement, setup);
    return lettersOf(...sides).filter((name) => !scope.binds(name));
  };
  const asFunction =
    (side: Tree, letter = mainLetter(side)) =>
    (x: number) =>
      evaluate(side, scope.with(letter, x));
  // A script's own test has no tolerance, so it is not tried at an end such as 1/3.
  const where = (test: (x: number) => unknown, isTolerant = false) =>
    new SolutionSet((choice) => {
      const isInWords = choice.statements.every(({ sides }) => sides.length === 1);
      const truth = isInWords
        ? () => /^(?:all|every)/i.test(choice.text)
        : truthOf(choice.statements, setup);
      const sides = choice.statements.flatMap((statement) => sidesOf(statement, setup));
      const letter = mainLetter(...sides);
      const ends = sides
        .flatMap((side) => (lettersOf(side).length > 0 ? [] : real(evaluate(side, scope))))
        .flatMap((end) => [
          end - 1e-4,
          end + 1e-4,
          ...(isTolerant || Number.isInteger(end * 8) ? [end] : []),
        ]);
      return [...ends, ...PROBES].every((x) => Boolean(test(x)) === truth(scope.with(letter, x)));
    });

  return {
    value: (number: number) => evaluate(expression(number), scope),
    fn: (number: number, letter?: string) => asFunction(expression(number), letter),
    derivative: (number: number, order = 1) => {
      const side = expression(number);
      return derive(asFunction(side), real(scope.value(mainLetter(side))), order);
    },
    solve: (number: number, from?: number, to?: number) => {
      const [letter, other] = unknownIn(first(number));
      if (!letter || other) throw new Unreadable(`formula ${number} must have exactly one unknown`);
      const residual = residualOf(first(number), setup);
      return zeros((x) => real(residual(scope.with(letter, x))), from, to);
    },
    system: (...numbers: number[]) => {
      const equations = numbers.flatMap(statements);
      const letters = [...new Set(equations.flatMap(unknownIn))].sort();
      if (letters.length !== equations.length)
        throw new Unreadable(`${equations.length} equations cannot fix ${letters.join(', ')}`);
      const residuals = equations.map((equation) => residualOf(equation, setup));
      const solutions = solveSystem((point) => {
        const at = letters.reduce((inner, name, k) => inner.with(name, point[k]!), scope);
        return residuals.map((residual) => real(residual(at)));
      }, letters.length);
      return solutions.length === 1 ? solutions[0] : solutions;
    },
    antiderivative: (number: number) => {
      const side = expression(number);
      const letter = mainLetter(side);
      const isIntegral = first(number).tokens.includes('\\int');
      const change = changeOver(
        isIntegral ? side : tree('antiderivative', [side], letter),
        letter,
        scope
      );
      return new Criterion(({ results: [result] }) => {
        if (!result) return false;
        const theirs = changeOver(result, letter, scope);
        return isDefined(change) && isDefined(theirs) ? isClose(change, theirs, NUMERICAL) : null;
      });
    },
    holds: (number: number) => {
      const letter = unknownIn(first(number))[0] ?? 'x';
      const truth = truthOf(statements(number), setup);
      return where((x) => truth(scope.with(letter, x)), true);
    },
    where,
    satisfies: (number: number) => {
      const holds = truthOf(statements(number), setup);
      return new Criterion(({ statements: [statement], results: [result] }) => {
        if (!statement || !result) return false;
        const subject = nameOf(statement.sides[0]!.tokens);
        const values = hasTwoSigns(result) ? bothSigns(result, scope) : [evaluate(result, scope)];
        if (!values.every((value) => Number.isFinite(real(value)))) return null;
        return values.every((value) => holds(scope.with(subject, value)));
      });
    },
    pick: (test: (value: Value) => unknown) =>
      new Criterion(
        (choice) => choice.results.length > 0 && Boolean(test(valueOfChoice(choice, scope)))
      ),
    equation: (residual: number) => new Locus(residual),
  };
}
