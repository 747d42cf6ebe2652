const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'features', 'components', 'hooks', 'stores', 'services', 'core'];
const SHARED_DIRECTORIES = ['constants', 'types', 'utils'];
const FEATURES = ['library', 'editor', 'validation', 'export', 'outlineImport'];
const PRODUCTION_DIRECTORIES = [...LAYERS, ...SHARED_DIRECTORIES];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  ...FEATURES.map((feature) => ({
    target: `features/${feature}`,
    from: 'features',
    except: [feature],
    message: 'Features share stores and navigate by ID.',
  })),
  { target: SHARED_DIRECTORIES, from: LAYERS.filter((layer) => layer !== 'core') },
  { target: 'core', from: SHARED_DIRECTORIES },
  { target: [...PRODUCTION_DIRECTORIES, 'index.ts'], from: ['dev', 'test', 'scripts'] },
  {
    target: ['app', 'features', 'components', 'hooks', 'stores', 'services/!(device)/**'],
    from: 'services/device',
    message: 'Only an entry point imports the device services.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const MISSING_GLOBALS = ['Buffer', 'crypto', 'WebAssembly', 'FinalizationRegistry', 'Iterator'];
const MISSING_METHODS = ['toSorted', 'toBase64', 'transfer', 'resize', 'throwIfAborted'];
const MISSING_STATIC_MEMBERS = [
  ['Object', 'groupBy'],
  ['Map', 'groupBy'],
  ['Array', 'fromAsync'],
  ['Uint8Array', 'fromBase64'],
  ['Intl', 'RelativeTimeFormat'],
  ['Intl', 'PluralRules'],
  ['Intl', 'Segmenter'],
  ['Intl', 'ListFormat'],
];
const MISSING_SYNTAX_SELECTORS = [
  // Iterator helpers, such as map.values().filter(...).
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    '[object.callee.object.name!="Object"]' +
    '[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]',
  'Literal[regex.flags=/v/]',
  'NewExpression[callee.name="TextDecoder"] > Literal[value!="utf-8"]',
];

module.exports = defineConfig(
  globalIgnores(['android/', 'ios/', 'build/', 'dist/', '**/.expo/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      // These rules parse every imported package; tsc and Jest report the same errors.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['index.ts', ...PRODUCTION_DIRECTORIES.map((directory) => `${directory}/**`)],
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
        ...MISSING_STATIC_MEMBERS.map(([object, property]) => ({
          object,
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        ...MISSING_SYNTAX_SELECTORS.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
);
