const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Directories of `src`, from top to bottom. No layer imports a layer above it. */
const UI_LAYERS = [['App', 'platform/expo'], ['screens'], ['components'], ['hooks', 'stores']];
const CORE_LAYERS = [['services'], ['protocol', 'transport', 'database'], ['platform/interfaces']];
const LAYERS = [...UI_LAYERS, ...CORE_LAYERS];

const developmentImports = {
  regex: '^(@/)?(\\.\\./)+(dev|test|benchmarks|scripts)(/|$)',
  message: 'Source in src/ must not import development or test code.',
};
const testImports = { regex: '^(\\.\\./)+test/', message: 'Source in dev/ must not import test code.' };
const nonNativeImports = {
  regex: '^(node:|react-dom(/|$)|react-native-web(/|$))',
  message: 'This module is not available on a phone.',
};
const navigationImports = {
  regex: '^(@/|(\\.\\./)+)navigation(/|$)',
  allowTypeImports: true,
  message: 'src/navigation imports the screens, so lower layers may import only its types.',
};
const frameworkImports = {
  regex: '^(@?(react|expo)([-/]|$)|@tanstack/react-|zustand$|@/(theme|i18n)(/|$))',
  allowTypeImports: true,
  message: 'From src/services down, code must not load React, React Native or Expo. Use PlatformAdapters.',
};

function restrictImports(patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [developmentImports, nonNativeImports, ...patterns] },
    ],
  };
}

function createLayerConfig(layer) {
  const higherDirectories = LAYERS.slice(0, LAYERS.indexOf(layer)).flat();
  const higherLayerImports = {
    regex: `^(@/|(\\.\\./)+)(${higherDirectories.join('|')})(/|$)`,
    message: `${layer.join(', ')} must not import a higher layer: ${higherDirectories.join(', ')}.`,
  };
  const coreOnlyPatterns = CORE_LAYERS.includes(layer) ? [frameworkImports] : [];
  return {
    files: layer.map((directory) => `src/${directory}/**`),
    ignores: TEST_FILES,
    rules: restrictImports([higherLayerImports, navigationImports, ...coreOnlyPatterns]),
  };
}

const HERMES_MESSAGE = 'Hermes does not implement it.';

const restrictedGlobals = [
  ...['crypto', 'WebAssembly', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
  ...['window', 'document', 'navigator', 'location', 'localStorage', 'sessionStorage', 'indexedDB'].map(
    (name) => ({ name, message: 'A phone has no DOM.' }),
  ),
  ...['Buffer', 'process', 'global', '__dirname', '__filename'].map((name) => ({
    name,
    message: 'A phone has no Node globals.',
  })),
  ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
    name,
    message: 'Earshot makes no network requests.',
  })),
];

const restrictedProperties = [
  { property: 'toSorted' },
  { property: 'toBase64' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Uint8Array', property: 'fromHex' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const LETTERS = '/[A-Za-z]{2}/';
const TEXT_ATTRIBUTE =
  'JSXAttribute[name.name=/^(accessibility(Label|Hint)|aria-label|placeholder|title|label)$/]';

const restrictedSyntax = [
  {
    selector: 'Literal[regex.flags=/v/]',
    message: 'Hermes does not implement the regular expression flag v.',
  },
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]' +
      '[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]',
    message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
  },
  {
    selector:
      "BinaryExpression[left.property.name='OS'][right.value='web'], " +
      "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
    message: 'src/ targets phones only. Put browser behaviour in a fake in dev/.',
  },
  {
    selector: [
      `JSXText[value=${LETTERS}]`,
      `JSXElement > JSXExpressionContainer > Literal[raw=/^['"]/][value=${LETTERS}]`,
      `${TEXT_ATTRIBUTE} > Literal[value=${LETTERS}]`,
    ].join(', '),
    message: 'User-visible text belongs in the locale files.',
  },
];

const colorLiteralSyntax = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*|white|black)$/i]',
  message: 'Colours belong in src/theme.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'screenshots', 'test-results']),
  expoConfig,
  {
    // These rules parse every imported module, and tsc or Jest reports the same errors.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports([]),
      'no-restricted-globals': ['error', ...restrictedGlobals],
      'no-restricted-properties': ['error', ...restrictedProperties],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
    },
  },
  LAYERS.slice(1).map(createLayerConfig),
  {
    files: ['src/{components,screens}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...restrictedSyntax, colorLiteralSyntax] },
  },
  {
    files: ['dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [testImports] }] },
  },
  prettierConfig,
]);
