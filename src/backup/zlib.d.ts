declare module 'react-zlib-js' {
  const zlib: {
    gzipSync(buffer: Uint8Array, options?: { level: number }): Uint8Array;
    gunzipSync(buffer: Uint8Array): Uint8Array;
  };
  export default zlib;
}

declare module 'react-zlib-js/buffer' {
  const ZlibBuffer: {
    from(memory: ArrayBufferLike, offset: number, length: number): Uint8Array;
  };
  export default ZlibBuffer;
}
