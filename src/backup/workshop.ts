import type { Database } from '../database/open';
import type { OnProgress } from '../services/cloudBackup';
import type { Files } from '../services/files';
import type { PhotoFolder } from '../services/photoFolder';

export type Step =
  | 'connecting'
  | 'packing'
  | 'checking'
  | 'uploading'
  | 'downloading'
  | 'restoring';

/** What one backup or restore works with. */
export interface Workshop {
  db: Database;
  files: Files;
  photoFolder: PhotoFolder;
  /** For temporary files. It is removed when the job ends. */
  folder: string;
  /** Shows a step, and gives the function that reports its progress. */
  begin(step: Step): OnProgress;
}
