const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** From the top down. Each entry of src/ imports only itself and the rows below it. */
const LAYERS = [
  ['App.tsx'],
  ['navigation'],
  ['features'],
  ['components'],
  ['hooks'],
  ['theme'],
  ['services'],
  ['db', 'platform'],
  ['domain'],
];

const LAYER_ZONES = LAYERS.flatMap((names, index) =>
  names.map((name) => ({
    target: `src/${name}`,
    from: [
      'index.ts',
      ...LAYERS.slice(0, index + 1)
        .flat()
        .filter((otherName) => otherName !== name)
        .map((otherName) => `src/${otherName}`),
    ],
    message: 'A layer imports only the layers below it. See docs/architecture.md.',
  })),
);

const FEATURES = readdirSync('src/features').map((name) => `src/features/${name}`);

const FEATURE_ZONES = FEATURES.map((feature) => ({
  target: ['src/App.tsx', 'src/navigation', ...FEATURES.filter((other) => other !== feature)],
  from: feature,
  except: ['./index.ts'],
  message: 'Import a feature through its index.ts.',
}));

const RELEASE_ZONE = {
  target: ['index.ts', 'src'],
  from: ['bench', 'dev', 'e2e', 'emulator-tests', 'functions', 'phone-tests', 'testing'],
  message: 'The release must build from index.ts and src/ alone.',
};

const DATABASE_ZONE = {
  target: ['src/{components,navigation}/**', 'src/features/**/!(queries.ts)'],
  from: 'src/db',
  message: 'Only the queries.ts of a feature imports src/db.',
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
  message: 'Use Text or Dialog from src/components/ui.',
};
const QUERY_MUTATIONS = {
  group: ['@tanstack/react-query'],
  importNames: ['useMutation'],
  message: 'Use useAction.',
};

/** Metro bundles every module that an entry point re-exports, such as the locales of zod 4. */
const LARGE_ENTRY_POINTS = [
  { name: 'date-fns', message: 'Import each function from its own module.' },
  { name: 'zod', message: 'Import zod/v3.' },
];

/** Forbids `files` to import the large entry points and the packages in `patterns`. */
function restrictPackages(files, ...patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: LARGE_ENTRY_POINTS, patterns }] },
  };
}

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
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...LAYER_ZONES, ...FEATURE_ZONES, RELEASE_ZONE, DATABASE_ZONE] },
      ],
    },
  },
  restrictPackages('src/**', UNTHEMED_TEXT, QUERY_MUTATIONS),
  restrictPackages('src/components/ui/Text.tsx', QUERY_MUTATIONS),
  restrictPackages('src/{services,db}/**', UI_FRAMEWORKS),
  restrictPackages('src/domain/**', UI_FRAMEWORKS, DATA_FRAMEWORKS),
]);
