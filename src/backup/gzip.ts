import zlib from 'react-zlib-js';
import ZlibBuffer from 'react-zlib-js/buffer';

// The library takes bytes only as its own Buffer.
const asBuffer = (bytes: Uint8Array) =>
  ZlibBuffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

/** The default level takes nearly twice as long, to save a tenth. */
export const gzip = (bytes: Uint8Array) =>
  zlib.gzipSync(asBuffer(bytes), { level: 1 });

/** Cannot cap its output, so the caller bounds the input. */
export const gunzip = (bytes: Uint8Array) => zlib.gunzipSync(asBuffer(bytes));
