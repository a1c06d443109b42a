const transform = { '^.+\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest' };

const ES_MODULE_PACKAGES = [
  '@exodus/bytes',
  '@noble',
  'dom(elementtype|handler|utils|-serializer)',
  'entities',
  'htmlparser2',
  'p-limit',
  'yocto-queue',
];

const REACT_NATIVE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@d11',
  '@dr.pogodin',
  '@gorhom',
  '@notifee',
  '@op-engineering',
  '@shopify',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-redux',
];

const ignoreAllExcept = packages => [
  `node_modules/(?!(${packages.join('|')})/)`,
];

const common = {
  transform,
  modulePathIgnorePatterns: ['<rootDir>/server/.venv'],
};

module.exports = {
  testTimeout: 30000,
  projects: [
    {
      ...common,
      displayName: 'services',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/platform/'],
      transformIgnorePatterns: ignoreAllExcept(ES_MODULE_PACKAGES),
    },
    {
      ...common,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: [
        '<rootDir>/__tests__/**/*.test.jsx',
        '<rootDir>/__tests__/platform/**/*.test.js',
      ],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      transformIgnorePatterns: ignoreAllExcept([
        ...ES_MODULE_PACKAGES,
        ...REACT_NATIVE_PACKAGES,
      ]),
    },
  ],
};
