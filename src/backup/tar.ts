import type { Files } from '../services/files';
import { damaged } from './problems';

const BLOCK = 512;
const END_MARK = 2 * BLOCK;

export interface TarHeader {
  /** ASCII, of at most 100 characters. */
  name: string;
  size: number;
}

/** Where each ustar field starts. */
const AT = {
  name: 0,
  mode: 100,
  size: 124,
  time: 136,
  sum: 148,
  type: 156,
  magic: 257,
};

const octal = (value: number, digits: number) =>
  `${value.toString(8).padStart(digits, '0')}\0`;

const MODE_AND_OWNERS = octal(0o644, 7) + octal(0, 7) + octal(0, 7);

const paddingAfter = (bytes: number) => (BLOCK - (bytes % BLOCK)) % BLOCK;

/** All that lies between one file and the next: padding, then a header. */
const leadIn = (
  position: number,
  { name, size }: TarHeader,
  seconds: number,
) => {
  const padding = paddingAfter(position);
  const bytes = new Uint8Array(padding + BLOCK);
  let sum = 0;
  const put = (at: number, text: string) => {
    for (let index = 0; index < text.length; index++) {
      sum += bytes[padding + at + index] = text.charCodeAt(index);
    }
  };
  put(AT.name, name);
  put(AT.mode, MODE_AND_OWNERS);
  put(AT.size, octal(size, 11));
  put(AT.time, octal(seconds, 11));
  put(AT.type, '0');
  put(AT.magic, 'ustar\x0000');
  // The sum counts its own field as spaces.
  put(AT.sum, ' '.repeat(8));
  put(AT.sum, octal(sum, 6));
  return bytes;
};

const leadOut = (position: number) =>
  new Uint8Array(paddingAfter(position) + END_MARK);

/** Writes plain files in ustar format, all with one time, in Unix seconds. */
export const createTarWriter = (
  files: Files,
  path: string,
  seconds: number,
) => {
  let position = 0;
  return {
    add: async (header: TarHeader, from: string) => {
      const before = leadIn(position, header, seconds);
      await files.appendBytes(path, before);
      await files.appendFile(path, from);
      position += before.length + header.size;
    },
    /** Resolves to the archive's size. */
    end: async () => {
      const after = leadOut(position);
      await files.appendBytes(path, after);
      return position + after.length;
    },
  };
};

/**
 * Reads only what the writer makes: each byte outside the files themselves must
 * be as expected. Null if the file is too short to be an archive.
 */
export const openTar = async (
  files: Files,
  path: string,
  size: number,
  workFolder: string,
) => {
  if (size < BLOCK) return null;
  const decoder = new TextDecoder();
  const cut = async (start: number, length: number, to: string) => {
    if (start + length > size) throw damaged();
    await files.slice(path, to, start, start + length);
  };
  const textAt = async (start: number, length: number, lane = 0) => {
    const piece = `${workFolder}/header-${lane}`;
    await cut(start, length, piece);
    return decoder.decode(await files.readBytes(piece));
  };
  const expectAt = async (start: number, bytes: Uint8Array, lane?: number) => {
    if ((await textAt(start, bytes.length, lane)) !== decoder.decode(bytes))
      throw damaged();
  };

  const head = await textAt(0, BLOCK);
  const field = (at: number) => head.slice(at, head.indexOf('\0', at));
  const seconds = parseInt(field(AT.time), 8);
  let position = 0;

  return {
    /** As the file claims it, unchecked. */
    first: { name: field(AT.name), size: parseInt(field(AT.size), 8) },
    shareRead: () => Math.min(1, position / size),
    /** Copies out the next file, which must have this header. Calls in different lanes may overlap. */
    extract: async (header: TarHeader, to: string, lane?: number) => {
      const start = position;
      const before = leadIn(start, header, seconds);
      position += before.length + header.size;
      await expectAt(start, before, lane);
      await cut(start + before.length, header.size, to);
    },
    end: async () => {
      const after = leadOut(position);
      if (position + after.length !== size) throw damaged();
      await expectAt(position, after);
    },
  };
};
