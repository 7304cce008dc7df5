declare module '*.db' {
  const assetId: number;
  export default assetId;
}
