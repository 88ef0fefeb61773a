import type { Files } from '../../src/services/files';
import type { FileType, Sharing } from '../../src/services/sharing';
import { temporaryPath } from '../standIns/files';

export interface SharedFile {
  name: string;
  type: FileType;
  /** The receiving app's copy, which outlives the one that was shared. */
  path: string;
}

export const createSharingStandIn = (files: Files, outbox: string) => {
  const sharedTexts: string[] = [];
  const sharedFiles: SharedFile[] = [];
  const toPick: string[] = [];

  const service: Sharing = {
    shareText: async text => {
      sharedTexts.push(text);
    },
    shareFile: async (from, type) => {
      const name = from.slice(from.lastIndexOf('/') + 1);
      const path = `${outbox}/${crypto.randomUUID()}-${name}`;
      await files.makeFolder(outbox);
      await files.copy(from, path);
      sharedFiles.push({ name, type, path });
    },
    pickFile: async () => {
      const chosen = toPick.shift();
      if (!chosen) return null;
      const copy = temporaryPath(files);
      await files.copy(chosen, copy);
      return copy;
    },
  };

  const controls = {
    texts: sharedTexts,
    files: sharedFiles,
    /** What the user chooses next. Without it, they back out. */
    willPick: (path: string) => {
      toPick.push(path);
    },
  };

  return { service, controls };
};
