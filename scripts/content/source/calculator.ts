import { calculateExpression } from '@/services/maths/calculator';
import { withMinusSigns } from '@/services/maths/format';
import { outcomeOf } from '@/services/maths/outcome';
import { parseExpression, variablesIn } from '@/services/maths/parser';
import { CONSTANT_NAMES, FUNCTION_NAMES } from '@/services/maths/tokens';
import { parseCondition, runTopicCalculator } from '@/services/maths/topicCalculator';
import type { Calculator, CalculatorField } from '@/types/calculator';

import type { Problem } from './model';

interface Entry {
  key: string;
  value: string;
  line: number;
}
type Complain = (line: number, message: string) => void;

const HEAD_KEYS = ['result', 'formula', 'latex', 'answer'];
const FIELD_KEYS = [
  'field',
  'label',
  'symbol',
  'example',
  'min',
  'max',
  'above',
  'below',
  'whole',
  'require',
];
const RESERVED: readonly string[] = [...FUNCTION_NAMES, ...CONSTANT_NAMES];

/** Groups the lines into the head and one block for each `field:`. */
function readBlocks(text: string, complain: Complain): [Entry[], ...Entry[][]] {
  const blocks: [Entry[], ...Entry[][]] = [[]];
  let block = blocks[0];
  text.split('\n').forEach((source, index) => {
    if (source.trim() === '') return;
    const line = index + 1;
    const [, key, value] = /^(\w+):\s*(\S.*)$/.exec(source.trim()) ?? [];
    if (!key || !value) return complain(line, 'Write this line as "key: value".');
    if (key === 'field') blocks.push((block = []));
    const allowed = block === blocks[0] ? HEAD_KEYS : FIELD_KEYS;
    if (!allowed.includes(key))
      return complain(line, `"${key}" is not one of ${allowed.join(', ')}.`);
    if (key !== 'require' && find(block, key)) return complain(line, `"${key}" is given twice.`);
    block.push({ key, value, line });
  });
  return blocks;
}

const find = (block: Entry[], key: string) => block.find((entry) => entry.key === key);

function need(block: Entry[], key: string, complain: Complain): Entry {
  const line = block[0]?.line ?? 1;
  const entry = find(block, key);
  if (!entry) complain(line, `"${key}:" is missing.`);
  return entry ?? { key, value: '', line };
}

function readField(block: Entry[], keys: string[], complain: Complain): CalculatorField {
  const { value: key, line } = need(block, 'field', complain);
  if (!/^[a-z]+\d*$/.test(key) || RESERVED.includes(key)) {
    complain(
      line,
      `A field's key is lower-case letters, then digits, and none of ${RESERVED.join(', ')}.`
    );
  }
  if (keys.indexOf(key) !== keys.lastIndexOf(key))
    complain(line, `Two fields are called "${key}".`);
  const bound = (name: string) => {
    const entry = find(block, name);
    if (entry && !/^-?\d+(\.\d+)?$/.test(entry.value))
      complain(entry.line, `"${name}" takes a number.`);
    return entry ? Number(entry.value) : null;
  };
  const strictBound = (name: string, relation: string, words: string) => {
    const limit = bound(name);
    if (limit === null) return [];
    return [
      { test: `${key} ${relation} ${limit}`, message: withMinusSigns(`Must be ${words} ${limit}`) },
    ];
  };
  const required = block
    .filter((entry) => entry.key === 'require')
    .map((entry) => {
      const [test = '', message = ''] = entry.value.split(/\s*\|\s*/);
      const parsed = outcomeOf(() => parseCondition(test, keys));
      if (!parsed.ok) complain(entry.line, `${parsed.message}.`);
      if (!message) complain(entry.line, 'Write "require: comparison | message".');
      return { test, message };
    });
  const whole = find(block, 'whole');
  if (whole && whole.value !== 'yes') complain(whole.line, 'Write "whole: yes", or leave it out.');
  return {
    key,
    label: need(block, 'label', complain).value,
    min: bound('min'),
    max: bound('max'),
    whole: whole !== undefined,
    conditions: [
      ...strictBound('above', '>', 'greater than'),
      ...strictBound('below', '<', 'less than'),
      ...required,
    ],
  };
}

function checkFormula({ value, line }: Entry, keys: string[], complain: Complain): void {
  const tree = outcomeOf(() => parseExpression(value, keys));
  if (!tree.ok) return complain(line, `${tree.message}.`);
  const unused = keys.filter((key) => !variablesIn(tree.value).includes(key));
  if (unused.length > 0) complain(line, `The formula does not use ${unused.join(', ')}.`);
}

function checkAnswer(
  calculator: Calculator,
  example: Record<string, string>,
  answer: Entry,
  complain: Complain
) {
  const found = runTopicCalculator(calculator, example);
  const known = calculateExpression(answer.value, 'deg');
  if (found.status === 'invalid') {
    complain(answer.line, `The example is refused: ${JSON.stringify(found.errors)}.`);
  } else if (!known.ok || known.value !== found.text) {
    complain(answer.line, `The formula gives ${found.text} for the example, not ${answer.value}.`);
  }
}

/** Reads a `calculator.md`, with what only the checks need: its example and printed symbols. */
export function readCalculatorSource(id: string, file: string, text: string) {
  const problems: Problem[] = [];
  const complain: Complain = (line, message) => void problems.push({ file, line, message });
  const [head, ...blocks] = readBlocks(text, complain);
  const keyOf = (block: Entry[]) => need(block, 'field', complain).value;
  const byField = (read: (block: Entry[]) => Entry) =>
    Object.fromEntries(blocks.map((block) => [keyOf(block), read(block).value]));
  const keys = blocks.map(keyOf);
  if (keys.length === 0) complain(1, 'A calculator needs at least one "field:".');

  const formula = need(head, 'formula', complain);
  const answer = need(head, 'answer', complain);
  const example = byField((block) => need(block, 'example', complain));
  const symbols = byField((block) => find(block, 'symbol') ?? need(block, 'field', complain));
  const calculator: Calculator = {
    id,
    fields: blocks.map((block) => readField(block, keys, complain)),
    formula: formula.value,
    resultLabel: need(head, 'result', complain).value,
    latex: need(head, 'latex', complain).value,
  };
  if (problems.length === 0) checkFormula(formula, keys, complain);
  if (problems.length === 0) checkAnswer(calculator, example, answer, complain);
  return { calculator, problems, example, symbols, answer: answer.value };
}

export function readCalculator(
  id: string,
  file: string,
  text: string
): { calculator: Calculator | null; problems: Problem[] } {
  const { calculator, problems } = readCalculatorSource(id, file, text);
  return { calculator: problems.length === 0 ? calculator : null, problems };
}
