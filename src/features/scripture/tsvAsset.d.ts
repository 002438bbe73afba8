/** metro.config.js lists `tsv` among the asset extensions. */
declare module '*.tsv' {
  const moduleId: number;
  export default moduleId;
}
