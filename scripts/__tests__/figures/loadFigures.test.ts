import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { figureSchema } from '@/types/figure';
import { loadFigures } from '../../content/figures';

const runTsx = (...args) =>
  spawnSync(process.execPath, [require.resolve('tsx/cli'), ...args], { encoding: 'utf8' });

test('a topic gives its figures by id, in the form that the app reads', async () => {
  const { figures, problems } = await loadFigures('content/geometry/pythagorean-theorem');
  expect(problems).toEqual([]);
  expect(figures.map((figure) => figureSchema.parse(figure).id)).toEqual(['main', 'proof']);
});

test('a folder without figures.ts gives none', async () => {
  expect(await loadFigures('docs')).toEqual({ figures: [], problems: [] });
});

test.each([
  ['a false mark', 's.rightAngle([1, 0], [0, 0], [1, 1]);', 4, '45.00°'],
  ['bad LaTeX', "s.text([0, 0], '\\\\nonsense');", 3, 'nonsense'],
  ['a syntax error', 's.point(;', 4, 'Unexpected'],
])('%s is reported with its file, line and cause', (_, statement, line, cause) => {
  mkdirSync('.cache', { recursive: true });
  const folder = mkdtempSync(path.join('.cache', 'figure-test-'));
  const file = path.join(folder, 'figures.ts');
  const source = [
    "import { figure, shape } from '@figures';",
    '',
    "export default { main: figure('A test.', shape({}, (s) => {",
    statement,
    '})) };',
  ];
  writeFileSync(file, source.join('\n'));
  // Under tsx, as in the build: Jest's own compiler words its errors differently.
  const script = `require('./scripts/content/figures').loadFigures(${JSON.stringify(folder)})
    .then(({ problems }) => console.log(JSON.stringify(problems)))`;
  const problems = JSON.parse(runTsx('--eval', script).stdout);
  rmSync(folder, { recursive: true });
  expect(problems).toEqual([{ file, line, message: expect.stringContaining(cause) }]);
});

test('the preview writes a PNG and names a topic that has no figures', () => {
  const { status, stdout, stderr } = runTsx(
    'scripts/content/figures/preview.ts',
    'logarithms',
    'no-such-topic'
  );
  expect(readFileSync(stdout.trim()).toString('ascii', 1, 4)).toBe('PNG');
  expect(stderr).toContain('No topic "no-such-topic"');
  expect(status).toBe(1);
});
