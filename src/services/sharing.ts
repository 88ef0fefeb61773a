export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Resolves when the share sheet closes. Another app may read the file later. */
  shareFile(path: string, type: 'csv' | 'tar'): Promise<void>;
  /** Resolves to the path of a temporary copy, which the caller removes. */
  pickFile(): Promise<string | null>;
}
