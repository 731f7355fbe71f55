const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

/** A server feature calls only features on a lower floor. */
const FLOORS = [
  ['messages'],
  ['access', 'billing'],
  ['lessons', 'payments', 'documents'],
  ['groups'],
  ['institution', 'students', 'reminders', 'reports'],
];

const floorZones = FLOORS.flatMap((features, floor) =>
  features.map((feature) => ({
    target: `./server/src/features/${feature}`,
    from: './server/src/features',
    except: [feature, ...FLOORS.slice(0, floor).flat()].map((name) => `./${name}`),
    message: 'A feature calls only features on a lower floor.',
  })),
);

const SOURCE = ['core/src/**/*.ts', 'server/src/**/*.ts', 'app/src/**/*.{ts,tsx}', 'app/index.ts'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'e2e/results/'] },
  expoConfig,
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: ['app/tsconfig.json', 'app/test/tsconfig.json', 'dev/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
      'import/ignore': ['node_modules'],
    },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: SOURCE,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: './app', from: './server', message: 'App and server meet only in core.' },
            { target: './server', from: './app', message: 'App and server meet only in core.' },
            { target: './core', from: ['./app', './server'], message: 'Core stands alone.' },
            {
              target: ['./app', './core', './server'],
              from: ['./dev', './e2e', './bench', './app/test', './core/test', './server/test'],
              message: 'The release works with dev tooling and tests deleted.',
            },
            {
              target: './app/src/components',
              from: './app/src/features',
              message: 'Shared components know no feature.',
            },
            ...floorZones,
          ],
        },
      ],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: ['app/src/api/**'],
    rules: { 'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest'] },
  },
  // Playwright reads a fixture's needs from this pattern, also when it has none.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['warn', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['**/*.config.{js,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
