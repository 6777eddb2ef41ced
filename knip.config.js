module.exports = {
  entry: [
    'index.js',
    'dev/browser/{index.tsx,webpack.config.js}',
    'dev/phone/index.js',
    'react-native.config.js',
    'services/native/*.android.ts',
  ],
  project: ['**/*.{js,ts,tsx}', '!{android,ios,server}/**'],
  ignore: ['services/api/generated.ts'],
  ignoreExportsUsedInFile: true,
  ignoreBinaries: ['poetry'],
};
