import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runTopicCalculator } from '@/services/maths/topicCalculator';

import { readCalculator, readCalculatorSource } from '../../content/source/calculator';

const sources = readdirSync('content', { recursive: true })
  .filter((file) => path.basename(file) === 'calculator.md')
  .map((file) => {
    const id = path.basename(path.dirname(file));
    const text = readFileSync(path.join('content', file), 'utf8').replace(/\r\n/g, '\n');
    return { id, ...readCalculatorSource(id, file, text) };
  });
const run = (id, typed) =>
  runTopicCalculator(sources.find((source) => source.id === id).calculator, typed);

/** The printed formula's last right-hand side, with the example's numbers in place of its symbols. */
function substituted({ calculator, symbols, example }) {
  const escape = (text) => text.replace(/[^\w ]/g, '\\$&');
  const values = new Map(Object.keys(symbols).map((key) => [symbols[key], example[key]]));
  const longestFirst = [...values.keys()].sort((a, b) => b.length - a.length).map(escape);
  return calculator.latex
    .split(' = ')
    .at(-1)
    .replace(new RegExp(`${longestFirst.join('|')}|\\\\[a-z]+`, 'g'), (piece, at, all) => {
      if (!values.has(piece)) return piece;
      const isAngle = /\\(sin|cos|tan) ?$/.test(all.slice(0, at));
      return `{(${values.get(piece)}${isAngle ? '^\\circ' : ''})}`;
    });
}

/** An independent reader of LaTeX. It is an ES module, so it runs outside Jest. */
function evaluateLatex(formulas) {
  const script = `
    import { ComputeEngine } from '@cortex-js/compute-engine';
    const engine = new ComputeEngine();
    console.log(JSON.stringify(JSON.parse(process.argv[1]).map((latex) => engine.parse(latex).N().re)));`;
  const args = ['--input-type=module', '--eval', script, JSON.stringify(formulas)];
  return JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
}

describe('the topic calculators', () => {
  let printed;
  beforeAll(() => {
    printed = evaluateLatex(sources.map(substituted));
  }, 60_000);

  it('number at least 45', () => {
    expect(sources.length).toBeGreaterThanOrEqual(45);
  });

  it.each(sources)('$id gives its known answer, as does its printed formula', (source) => {
    expect(source.problems).toEqual([]);
    expect(run(source.id, source.example)).toEqual({
      status: 'answered',
      text: source.answer.replace('-', '−'),
    });
    expect(printed[sources.indexOf(source)] / Number(source.answer)).toBeCloseTo(1, 10);
  });

  it.each([
    [
      'area-perimeter',
      { b: '0' },
      { b: 'Must be greater than 0', h: expect.stringMatching(/^Enter a number/) },
    ],
    ['polygons', { n: '4.5' }, { n: 'Must be a whole number' }],
    ['polygons', { n: '2' }, { n: 'Must be 3 or more' }],
    ['arcs-sectors', { r: '1', angle: '361' }, { angle: 'Must be 360 or less' }],
    ['permutations-combinations', { n: '3', r: '4' }, { r: 'Cannot be more than n' }],
    ['permutations-combinations', { n: '−3', r: '4' }, { n: 'Must be from 0 to 1000' }],
  ])('%s puts each error under its field', (id, typed, errors) => {
    expect(run(id, typed)).toEqual({ status: 'invalid', errors });
  });

  it.each([
    [
      'straight-line-graphs',
      { x1: '0,1', y1: '1', x2: '1/10', y2: '2' },
      'Undefined for these values',
    ],
    ['logarithms', { b: '1', x: '5' }, 'Undefined for these values'],
    ['geometric-series', { a: '1', r: '9', n: '1e9' }, 'Undefined for these values'],
    ['standard-deviation', { n: '3', sum: '0.3', squares: '0.03' }, '0'],
    ['permutations-combinations', { n: '1000', r: '2' }, '499500'],
    ['binomial-distribution', { n: '1000', p: '1/2', r: '500' }, '0.0252250181784'],
  ])('%s copes with an edge of its range', (id, typed, text) => {
    expect(run(id, typed).text).toBe(text);
  });
});

describe('reading calculator.md', () => {
  const GOOD =
    'result: Double\nformula: 2*a\nlatex: y = 2a\nanswer: 6\n\nfield: a\nlabel: Number\nexample: 3\n';

  it.each([
    ['answer: 6', 'answer: 7', 4, /gives 6 for the example, not 7/],
    ['2*a', '2*b', 2, /“b”/],
    ['2*a', '6', 2, /does not use a/],
    ['label: Number', 'Number', 7, /key: value/],
    ['example: 3', 'example: 3\nminimum: 1', 9, /not one of/],
    ['example: 3', 'example: 3\nmin: one', 9, /takes a number/],
    ['example: 3', 'example: 3\nmin: 4', 4, /example is refused/],
    ['example: 3', 'example: 3\nrequire: a = 1 | No', 9, /Use one of/],
    ['field: a', 'field: e', 6, /key is lower-case/],
    ['latex: y = 2a\n', '', 1, /"latex:" is missing/],
  ])('refuses %j changed to %j', (from, to, line, message) => {
    const { calculator, problems } = readCalculator('id', 'calculator.md', GOOD.replace(from, to));
    expect(calculator).toBeNull();
    expect(problems[0]).toEqual({
      file: 'calculator.md',
      line,
      message: expect.stringMatching(message),
    });
  });
});
