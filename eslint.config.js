const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const PHONE_FILES = ['index.ts', 'app/**', 'src/**'];
const DEV_ONLY_DIRECTORIES = ['dev', 'test', 'bench'];
const STATE_DIRECTORIES = ['src/session', 'src/sync', 'src/services', 'src/i18n', 'src/domain'];

/** Each directory, and the directories of app/ and src/ that it may import. */
const ALLOWED_IMPORTS = {
  'src/features': [
    'src/registers',
    'src/shared',
    'src/components',
    'src/hooks',
    'src/theme',
    'src/eventLoop',
    ...STATE_DIRECTORIES,
  ],
  'src/shared': ['src/eventLoop', 'src/components', 'src/hooks', 'src/theme', ...STATE_DIRECTORIES],
  'src/components': ['src/hooks', 'src/theme', ...STATE_DIRECTORIES],
  'src/hooks': ['src/theme', ...STATE_DIRECTORIES],
  'src/registers': ['src/eventLoop', 'src/services', 'src/i18n', 'src/domain'],
  'src/session': ['src/sync', 'src/services', 'src/i18n', 'src/domain'],
  'src/sync': ['src/services', 'src/domain', 'src/eventLoop'],
  'src/services': ['src/i18n', 'src/domain'],
  'src/i18n': ['src/domain'],
  'src/domain': [],
  'src/eventLoop': [],
  'src/theme': [],
  'functions/src': ['src/domain'],
};
const LAYER_DIRECTORIES = ['app', ...Object.keys(ALLOWED_IMPORTS)];

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: directory,
    from: LAYER_DIRECTORIES.filter(
      (other) => other !== directory && !allowedDirectories.includes(other),
    ),
    message: 'Imports run app → features → components → hooks → session → sync, services → domain.',
  })),
  {
    target: ['index.ts', 'app', 'src', 'functions/src', 'scripts'],
    from: DEV_ONLY_DIRECTORIES,
    message: 'Production code must work with dev/, test/ and bench/ deleted.',
  },
];

const HERMES_MESSAGE = 'Hermes lacks this.';
const LOCALE_MESSAGE = 'Locale APIs are slow on Android and vary with the OS version.';
const NUMBER_NAME_PATTERN = '/^(length|size|count)$|(Count|Paise|Ms|Days)$/';

const TEXT_NAME_PATTERN =
  '(aria-label|label|title|subtitle|message|description|placeholder|hint|error|text|caption|trailing|[a-z]+(Label|Title|Message))';
const BARE_TEXT_MESSAGE = 'Put the text in a catalogue of src/i18n, and call t.';
const ENGLISH_TEXT =
  ':matches(Literal[value=/^[A-Z][a-z]/], TemplateLiteral[quasis.0.value.raw=/^[A-Z][a-z]/])';

const PHONE_SYNTAX_RESTRICTIONS = [
  {
    selector: `JSXExpressionContainer > LogicalExpression[operator='&&']:matches([left.name=${NUMBER_NAME_PATTERN}], [left.property.name=${NUMBER_NAME_PATTERN}])`,
    message: 'This renders 0 outside <Text>, which fails on a phone. Compare with 0.',
  },
  {
    selector: "CallExpression[callee.name='t']:not(:function CallExpression)",
    message:
      'At module level, t keeps the language of the start. Store the key, or use a function.',
  },
];

const SCREEN_SYNTAX_RESTRICTIONS = [
  ...PHONE_SYNTAX_RESTRICTIONS,
  {
    selector: `Property[key.name=/^${TEXT_NAME_PATTERN}$/] > ${ENGLISH_TEXT}`,
    message: BARE_TEXT_MESSAGE,
  },
  {
    selector: `CallExpression[callee.name='showSnackbar'] > ${ENGLISH_TEXT}`,
    message: BARE_TEXT_MESSAGE,
  },
];

const VIEW_READ_RESTRICTION = {
  selector: "MemberExpression[object.name='view'][property.name!='library']",
  message: 'Read the view through a selector of src/domain.',
};

const LARGE_INDEX_IMPORTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>: the index adds 2 MB.',
  },
  ...['fraunces', 'work-sans', 'mukta', 'noto-serif-devanagari'].map((fontName) => ({
    name: `@expo-google-fonts/${fontName}`,
    message: 'Import one weight by its path.',
  })),
];

module.exports = defineConfig([
  globalIgnores(['build', 'functions/lib', 'android', 'ios', '**/.expo']),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      // tsc reports these, and the rules are slow because they parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
  },
  {
    // A Playwright fixture declares its dependencies by destructuring, even when it has none.
    files: ['test/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: LARGE_INDEX_IMPORTS }],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: `${HERMES_MESSAGE} Use services.generateId.` },
        { name: 'Intl', message: LOCALE_MESSAGE },
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        ...['localeCompare', 'toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map(
          (property) => ({ property, message: LOCALE_MESSAGE }),
        ),
        { object: 'Alert', property: 'alert', message: 'Use the themed dialog.' },
      ],
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX_RESTRICTIONS],
    },
  },
  {
    files: ['app/**', 'src/**/*.tsx', 'src/{components,features,hooks,shared}/**'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          message: BARE_TEXT_MESSAGE,
          'jsx-attributes': { include: [TEXT_NAME_PATTERN] },
          'should-validate-template': true,
          // Punctuation and digits, codes in camel case, and catalogue keys.
          words: { exclude: [/^\P{L}*$/u, /^[a-z]+([A-Z][a-z]+)+$/, /^\w+:[\w.]*$/] },
        },
      ],
      'no-restricted-syntax': ['error', ...SCREEN_SYNTAX_RESTRICTIONS],
    },
  },
  {
    files: ['src/features/**', 'src/shared/**'],
    // Presenters look up the records that a mutation names, and the export lists whole collections.
    ignores: [
      ...TEST_FILES,
      '**/presenter*.ts',
      '**/*Presenters.ts',
      '**/exportSheets{.ts,/**}',
      '**/libraryWorkbook.ts',
    ],
    rules: {
      'no-restricted-syntax': ['error', ...SCREEN_SYNTAX_RESTRICTIONS, VIEW_READ_RESTRICTION],
    },
  },
  {
    files: ['src/domain/**', 'src/registers/**', 'src/sync/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|@?firebase|node:)',
              message: 'This directory is plain TypeScript, with no platform imports.',
            },
          ],
        },
      ],
    },
  },
]);
