// Metro turns an imported asset into a module id.
declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.wav' {
  const asset: number;
  export default asset;
}

declare module '*.sql' {
  const text: string;
  export default text;
}

// Outside the package's export map; see metro.config.js.
declare module 'expo-sqlite/web/worker';
