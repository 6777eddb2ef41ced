module.exports = {
  // nativewind/babel also applies the worklets plugin that Reanimated needs.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod uses `export * as name`, which the React Native preset leaves as is.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
