module.exports = {
  entry: [
    'dev/browser/{index.tsx,webpack.config.js}',
    'dev/browser/assets.d.ts',
    'dev/phone/index.js',
    'e2e/**/*.{benchmark,capture,spec}.ts',
    'services/native/*.android.ts',
  ],
  project: ['**/*.{js,ts,tsx}', '!{android,ios,server}/**'],
  ignore: ['services/api/generated.ts'],
  ignoreExportsUsedInFile: true,
  ignoreBinaries: ['adb', 'poetry'],
  // The preview's webpack alias is its only reference.
  ignoreDependencies: ['react-native-web'],
};
