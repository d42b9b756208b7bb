import { spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  realpathSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';

const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'theme',
  'types',
];
const PATHS = 'import/no-restricted-paths';
const IMPORTS = 'no-restricted-imports';
const PROPERTIES = 'no-restricted-properties';
const SYNTAX = 'no-restricted-syntax';

/** A file, its code, and the rules that it breaks. */
const CASES = [
  ...LAYERS.map((layer) => [`src/${layer}/plain.ts`, 'export const a = 1;', []]),
  ...LAYERS.slice(1).flatMap((layer, above) => [
    [`src/${layer}/up.ts`, `import '@/${LAYERS[above]}/plain';`, [PATHS]],
    [`src/${LAYERS[above]}/down.ts`, `import '@/${layer}/plain';`, []],
  ]),
  ['scripts/plain.ts', 'export const a = [1].toSorted();', []],
  ['src/services/script.ts', "import '../../scripts/plain';", [PATHS]],
  ['src/hooks/one.ts', "export { b } from '@/hooks/two'; export const a = 1;", ['import/no-cycle']],
  ['src/hooks/two.ts', "export { a } from './one'; export const b = 1;", ['import/no-cycle']],
  ['src/services/sql.ts', "import 'expo-sqlite';", [IMPORTS]],
  ['src/services/database/sql.ts', "import 'expo-sqlite';", []],
  ['src/services/maths/react.ts', "import 'react';", [IMPORTS]],
  ['src/services/maths/native.ts', "import 'react-native';", [IMPORTS]],
  ['src/hooks/lucide.ts', "import 'lucide-react-native';", [IMPORTS]],
  ['src/hooks/dates.ts', "import 'date-fns';", [IMPORTS]],
  ['src/hooks/zod.ts', "import 'zod';", [IMPORTS]],
  ['src/hooks/fonts.ts', "import '@expo-google-fonts/lexend';", [IMPORTS]],
  ['src/hooks/parts.ts', "import 'zod/v3'; import 'lucide-react-native/icons/star';", []],
  ['src/hooks/alert.ts', "export { Alert } from 'react-native';", [IMPORTS]],
  ['src/hooks/sorted.ts', '[1].toSorted();', [PROPERTIES]],
  ['src/hooks/group.ts', 'Object.groupBy([], String);', [PROPERTIES]],
  ['src/hooks/map.ts', 'Map.groupBy([], String);', [PROPERTIES]],
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat'].map((name) => [
    `src/hooks/${name}.ts`,
    `new Intl.${name}();`,
    [PROPERTIES],
  ]),
  ['src/screens/hex.ts', "String('#fff');", [SYNTAX]],
  ['src/screens/rgba.ts', 'String(`rgba(0, 0, 0, ${1})`);', [SYNTAX]],
  ['src/screens/named.ts', "String({ backgroundColor: 'white' });", [SYNTAX]],
  ['src/screens/attribute.tsx', 'String(<path fill="black" />);', [SYNTAX]],
  ['src/theme/hex.ts', "String('#fff');", []],
  ['src/services/eval.ts', "eval('1');", ['no-eval']],
  ['src/services/function.ts', "new Function('1');", ['no-new-func']],
  ['src/services/timer.ts', "setTimeout('1');", ['no-implied-eval']],
  ['src/__tests__/any.ts', 'export type A = any;', ['@typescript-eslint/no-explicit-any']],
];

let project;
let results;

beforeAll(() => {
  project = realpathSync(mkdtempSync(join(tmpdir(), 'lint-')));
  for (const name of ['eslint.config.js', 'tsconfig.json', 'package.json'])
    cpSync(name, join(project, name));
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  for (const [file, code] of CASES) {
    mkdirSync(dirname(join(project, file)), { recursive: true });
    writeFileSync(join(project, file), code);
  }
  const command = 'npx --no -- eslint --format json src scripts';
  results = JSON.parse(spawnSync(command, { cwd: project, shell: true, encoding: 'utf8' }).stdout);
});

afterAll(() => rmSync(project, { recursive: true }));

it.each(CASES)('in %s, `%s` breaks %j', (file, _code, rules) => {
  const { messages } = results.find(({ filePath }) => filePath === join(project, file));
  expect(messages.map(({ ruleId }) => ruleId)).toEqual(rules);
});
