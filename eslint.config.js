const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/tests/**', '**/bench/**'],
  message: 'The release must work without dev/, tests/ and bench/.',
};
const DEVICE_IMPORTS = {
  group: ['axios', 'expo', 'expo-*', 'react-native-share', '@react-native-community/*'],
  message: 'Reach the network through src/api and the device through src/services.',
};
const UI_IMPORTS = {
  group: ['react', 'react-native'],
  message: 'This layer is plain TypeScript, so that it also runs in Node.',
};
const NAVIGATOR_IMPORTS = {
  group: ['@/navigation/*'],
  allowTypeImports: true,
  message: 'A feature imports only the types of the routes.',
};
const PROJECT_IMPORTS = { group: ['@/*', '../*'], message: 'src/domain imports no other layer.' };

/** The layers of docs/architecture.md, from the top. */
const LAYERS = [
  ['navigation'],
  ['features'],
  ['forms', 'components', 'hooks'],
  ['session', 'store'],
  ['documents', 'i18n', 'theme'],
  ['sync', 'database', 'api'],
  ['services'],
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_IMPORTS, ...patterns] },
      ],
    },
  };
}

function restrictLayerImports(directory, patterns = []) {
  const layerIndex = LAYERS.findIndex((layer) => layer.includes(directory));
  const upperDirectories = LAYERS.slice(0, layerIndex).flat();
  const upwardImports = {
    group: upperDirectories.map((name) => `@/${name}`),
    message: `src/${directory} imports no layer above it.`,
  };
  return restrictImports([`src/${directory}/**`], [upwardImports, ...patterns]);
}

module.exports = defineConfig([
  globalIgnores(['server/', 'artifacts/', '**/dist/', '**/.expo/', 'src/api/generated/']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.recommended],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // tsc checks what these rules check.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.ts', 'src/**'], []),
  restrictImports(['src/features/**'], [DEVICE_IMPORTS, NAVIGATOR_IMPORTS]),
  [
    'forms',
    'components',
    'hooks',
    'session',
    'store',
    'documents',
    'i18n',
    'theme',
    'services',
  ].map((directory) => restrictLayerImports(directory)),
  ['sync', 'database', 'api'].map((directory) => restrictLayerImports(directory, [UI_IMPORTS])),
  restrictImports(['src/domain/**'], [PROJECT_IMPORTS, UI_IMPORTS]),
]);
