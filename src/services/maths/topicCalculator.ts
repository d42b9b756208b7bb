import type Fraction from 'fraction.js';

import type { Calculator, CalculatorField } from '@/types/calculator';

import { signOf, withEnoughDigits } from './arithmetic';
import { evaluateTree } from './evaluate';
import { answerText, withMinusSigns } from './format';
import { outcomeOf, Refusal } from './outcome';
import { parseExpression, type Tree, variablesIn } from './parser';
import { readTypedNumber } from './readNumber';

type Values = ReadonlyMap<string, Fraction>;

export type TopicCalculation =
  | { status: 'answered'; text: string }
  | { status: 'unanswerable'; text: string }
  | { status: 'invalid'; errors: Record<string, string> };

/** The signs of (left − right) that satisfy each relation. */
const RELATIONS: Record<string, number[]> = {
  '<': [-1],
  '<=': [-1, 0],
  '>': [1],
  '>=': [0, 1],
  '!=': [-1, 1],
};

export function parseCondition(test: string, keys: readonly string[]) {
  const [left = '', relation = '', right = '', ...extra] = test.split(/(<=|>=|!=|<|>)/);
  const signs = RELATIONS[relation];
  if (!signs || extra.length > 0) throw new Refusal('syntax', 'Use one of <, <=, >, >= and !=');
  return { difference: parseExpression(`(${left}) - (${right})`, keys), signs };
}

const valueOf = (tree: Tree, values: Values) =>
  withEnoughDigits((maths) => evaluateTree(maths, tree, 'deg', values));

function rangeError({ min, max, whole }: CalculatorField, value: Fraction): string | null {
  if (whole && value.d !== 1n) return 'Must be a whole number';
  if ((min === null || value.gte(min)) && (max === null || value.lte(max))) return null;
  if (min !== null && max !== null) return withMinusSigns(`Must be from ${min} to ${max}`);
  return withMinusSigns(min === null ? `Must be ${max} or less` : `Must be ${min} or more`);
}

/** Conditions that mention a field with an error of its own wait until that is put right. */
function conditionError(field: CalculatorField, keys: string[], values: Values) {
  return field.conditions?.find(({ test }) => {
    const { difference, signs } = parseCondition(test, keys);
    if (!variablesIn(difference).every((name) => values.has(name))) return false;
    const sign = outcomeOf(() => signOf(valueOf(difference, values)));
    return !sign.ok || !signs.includes(sign.value);
  })?.message;
}

/** Checks what was typed in each field and then applies the formula. Angles are in degrees. */
export function runTopicCalculator(
  { fields, formula }: Calculator,
  typed: Readonly<Record<string, string>>
): TopicCalculation {
  const keys = fields.map(({ key }) => key);
  const values = new Map<string, Fraction>();
  const errors: Record<string, string> = {};
  for (const field of fields) {
    const read = readTypedNumber(typed[field.key] ?? '');
    const error = read.ok ? rangeError(field, read.value) : read.message;
    if (error) errors[field.key] = error;
    else if (read.ok) values.set(field.key, read.value);
  }
  for (const field of fields) {
    const error = values.has(field.key) && conditionError(field, keys, values);
    if (!error) continue;
    errors[field.key] = error;
    values.delete(field.key);
  }
  if (values.size < fields.length) return { status: 'invalid', errors };

  const answer = outcomeOf(() => answerText(valueOf(parseExpression(formula, keys), values)));
  if (answer.ok) return { status: 'answered', text: answer.value };
  const hasValue = answer.kind === 'too-small' || answer.kind === 'precision';
  return { status: 'unanswerable', text: hasValue ? answer.message : 'Undefined for these values' };
}
