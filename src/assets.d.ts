declare module '*.html' {
  const asset: number;
  export default asset;
}

declare module '*.pack' {
  const asset: number;
  export default asset;
}

declare module '*.wasm' {
  const asset: number;
  export default asset;
}

declare module '*.woff2' {
  const url: string;
  export default url;
}
