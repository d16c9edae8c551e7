import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** Imports run one way. Types may cross, since they leave no trace at run time. */
const layer = (files, forbidden, message) => ({
  files,
  ignores: [...tests, '**/*.js'],
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [{ regex: forbidden, message, allowTypeImports: true }] },
    ],
  },
});

export default defineConfig(
  { ignores: ['**/dist/**', '**/.expo/**', 'data*/**', 'test-results/**', 'playwright-report/**'] },
  expo,
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.recommended] },
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // The type checker resolves imports; these rules would do it again, slowly.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: tests,
    rules: { '@typescript-eslint/no-explicit-any': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  {
    files: ['frontend/**/*.tsx'],
    ignores: tests,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'label',
              'title',
              'subtitle',
              'overline',
              'placeholder',
              'hint',
              'message',
              'aria-label',
              'accessibilityLabel',
            ],
          },
          callees: {
            exclude: ['t', '.*field', 'format\\..*', 'router\\..*', '.*\\.run', 'set[A-Z].*', 'on[A-Z].*'],
          },
          'object-properties': { include: ['label', 'title', 'message', 'confirmLabel'] },
          words: { exclude: [/^[^\p{L}]*$/u] },
        },
      ],
    },
  },
  layer(['domain/src/**'], '^(node:|react|expo|@hub/)', 'The domain is pure: no I/O and no React.'),
  layer(['frontend/app/**', 'frontend/components/**'], '^@/(services|store)/', 'Screens go through hooks.'),
  layer(['frontend/hooks/**'], '^@/(app|components)/', 'Hooks do not import screens.'),
  layer(['frontend/store/**'], '^@/(app|components|hooks)/', 'Stores sit below hooks.'),
  layer(
    ['frontend/services/**', 'frontend/utils/**'],
    '^@/(app|components|hooks|store)/',
    'Services sit below stores.',
  ),
  layer(
    ['backend/src/controllers/**'],
    '/(repositories|db)/|^drizzle-orm',
    'Controllers go through services.',
  ),
  layer(['backend/src/services/**'], '/controllers/', 'Services sit below controllers.'),
  layer(['backend/src/repositories/**'], '/(controllers|services)/', 'Repositories sit below services.'),
  layer(['backend/src/db/**'], '/(controllers|services|repositories)/', 'The database is the lowest layer.'),
);
