import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { scratchProject, topicFiles } from './support/topicFiles';

const project = scratchProject();

function content(...args) {
  const tsx = [require.resolve('tsx/cli'), '--tsconfig', path.resolve('tsconfig.json')];
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [...tsx, path.resolve('scripts/content/index.ts'), ...args],
    { cwd: project.root, encoding: 'utf8' }
  );
  return { status, stdout, stderr: stderr.replaceAll(path.sep, '/') };
}

const addTopic = (topic, extraFiles = {}) =>
  project.write(`content/algebra/${topic.id}`, { ...topicFiles(topic), ...extraFiles });
const publish = (...ids) => project.write('content', { 'published-ids.txt': ids.join('\n') });
const outputFile = (name) => path.join(project.root, 'assets/content', `${name}.json`);
const output = (name) => JSON.parse(readFileSync(outputFile(name), 'utf8'));
const documentText = (kind, id = '') =>
  output('documents').find((row) => row[0] === kind && row[1] === id)[2];
const formulaKeys = (kind, id) => Object.keys(JSON.parse(documentText(kind, id)).formulas).sort();

test('a build writes topics in order, each document with just the formulas that it prints', () => {
  publish('cubes', 'squares', 'old withdrawn');
  addTopic({ id: 'squares', order: 1 });
  addTopic({ id: 'cubes', order: 2, prerequisites: 'squares', body: 'See [this](squares).' });

  expect(content()).toMatchObject({ status: 0, stderr: '' });
  expect(output('catalogue')).toMatchObject({
    version: 2,
    topics: [{ id: 'squares' }, { id: 'cubes' }],
  });
  expect(formulaKeys('topic', 'cubes')).toEqual([
    '$3^2 = 9',
    '$a_1',
    '$a_2',
    '$a_3',
    '$a_4',
    'a',
    's^2',
  ]);
  expect(formulaKeys('practice', 'cubes')).toEqual(['$p = 2^2', '1', '2', '3', 'p', 'q', 't']);
  expect(formulaKeys('glossary')).toEqual(['e']);
  expect(JSON.parse(documentText('glossary')).terms.map(({ id }) => id)).toEqual([
    'side-of-cubes',
    'side-of-squares',
  ]);
  expect(documentText('topic', 'cubes')).toContain('Caf\\u00e9');
  expect(documentText('topic', 'cubes')).not.toContain('directives');
});

test('a rebuild compiles only what changed, and the digest follows the content', () => {
  publish('cubes', 'squares');
  addTopic({ id: 'squares', order: 1 });
  addTopic({ id: 'cubes', order: 2 });
  expect(content().stdout).toContain('Compiling 2 topics');
  const { digest } = output('catalogue');

  expect(content().stdout).not.toContain('Compiling');
  expect(output('catalogue').digest).toBe(digest);

  addTopic({ id: 'cubes', order: 2, body: 'New.' });
  expect(content().stdout).toContain('Compiling 1 topic');
  expect(output('catalogue').digest).not.toBe(digest);
});

test('every problem is reported at once with its file and line, and nothing is written', () => {
  const copied = 'The very same words '.repeat(4);
  publish('cubes', 'squares', 'lost', 'reused withdrawn');
  addTopic({ id: 'squares', prerequisites: 'cubes', body: `${copied}\n\n$\\nope$ θ [a](nowhere)` });
  addTopic(
    { id: 'cubes', prerequisites: 'squares; reused', body: `${copied}\n\n![A](main)` },
    { 'practice.md': topicFiles({ id: 'squares' })['practice.md'] }
  );
  addTopic(
    { id: 'unlisted', order: 3 },
    { 'figures.ts': 'export default { spare: { panels: [] } };' }
  );
  addTopic({ id: 'reused', order: 4 });

  const { status, stderr } = content();
  expect(status).toBe(1);
  for (const report of [
    'squares/topic.md:5: The order 1 is also at content/algebra/cubes/topic.md:5',
    'squares/topic.md:7: The prerequisites form a cycle: squares > cubes > squares',
    'squares/topic.md:11: This paragraph is also at content/algebra/cubes/topic.md:11',
    'squares/topic.md:13: In $\\nope$: ',
    'squares/topic.md:13: The typeface lacks "θ"',
    'squares/topic.md:13: No published topic has the id "nowhere"',
    'squares/practice.md:27: The term "Side of squares" is also at',
    'cubes/topic.md:7: No published topic has the id "reused"',
    'cubes/topic.md:13: figures.ts defines no figure "main"',
    'unlisted/figures.ts:1: topic.md never shows the figure "spare"',
    'unlisted/topic.md:1: Add the new id',
    'reused/topic.md:1: "reused" was withdrawn',
    'published-ids.txt:3: "lost" has no folder',
  ]) {
    expect(stderr).toContain(report);
  }
  expect(existsSync(outputFile('documents'))).toBe(false);
});

describe('with one unfinished topic', () => {
  beforeEach(() => {
    publish('cubes', 'squares', 'planned');
    addTopic({ id: 'squares', order: 1, prerequisites: 'cubes', body: '[Soon](planned)' });
    addTopic({ id: 'cubes', order: 2, body: 'An open $' });
  });

  test('checking by id reports on that topic alone and writes nothing for the app', () => {
    expect(content('squares')).toMatchObject({
      status: 0,
      stdout: expect.stringMatching(/squares: 310 words, 4 cards, .* 12 questions/),
    });
    expect(content('cubes', 'circles')).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/no folder .*circles[^]*cubes\/topic.md:11: A \$/),
    });
    expect(existsSync(outputFile('documents'))).toBe(false);
  });

  test('a draft leaves it out, names it, and drops it as a prerequisite', () => {
    expect(content('--draft')).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('Left out: cubes'),
    });
    expect(output('catalogue').topics.map(({ id }) => id)).toEqual(['squares']);
    expect(JSON.parse(documentText('topic', 'squares')).prerequisites).toEqual([]);
  });
});
