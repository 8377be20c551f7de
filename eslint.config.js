const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEVELOPMENT_CODE = {
  group: ['@dev/*', '@testing/*'],
  message: 'The release must build without dev/ and testing/.',
};
const UI_FRAMEWORKS = {
  group: ['react', 'react-native*', 'expo', 'expo-*', '@react-navigation/*'],
  message: 'This layer runs without React; device capabilities come from src/platform.',
};
const DATA_FRAMEWORKS = {
  group: ['firebase/*', 'drizzle-orm', 'zustand'],
  message: 'src/domain holds pure rules.',
};
const UNTHEMED_TEXT = {
  group: ['react-native'],
  importNames: ['Text', 'Alert'],
  message: 'Use Text or Dialog from src/components.',
};

/** Forbids `files` to import the directories of src/ in `layers` and the `patterns`. */
function restrictImports(files, layers, ...patterns) {
  const higherLayers = {
    group: layers.map((layer) => `@/${layer}/*`),
    message: 'A layer imports only the layers below it. See docs/architecture.md.',
  };
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE, higherLayers, ...patterns].filter((p) => p.group.length) },
      ],
    },
  };
}

const UI_LAYERS = ['navigation', 'features', 'components', 'hooks', 'theme'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'functions/lib', 'dev/public']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,dev,testing}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The TypeScript compiler checks what these rules check, without parsing node_modules again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports('src/**', [], UNTHEMED_TEXT),
  restrictImports('src/features/**', ['features'], UNTHEMED_TEXT),
  restrictImports('src/{components,hooks,theme}/**', ['navigation', 'features'], UNTHEMED_TEXT),
  restrictImports('src/components/Text.tsx', ['navigation', 'features']),
  restrictImports('src/services/**', UI_LAYERS, UI_FRAMEWORKS),
  restrictImports('src/db/**', [...UI_LAYERS, 'services', 'platform'], UI_FRAMEWORKS),
  restrictImports('src/platform/**', [...UI_LAYERS, 'services', 'db']),
  restrictImports(
    'src/domain/**',
    [...UI_LAYERS, 'services', 'db', 'platform'],
    UI_FRAMEWORKS,
    DATA_FRAMEWORKS,
  ),
]);
