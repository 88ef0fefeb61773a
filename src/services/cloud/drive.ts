import { z } from 'zod';
import type { Files } from '../files';
import { createDriveApi } from './driveApi';
import { createDriveTransfer } from './driveTransfer';
import type { CloudFile, CloudFolder } from './folder';
import { createGoogleAccount } from './googleAccount';
import type { Sleep } from './sleep';

const FILE_FIELDS = 'id,name,size,sha256Checksum';

const fileSchema = z.object({
  id: z.string(),
  name: z.string(),
  // Sent as text, and not at all for a folder.
  size: z.coerce.number().default(0),
  sha256Checksum: z.string().optional(),
});

const pageSchema = z.object({
  files: z.array(fileSchema).default([]),
  nextPageToken: z.string().optional(),
});

/** The hidden folder that Google Drive keeps for this app alone. */
export const createDriveFolder = (
  origin: string,
  files: Files,
  sleep: Sleep,
): CloudFolder => {
  const account = createGoogleAccount();
  const api = createDriveApi(account, sleep);
  const transfer = createDriveTransfer(api, files);
  const address = (path: string, query: Record<string, string>) =>
    `${origin}${path}?${new URLSearchParams(query)}`;

  const readPage = async (pageToken?: string) => {
    const url = address('/drive/v3/files', {
      spaces: 'appDataFolder',
      fields: `nextPageToken,files(${FILE_FIELDS})`,
      ...(pageToken && { pageToken }),
    });
    const { text } = await api.patiently(() =>
      api.call({ method: 'GET', url }),
    );
    return pageSchema.parse(JSON.parse(text));
  };

  return {
    connect: account.connect,
    canDisconnect: account.canDisconnect,
    disconnect: account.disconnect,
    list: async () => {
      const found: CloudFile[] = [];
      let pageToken: string | undefined;
      // A page can be short, or even empty, without being the last.
      do {
        const page = await readPage(pageToken);
        found.push(...page.files);
        pageToken = page.nextPageToken;
      } while (pageToken);
      return found;
    },
    put: async (name, bundle, onProgress) => {
      const sent = await files.sha256(bundle.path);
      const json = await transfer.upload(
        address('/upload/drive/v3/files', {
          uploadType: 'resumable',
          fields: FILE_FIELDS,
        }),
        { name, parents: ['appDataFolder'] },
        bundle,
        onProgress,
      );
      // Drive promises the checksum only "if available".
      const {
        id,
        size,
        sha256Checksum = sent,
      } = fileSchema.parse(JSON.parse(json));
      return { id, intact: size === bundle.bytes && sha256Checksum === sent };
    },
    download: ({ id, bytes }, to, onProgress) =>
      transfer.download(
        address(`/drive/v3/files/${id}`, { alt: 'media' }),
        bytes,
        to,
        onProgress,
      ),
    remove: async id => {
      const url = `${origin}/drive/v3/files/${id}`;
      await api.patiently(() => api.call({ method: 'DELETE', url }, [404]));
    },
  };
};
