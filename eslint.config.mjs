import eslint from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** For each layer of `src/`, the other layers that it may import. */
const ALLOWED_LAYERS = {
  app: ['features'],
  features: ['connections', 'database', 'platform', 'ui', 'i18n'],
  connections: ['database', 'platform', 'sample'],
  database: ['platform'],
  platform: [],
  sample: [],
  ui: ['i18n'],
  i18n: [],
};

const layerZones = Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
  message: `src/${layer} may import only: ${allowedLayers.join(', ') || 'itself'}.`,
}));

const importZones = [
  ...layerZones,
  {
    target: ['./src/ui', './src/i18n'],
    from: './packages',
    except: ['./tree-shaken'],
    message: 'ui and i18n know nothing about services.',
  },
  { target: './packages', from: ['./src', './assets'], message: 'A package does not import the app.' },
  {
    target: ['./index.ts', './src', './packages', './terminal', './modules'],
    from: ['./dev', './test', './bench'],
    message: 'Production code does not import dev/, test/ or bench/.',
  },
];

const barrelImports = [
  '@sentry/browser',
  'd3-shape',
  'date-fns',
  'es-toolkit',
  'fflate',
  'lucide-react-native',
  'zod',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Metro bundles everything that a package exports. Import a subpath of it, or of @media-control/tree-shaken.',
}));

const previewSyntax = [
  { selector: "Literal[value='web']", message: 'Hand a stand-in in from dev/ instead of testing for the browser.' },
];

const designSyntax = [
  { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Take colours from the theme.' },
  { selector: 'JSXText[value=/[a-z]/i]', message: 'User-facing text goes through formatMessage.' },
];

/** What TypeScript's libraries declare, but Hermes and the polyfills of React Native and Expo do not provide. */
const missingInHermes = {
  globals: [
    'Atomics',
    'BroadcastChannel',
    'Buffer',
    'CompressionStream',
    'crypto',
    'DecompressionStream',
    'DisposableStack',
    'DOMParser',
    'EventSource',
    'Float16Array',
    'MessageChannel',
    'SharedArrayBuffer',
    'Temporal',
    'URLPattern',
    'WebAssembly',
    'Worker',
  ],
  members: {
    Array: ['fromAsync'],
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
    RegExp: ['escape'],
    Symbol: ['asyncDispose', 'dispose'],
    Uint8Array: ['fromBase64', 'fromHex'],
  },
  // On iOS, NumberFormat's formatToParts is unimplemented and crashes the app.
  methods: ['formatRange', 'formatToParts', 'getOrInsert', 'getOrInsertComputed', 'toBase64', 'toHex', 'toSorted'],
  // Each of these is ignored, or differs, on one platform.
  intlOptions: ['dayPeriod', 'fractionalSecondDigits', 'notation', 'roundingMode', 'signDisplay', 'unitDisplay'],
};

const HERMES_MESSAGE = 'Hermes does not support this on both platforms.';
const hermesGlobals = missingInHermes.globals.map((name) => ({ name, message: HERMES_MESSAGE }));
const hermesProperties = [
  ...Object.entries(missingInHermes.members).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
  ),
  ...missingInHermes.methods.map((property) => ({ property, message: HERMES_MESSAGE })),
];
const hermesSyntax = [
  ...missingInHermes.intlOptions.map((name) => `Property[key.name='${name}']`),
  "Property[key.name='style'][value.value='unit']",
  'Literal[regex.flags=/v/]',
].map((selector) => ({ selector, message: HERMES_MESSAGE }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'ios/', 'android/', 'test-results/']),
  eslint.configs.recommended,
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    plugins: { 'import-x': importX },
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: './tsconfig.json' })],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // An in-memory implementation of an asynchronous interface is `async` so that it rejects instead of throwing.
      '@typescript-eslint/require-await': 'off',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@media-control/**', group: 'external' },
            { pattern: '{@,@assets,@dev,@test}/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'import-x/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['{src,packages}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage', ...hermesGlobals],
      'no-restricted-imports': ['error', { paths: barrelImports, patterns: ['node:*'] }],
      'no-restricted-properties': ['error', ...hermesProperties],
    },
  },
  {
    files: ['packages/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: barrelImports, patterns: ['node:*', 'react', 'react-*', 'expo', 'expo-*'] },
      ],
    },
  },
  { files: ['packages/tree-shaken/**/*.ts'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/ui/theme/**', 'src/features/services/service-brands.ts'],
    rules: { 'no-restricted-syntax': ['error', ...previewSyntax, ...designSyntax, ...hermesSyntax] },
  },
  {
    files: [...TEST_FILES, 'test/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // Jest's asymmetric matchers are typed as `any`.
      '@typescript-eslint/no-unsafe-assignment': 'off',
      // Playwright reads a fixture's dependencies from its first parameter, which must be an object pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: TEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/consistent-test-it': ['error', { fn: 'test', withinDescribe: 'test' }],
      'jest/no-conditional-in-test': 'error',
    },
  },
);
