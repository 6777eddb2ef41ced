/// <reference types="nativewind/types" />

declare module '*.css';

declare module '*.webp' {
  const source: import('react-native').ImageRequireSource;
  export default source;
}
