// `npm run build:assets` generates this module. The declaration serves type checks before that.
declare module '*/generated/pageScript.json' {
  const bundledScript: string;
  export default bundledScript;
}
