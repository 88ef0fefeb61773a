/** A folder may import only from those before it, and from `i18n` and `assets`. */
const FOLDER_ORDER = [
  'types',
  'config',
  'utils',
  'rules',
  'database',
  'services',
  'backup',
  'sheets',
  'store',
  'hooks',
  'components',
  'screens',
  'navigation',
];
const foldersAfter = name => FOLDER_ORDER.slice(FOLDER_ORDER.indexOf(name) + 1);
const inSrc = name => `./src/${name}`;

const ZONES = [
  ...FOLDER_ORDER.slice(0, -1).map(name => ({
    target: inSrc(name),
    from: [...foldersAfter(name).map(inSrc), './App.tsx'],
    message: `A folder imports only from those before it: ${FOLDER_ORDER.join(', ')}.`,
  })),
  {
    target: ['i18n', 'assets'].map(inSrc),
    from: foldersAfter('utils').map(inSrc),
    message: 'Every folder uses this one, so it stops at utils.',
  },
  {
    target: foldersAfter('store').map(inSrc),
    from: inSrc('database'),
    message: 'Reach the database through a thunk in src/store.',
  },
  {
    target: ['./index.js', './App.tsx', './src'],
    from: ['./dev', './__tests__', './e2e', './bench', './scripts'],
    message: 'Shipped code must work with the development tooling deleted.',
  },
];

const NATIVE_SERVICES = [
  'expo-*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-google-signin/*',
  'react-native-blob-util',
  'react-native-cloud-storage',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-permissions',
];

// These all work in Node and Chromium, so no test would catch them.
const HERMES_GAPS = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
].map(gap => ({ ...gap, message: 'Hermes does not have it.' }));

const BROWSER_AND_TEST_HOOKS = [
  {
    selector:
      ":matches(BinaryExpression, SwitchCase) > Literal[value='web'], CallExpression[callee.object.name='Platform'] Property[key.name='web']",
    message: 'Write for the phone, and hand in a stand-in from dev/.',
  },
  {
    selector:
      'JSXAttribute[name.name=/test-?id$/i], Property[key.name=/TestID$|^testID$/]',
    message: 'Tests find controls by role and name.',
  },
];

const COLOUR = String.raw`/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\()/i`;
const COLOUR_LITERALS = {
  selector: [
    `Literal[value=${COLOUR}]`,
    `TemplateElement[value.raw=${COLOUR}]`,
    ':matches(Property[key.name=/color$/i], JSXAttribute[name.name=/color$|^fill$|^stroke$/i]) > Literal[value=/^(white|black|gr[ae]y|red|green|blue|orange|yellow)$/]',
  ].join(', '),
  message: 'Colours are written once, in src/config.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: ZONES },
    ],
    // A render prop is called, not mounted, so a new one loses no state.
    'react/no-unstable-nested-components': ['warn', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      files: ['./index.js', './App.tsx', 'src/**/*.{ts,tsx}'],
      rules: {
        'no-console': 'error',
        'no-restricted-properties': [
          'error',
          ...HERMES_GAPS,
          {
            property: 'formatToParts',
            message: 'Hermes has it for numbers on Android only.',
          },
          { object: 'Alert', message: "Use the app's own dialog." },
        ],
        'no-restricted-syntax': [
          'error',
          ...BROWSER_AND_TEST_HOOKS,
          COLOUR_LITERALS,
        ],
      },
    },
    {
      files: ['src/config/*.ts'],
      rules: { 'no-restricted-syntax': ['error', ...BROWSER_AND_TEST_HOOKS] },
    },
    {
      files: ['./App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: 'src/services/**',
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: NATIVE_SERVICES,
                message: 'Phone facilities stay behind src/services.',
              },
            ],
          },
        ],
      },
    },
  ],
};
