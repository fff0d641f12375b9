const babelJestPath = require.resolve('babel-jest', { paths: [require.resolve('jest-expo')] });

const pathAliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(assets|dev|test)/(.*)$': '<rootDir>/$1/$2',
};

/** `*.test.ts`: logic, adapters and repositories, in plain Node. */
const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/servers/'],
  transform: { '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [
    '/node_modules/(?!(@noble|@oslojs|@peculiar|asn1js|fast-check|pure-rand|hono|@hono|eventsource-parser|set-cookie-parser|@formatjs|intl-messageformat|react-intl)/)',
  ],
  moduleNameMapper: { '\\.(webp|mp4)$': '<rootDir>/test/fakes/bundled-asset.ts', ...pathAliases },
  setupFilesAfterEnv: ['<rootDir>/test/setup/logic.ts'],
};

/** Name prefixes of the packages that ship JSX, Flow, image assets or only ES modules. */
const untranspiledScreenPackages = [
  '@?react-native',
  '@?expo',
  '@?hono',
  '@formatjs',
  '@noble',
  '@shopify/flash-list',
  'eventsource-parser',
  'intl-messageformat',
  'react-intl',
  'set-cookie-parser',
  'simple-icons',
  'sonner-native',
  'standard-navigation',
];

/** `*.test.tsx`: screens and components, under a phone's Jest preset. */
function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    // The preset names no engine, so it would compile to the slower ES5 instead of what the phones run.
    transform: {
      '\\.[jt]sx?$': [
        babelJestPath,
        { babelrc: false, caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } },
      ],
    },
    // A global is slow to look up in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${untranspiledScreenPackages.join('|')}))`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper: {
      ...pathAliases,
      // The entries of this package are .mjs, which the preset does not transform.
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', 'react-native-unistyles/mocks'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/screens.ts'],
  };
}

module.exports = {
  projects: [logicProject, createScreenProject('ios'), createScreenProject('android')],
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1.5GB',
  // Freeing a heap of that size takes longer than the default 500 ms, after which Jest reports a leak.
  workerGracefulExitTimeout: 5_000,
};
