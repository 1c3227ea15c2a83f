const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const UI_LAYERS = ['components', 'context', 'hooks', 'navigation', 'screens'];
const REACT_PACKAGES = ['react', 'react-native', 'react-redux', 'expo[^/]*'];

const DEV_IMPORT = {
  regex: '(^|/)dev/',
  message: 'Release code must not import from dev/. The dev entry point injects its fakes.',
};

const RAW_PRIMITIVES = {
  name: 'react-native',
  importNames: ['Alert', 'Pressable', 'Text', 'TextInput', 'TouchableOpacity'],
  message: 'Use Dialog, Touchable, Text or TextField from components/.',
};

/** Returns a config that forbids `files` to import from the directories or packages in `roots`. */
function restrictImports(files, roots, paths = []) {
  const layerImports = roots.map((root) => ({
    regex: `^${root}(/|$)`,
    message: 'Imports point one way: screens → store → domain → content.',
  }));
  return {
    files,
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': ['error', { paths, patterns: [DEV_IMPORT, ...layerImports] }],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'build', 'server', 'test-results', '**/*.d.ts'] },
  expoConfig,
  prettierConfig,
  {
    settings: {
      'import/resolver': {
        node: { paths: ['src'], extensions: ['.js', '.ios.js', '.android.js', '.json'] },
      },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.config.js', '{benchmarks,e2e,plugins,scripts}/**', 'dev/testing/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', 'dev/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['index.js', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'Release code must not branch on the web platform.',
        },
      ],
    },
  },
  restrictImports(['index.js', 'src/**'], []),
  restrictImports(['src/{navigation,screens}/**'], [], [RAW_PRIMITIVES]),
  restrictImports(['src/{components,context,hooks}/**'], ['screens']),
  restrictImports(['src/services/**'], [...UI_LAYERS, 'store']),
  restrictImports(['src/store/**'], [...UI_LAYERS, ...REACT_PACKAGES]),
  restrictImports(['src/domain/**'], [...UI_LAYERS, ...REACT_PACKAGES, 'services', 'store']),
  restrictImports(
    ['src/{content,utils}/**'],
    [...UI_LAYERS, ...REACT_PACKAGES, 'services', 'store', 'domain'],
  ),
]);
