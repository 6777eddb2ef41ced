// Packages that are published as ES modules, Flow or JSX.
const TRANSFORMED_PACKAGES = [
  '@bugsnag',
  '@gorhom',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'lucide-react-native',
  'nativewind',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  testMatch: ['**/*.test.{js,ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(android|build|ios|server|vendor)/'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  // Metro resolves these two packages to their source; their builds lack worklets.
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  clearMocks: true,
  // The first render in a test file also transforms React Native's lazy modules.
  testTimeout: 60_000,
};
