declare module '*.wav' {
  /** Metro's numeric asset identifier. */
  const assetId: number;
  export default assetId;
}
