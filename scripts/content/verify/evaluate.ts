import * as math from 'mathjs';

import { Unreadable } from './latex/tokens';
import { lettersOf, type Tree } from './latex/tree';
import { derive, integrate, limit, sumToInfinity } from './maths/calculus';
import { choose, factorial, FUNCTIONS } from './maths/functions';
import { zeros } from './maths/solving';
import * as values from './maths/values';
import type { Scope } from './scope';

type Value = values.Value;
type Rule = (node: Tree, scope: Scope) => Value;

const { add, divide, multiply, real, subtract } = values;
const MOST_TERMS = 100_000;
const BASIS: Record<string, Value> = { i: [1, 0, 0], j: [0, 1, 0], k: [0, 0, 1], 0: 0 };

export const ORDERINGS: Record<string, (difference: number) => boolean> = {
  '=': (difference) => difference === 0,
  '\\ne': (difference) => difference !== 0,
  '<': (difference) => difference < 0,
  '>': (difference) => difference > 0,
  '\\le': (difference) => difference <= 0,
  '\\ge': (difference) => difference >= 0,
};

function refuse(message: string): never {
  throw new Unreadable(message);
}

const all = (node: Tree, scope: Scope) => node.args.map((arg) => evaluate(arg, scope));
const nth = (node: Tree, index: number, scope: Scope) => evaluate(node.args[index]!, scope);
const realAt = (node: Tree, index: number, scope: Scope) => real(nth(node, index, scope));
const unary =
  (operation: (value: Value, scope: Scope) => Value): Rule =>
  (node, scope) =>
    operation(nth(node, 0, scope), scope);
const binary =
  (operation: (a: Value, b: Value) => Value): Rule =>
  (node, scope) =>
    operation(nth(node, 0, scope), nth(node, 1, scope));

/** The node's first argument as a function of the variable that the node names. */
const body = (node: Tree, scope: Scope) => (x: number) => nth(node, 0, scope.with(node.text, x));
const realBody = (node: Tree, scope: Scope) => (x: number) => real(body(node, scope)(x));

const series =
  (combine: typeof add, empty: number): Rule =>
  (node, scope) => {
    const [start, end] = [realAt(node, 1, scope), realAt(node, 2, scope)];
    if (end === Infinity && combine === add) return sumToInfinity(realBody(node, scope), start);
    if (!Number.isInteger(start) || !Number.isInteger(end) || end - start > MOST_TERMS)
      refuse(`cannot count from ${start} to ${end}: give a range such as "k in int 1..6"`);
    let result: Value = empty;
    for (let k = start; k <= end; k++) result = combine(result, body(node, scope)(k));
    return result;
  };

/** `\sum fx` runs through the lists that its letters are bound to. */
const total: Rule = (node, scope) => {
  const columns = lettersOf(node).map((name) => [name, scope.value(name)] as const);
  const list = columns.map(([, column]) => column).find(Array.isArray);
  if (!list) refuse('a sum without limits needs its letters bound to lists');
  const row = (k: number) =>
    columns.reduce(
      (inner, [name, column]) =>
        inner.with(name, Array.isArray(column) ? (column[k] ?? NaN) : column),
      scope.adjust({ insideTotal: true })
    );
  return list.map((_, k) => nth(node, 0, row(k))).reduce(add);
};

const index: Rule = (node, scope) => {
  const base = scope.lookUp(node.args[0]!.text);
  if (typeof base === 'function') return scope.call(node.args[0]!.text, nth(node, 1, scope));
  if (Array.isArray(base)) return (base as Value[])[realAt(node, 1, scope) - 1] ?? NaN;
  return scope.settings.insideTotal ? nth(node, 0, scope) : scope.value(node.text);
};

const derivative: Rule = (node, scope) => {
  const { op, text } = node.args[0]!;
  if (op === 'symbol' && text !== node.text && !scope.binds(text))
    refuse(`bind ${text} to an expression in ${node.text}, or bind the whole phrase`);
  return derive(body(node, scope), real(scope.value(node.text)), realAt(node, 1, scope));
};

/** Measured from the anchor, along the anchor's letter, so `\int u\,dv` works too. */
const antiderivative: Rule = (node, scope) => {
  const { letter, from } = scope.settings.anchor ?? refuse('an indefinite integral has no value');
  const variable = (x: number) => scope.with(letter, x).value(node.text);
  const integrand = (x: number) =>
    realAt(node, 0, scope.with(letter, x)) * (letter === node.text ? 1 : real(derive(variable, x)));
  return integrate(integrand, from, real(scope.value(letter)));
};

const call: Rule = (node, scope) => {
  const [input, order] = [nth(node, 0, scope), realAt(node, 1, scope)];
  if (order > 0) return derive((x) => scope.call(node.text, x), real(input), order);
  return scope.call(node.text, ...(node.args[0]!.op === 'list' ? (input as Value[]) : [input]));
};

const cases: Rule = (node, scope) => {
  const passes = (test: Tree) =>
    ORDERINGS[test.text]?.(realAt(test, 0, scope) - realAt(test, 1, scope));
  const branch = node.args.find(({ args }) => args.slice(1).every(passes));
  return branch ? nth(branch, 0, scope) : NaN;
};

const RULES: Record<string, Rule> = {
  number: (node, { settings: { nudge } }) =>
    parseFloat(node.text) + (nudge?.numeral === node ? nudge.by : 0),
  symbol: (node, scope) => scope.value(node.text),
  basis: (node) => BASIS[node.text]!,
  dots: () => 0,
  list: all,
  set: all,
  ratio: (node, scope) => all(node, scope).map((part) => divide(part, nth(node, 0, scope))),
  add: (node, scope) => all(node, scope).reduce(add),
  plus: unary((value) => value),
  unit: unary((value) => value),
  elided: unary((value) => value),
  minus: unary((value) => multiply(-1, value)),
  pm: unary((value, { settings }) => multiply(settings.sign, value)),
  mp: unary((value, { settings }) => multiply(-settings.sign, value)),
  degree: unary((value, { settings }) => multiply(value, Math.PI / 180 / settings.angleUnit)),
  percent: unary((value, { settings }) => multiply(value, settings.percent)),
  factorial: unary((value) => factorial(real(value))),
  transpose: (node, scope) => {
    const base = nth(node, 0, scope);
    return Array.isArray(base)
      ? values.viaMathjs(math.transpose, base)
      : values.power(base, scope.value('T'));
  },
  multiply: binary(multiply),
  cross: binary(values.cross),
  divide: binary(divide),
  power: binary(values.power),
  choose: binary((n, r) => choose(real(n), real(r))),
  logarithm: binary((x, base) => Math.log(real(x)) / Math.log(real(base))),
  function: (node, scope) =>
    (FUNCTIONS[node.text] ?? refuse(`unknown function ${node.text}`))(
      nth(node, 0, scope),
      scope.settings.angleUnit
    ),
  inverse: (node, scope) => {
    const target = realAt(node, 0, scope);
    return zeros((x) => real(scope.call(node.text, x)) - target).at(-1) ?? NaN;
  },
  sum: series(add, 0),
  product: series(multiply, 1),
  integral: (node, scope) =>
    integrate(realBody(node, scope), realAt(node, 1, scope), realAt(node, 2, scope)),
  limit: (node, scope) =>
    limit(realBody(node, scope), realAt(node, 1, scope), realAt(node, 2, scope)),
  between: (node, scope) =>
    subtract(body(node, scope)(realAt(node, 2, scope)), body(node, scope)(realAt(node, 1, scope))),
  total,
  index,
  derivative,
  antiderivative,
  call,
  cases,
};

export function evaluate(node: Tree, scope: Scope): Value {
  return RULES[node.op]!(node, scope);
}
