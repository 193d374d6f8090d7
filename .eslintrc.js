const APP = [
  'components',
  'platform',
  'services',
  'store',
  'stylesheets',
  'translation',
];
const LAYERS = [...APP, 'models', 'server', 'dev', 'test', 'bench'];

/** What each shipped folder may import besides itself. */
const MAY_IMPORT = {
  'App.tsx': [
    'components',
    'store',
    'services',
    'models',
    'stylesheets',
    'translation',
  ],
  'index.js': ['platform'],
  components: ['store', 'services', 'models', 'stylesheets', 'translation'],
  store: ['services', 'models', 'translation'],
  services: ['models', 'translation'],
  translation: ['models'],
  stylesheets: [],
  platform: ['services', 'models'],
  server: ['models'],
  models: [],
};

const zones = [
  ...Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
    target,
    from: LAYERS.filter(layer => layer !== target && !allowed.includes(layer)),
  })),
  {target: 'platform', from: 'services', except: ['ports.ts']},
];

const NATIVE_SERVICES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-blob-util',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-share',
  'react-native-sqlite-storage',
];

const NOT_IN_HERMES = 'Hermes does not have it.';

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['/android', '/ios', '/dist', '/test-results'],
  // React Native's source is Flow, which the TypeScript parser rejects.
  settings: {'import/ignore': ['node_modules']},
  rules: {
    curly: 'error',
    'no-void': ['error', {allowAsStatement: true}],
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', {basePath: __dirname, zones}],
    'import/order': [
      'error',
      {
        alphabetize: {order: 'asc', caseInsensitive: true},
        'newlines-between': 'never',
      },
    ],
    'react-native/no-color-literals': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/consistent-type-imports': [
          'error',
          {fixStyle: 'inline-type-imports'},
        ],
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        'no-dupe-class-members': 'off', // It mistakes overloads for duplicates.
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['App.tsx', 'models/**', ...APP.map(folder => `${folder}/**`)],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['Buffer', 'TextDecoder', 'crypto', 'structuredClone'].map(
            name => ({name, message: NOT_IN_HERMES}),
          ),
          {name: '__DEV__', message: 'The entry point hands stand-ins in.'},
        ],
        'no-restricted-properties': [
          'error',
          ...[
            {property: 'toSorted'},
            {object: 'Object', property: 'groupBy'},
            {object: 'Map', property: 'groupBy'},
            {object: 'Intl', property: 'DisplayNames'},
            {object: 'Intl', property: 'ListFormat'},
            {object: 'Intl', property: 'RelativeTimeFormat'},
            {object: 'Intl', property: 'Segmenter'},
            {property: 'formatRange'},
          ].map(member => ({...member, message: NOT_IN_HERMES})),
        ],
      },
    },
    {
      files: ['*'],
      excludedFiles: ['platform/**', 'test/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          ...NATIVE_SERVICES.map(name => ({
            name,
            message: 'Use the port in services/ports.ts.',
          })),
          {
            name: 'lucide-react-native',
            message: 'Import each icon from lucide-react-native/icons/.',
          },
          {
            name: 'react-native',
            importNames: ['Alert'],
            message: 'Use components/generic/Dialog.',
          },
        ],
      },
    },
  ],
};
