const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Imports point down: each folder may use itself and the folders listed for it. None lists dev/. */
const MAY_IMPORT = {
  app: ['features', 'components', 'services', 'localization', 'constants', 'domain'],
  features: ['components', 'services', 'localization', 'constants', 'domain'],
  components: ['services', 'localization', 'constants', 'domain'],
  localization: ['services', 'domain'],
  services: ['domain'],
  constants: [],
  domain: [],
  content: ['domain'],
  functions: ['domain'],
  scripts: ['functions', 'content', 'constants', 'domain'],
};
const FOLDERS = [...Object.keys(MAY_IMPORT), 'dev', 'test'];

const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: FOLDERS.filter((folder) => folder !== target && !allowed.includes(folder)),
  message: `${target}/ may import only from: ${allowed.join(', ') || 'itself'}.`,
}));

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['.local', '.expo', 'dist', 'test-results']),
  expo,
  {
    rules: {
      // TypeScript checks these, in a fraction of the time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', 300],
      'no-restricted-imports': [
        'error',
        ...['lodash', 'date-fns'].map((name) => ({
          name,
          message: 'Import by subpath, to keep the bundle small.',
        })),
      ],
    },
  },
  { files: ['localization/**', 'content/**'], rules: { 'max-lines': 'off' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
