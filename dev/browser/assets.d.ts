/** webpack resolves an imported photo to its URL. */
declare module '*.jpg' {
  const url: string;
  export default url;
}
