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
const FEATURE_IMPORTS = {
  group: ['@/features/*'],
  message: 'Features import the layers below them, never the reverse.',
};
const UI_IMPORTS = {
  group: ['react', 'react-native', '@/components/*', '@/hooks/*', '@/session/*', '@/store/*'],
  message: 'This layer is plain TypeScript, so that it also runs in Node.',
};
const PROJECT_IMPORTS = { group: ['@/*', '../*'], message: 'src/domain imports no other layer.' };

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
  restrictImports(['src/features/**'], [DEVICE_IMPORTS]),
  restrictImports(
    ['src/{components,documents,forms,hooks,i18n,services,session,store,theme}/**'],
    [FEATURE_IMPORTS],
  ),
  restrictImports(['src/{api,database,sync}/**'], [FEATURE_IMPORTS, UI_IMPORTS]),
  restrictImports(['src/domain/**'], [PROJECT_IMPORTS, UI_IMPORTS]),
]);
