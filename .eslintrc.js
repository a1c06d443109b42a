const MISSING_IN_HERMES = 'Hermes does not provide it.';
const BROWSER_ONLY = 'The phone app has no browser APIs.';

const NATIVE_LIBRARIES = [
  '@d11/react-native-fast-image',
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@op-engineering/op-sqlite',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-background-fetch',
  'react-native-carplay',
  'react-native-keychain',
  'react-native-share',
  'react-native-track-player',
];
const UI_DIRECTORIES = [
  'components',
  'hooks',
  'navigation',
  'overlays',
  'screens',
  'theme',
];
const DOMAIN_DIRECTORIES = [
  'backup',
  'car',
  'downloads',
  'feeds',
  'library',
  'opml',
  'playback',
  'queue',
  'settings',
  'sync',
];

const toImportPatterns = directories =>
  directories.flatMap(name => [`../${name}/*`, `../../${name}/*`]);
const toFilePatterns = directories => directories.map(name => `src/${name}/**`);

function forbidImports(patterns) {
  const paths = ['date-fns', 'lucide-react-native'].map(name => ({
    name,
    message: 'Import by subpath, because Metro does not tree-shake.',
  }));
  return {
    'no-restricted-imports': [
      'error',
      { paths, patterns: ['**/dev/*', ...patterns] },
    ],
  };
}

const NATIVE_IMPORTS = [...NATIVE_LIBRARIES, '**/platform/*'];
const UI_IMPORTS = [
  ...NATIVE_IMPORTS,
  'react',
  'react-native',
  ...toImportPatterns([...UI_DIRECTORIES, 'store']),
];

const restrictGlobals = (names, message) =>
  names.map(name => ({ name, message }));

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['server/', 'android/', 'ios/', 'vendor/', '*.d.ts'],
  rules: {
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.jsx', '*.mjs'],
      parser: '@babel/eslint-parser',
    },
    {
      files: ['src/**', 'App.jsx', 'index.js'],
      rules: {
        ...forbidImports([]),
        'no-restricted-globals': [
          'error',
          ...restrictGlobals(
            ['TextDecoder', 'crypto', 'structuredClone', 'Buffer'],
            MISSING_IN_HERMES,
          ),
          ...restrictGlobals(
            ['document', 'window', 'localStorage', 'navigator'],
            BROWSER_ONLY,
          ),
          ...restrictGlobals(
            ['URL', 'URLSearchParams'],
            "React Native's version is not WHATWG-compliant; use utils/urls.",
          ),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { property: 'toSorted' },
            { object: 'Object', property: 'groupBy' },
            { object: 'Map', property: 'groupBy' },
            { object: 'Array', property: 'fromAsync' },
            { object: 'Intl', property: 'RelativeTimeFormat' },
            { object: 'Intl', property: 'PluralRules' },
          ].map(rule => ({ ...rule, message: MISSING_IN_HERMES })),
        ],
      },
    },
    {
      files: [...toFilePatterns([...UI_DIRECTORIES, 'store']), 'App.jsx'],
      rules: forbidImports(NATIVE_IMPORTS),
    },
    {
      files: toFilePatterns(DOMAIN_DIRECTORIES),
      rules: forbidImports(UI_IMPORTS),
    },
    {
      files: toFilePatterns(['api', 'storage', 'utils']),
      rules: forbidImports([
        ...UI_IMPORTS,
        ...toImportPatterns(DOMAIN_DIRECTORIES),
      ]),
    },
    {
      files: ['__tests__/**'],
      env: { jest: true, node: true },
    },
    {
      files: ['bench/**', 'dev/**', 'e2e/**', 'scripts/**', '*.config.*'],
      env: { browser: true, node: true },
    },
  ],
};
