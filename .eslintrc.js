const TEST_FILES = ['**/*.test.{js,ts,tsx}', 'test-utils/**', 'jest.setup.js'];

// Each layer may import only from the layers after it.
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services', 'utils'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message:
    'Imports run one way: screens, components, hooks, store, services and utils.',
}));

const APP_PATHS = [
  'App.tsx',
  'components',
  'hooks',
  'locales',
  'navigation',
  'screens',
  'store',
  'theme',
  'utils',
];

const entryPointZones = [
  {
    target: [...APP_PATHS, 'index.js', 'services'],
    from: ['dev', 'e2e', 'test-utils'],
    message: 'Release code must not import development code.',
  },
  {
    target: [...APP_PATHS, 'dev/browser'],
    from: 'services/native',
    message: 'Only phone entry points import services/native; use AppServices.',
  },
  {
    target: ['services/*.{ts,tsx}', 'services/api/**'],
    from: 'services/native',
    message: 'Only phone entry points import services/native; use AppServices.',
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    '/android/',
    '/build/',
    '/ios/',
    '/server/',
    '/vendor/',
    '/services/api/generated.ts',
  ],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: [...layerZones, ...entryPointZones] },
    ],
    'no-restricted-imports': [
      'error',
      {
        paths: [{ name: 'react-native-web', message: 'Import react-native.' }],
      },
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          "ImportDeclaration[source.value='lucide-react-native'][importKind='value']",
        message:
          'Import lucide-react-native/icons/<name>: the index bundles every icon.',
      },
    ],
    'no-void': ['error', { allowAsStatement: true }],
    // Measured sizes and safe-area insets cannot be NativeWind classes.
    'react-native/no-inline-styles': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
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
      files: TEST_FILES,
      env: { jest: true },
      rules: { 'import/no-restricted-paths': 'off' },
    },
    { files: ['dev/browser/**'], env: { browser: true } },
    {
      files: ['*.config.{js,ts}', 'benchmarks/**', 'e2e/**', 'scripts/**'],
      env: { node: true, es2022: true },
    },
  ],
};
