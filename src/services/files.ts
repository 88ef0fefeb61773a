/** Paths are absolute and have no `file://`. */
export interface Files {
  documentsDir: string;
  cacheDir: string;
  /** The address from which an Image can show the file. */
  imageUri(path: string): string;
  /** Null if there is no such file. */
  size(path: string): Promise<number | null>;
  /** The names in a folder; none if there is no such folder. */
  list(folder: string): Promise<string[]>;
  /** Does nothing if the folder exists. */
  makeFolder(folder: string): Promise<void>;
  /** The destination must not exist. */
  copy(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it exists. */
  remove(path: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Writes UTF-8, replacing the file. */
  writeText(path: string, text: string): Promise<void>;
}
