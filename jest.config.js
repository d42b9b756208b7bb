const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SUPPORT = '<rootDir>/src/__tests__/support';
const SOURCE_FILES = '\\.m?[jt]sx?$';
const PURE_SERVICE_TESTS =
  'src/__tests__/services/(config|formula|maths|quiz|search|text)/.*\\.test\\.ts$';
const COMMON_JS = [
  '@babel/plugin-transform-export-namespace-from',
  '@babel/plugin-transform-dynamic-import',
  '@babel/plugin-transform-modules-commonjs',
];

const shared = {
  roots: ['<rootDir>/src', '<rootDir>/scripts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@figures$': '<rootDir>/scripts/content/figures/kit.ts',
    '^expo-sqlite$': `${SUPPORT}/fakes/sqlite.ts`,
  },
};

function phoneProject(platform, preset, tests) {
  const { watchPlugins, ...settings } = preset;
  const { '\\.[jt]sx?$': babelJest, ...assetTransforms } = preset.transform;
  const babel = { ...babelJest[1], presets: ['babel-preset-expo'], plugins: [COMMON_JS[1]] };
  return {
    ...settings,
    ...shared,
    displayName: platform,
    moduleNameMapper: { ...preset.moduleNameMapper, ...shared.moduleNameMapper },
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    testMatch: [`<rootDir>/src/__tests__/**/${tests}`],
    testPathIgnorePatterns: [PURE_SERVICE_TESTS],
    transform: { ...assetTransforms, [SOURCE_FILES]: ['babel-jest', babel] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', '(.pnpm|lucide-react-native|')
    ),
    resolver: `${SUPPORT}/jest/resolver.js`,
    runtime: `${SUPPORT}/jest/runtime.js`,
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [`${SUPPORT}/jest/setup.ts`],
  };
}

module.exports = {
  // With a cold cache, the first launch in a file compiles the whole app.
  testTimeout: 180_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testRegex: ['scripts/__tests__/.*\\.test\\.ts$', PURE_SERVICE_TESTS],
      transform: {
        [SOURCE_FILES]: [
          'babel-jest',
          { presets: ['@babel/preset-typescript'], plugins: COMMON_JS },
        ],
      },
    },
    phoneProject('ios', iosPreset, '*.test.ts?(x)'),
    phoneProject('android', androidPreset, '*.flow.test.tsx'),
  ],
};
