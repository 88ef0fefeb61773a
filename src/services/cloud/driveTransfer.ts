import type { BundleFile, OnProgress } from '../cloudBackup';
import type { Files } from '../files';
import { Hiccup, type DriveApi } from './driveApi';
import type { HttpReply } from './http';

/** Drive wants a multiple of 256 KiB. */
const PIECE_BYTES = 8 * 1024 * 1024;

const TAR = 'application/x-tar';
const INCOMPLETE = 308;
const EXPIRED = 404;
const MOST_SESSIONS = 2;

/** No Range header means that nothing has arrived. */
const bytesReceived = ({ headers }: HttpReply) =>
  Number(/-(\d+)$/.exec(headers.range ?? '')?.[1] ?? -1) + 1;

/** Moves files in pieces, so that a broken connection costs one piece at most. */
export const createDriveTransfer = (
  { call, patiently }: DriveApi,
  files: Files,
) => {
  const besideFile = async <Result>(
    path: string,
    work: (piece: string) => Promise<Result>,
  ) => {
    const piece = `${path}.piece`;
    try {
      return await work(piece);
    } finally {
      await files.remove(piece);
    }
  };

  const openSession = async (url: string, metadata: object, bytes: number) => {
    const { headers } = await patiently(() =>
      call({
        method: 'POST',
        url,
        headers: {
          'Content-Type': 'application/json; charset=UTF-8',
          'X-Upload-Content-Type': TAR,
          'X-Upload-Content-Length': String(bytes),
        },
        body: JSON.stringify(metadata),
      }),
    );
    if (!headers.location) throw new Error('Drive opened no session');
    return headers.location;
  };

  /** Resolves to the reply that ended the session. */
  const fillSession = (
    url: string,
    { path, bytes }: BundleFile,
    onProgress: OnProgress,
  ) =>
    besideFile(path, async piece => {
      const put = (range: string, fromFile?: string) => {
        const headers = {
          'Content-Range': `bytes ${range}/${bytes}`,
          'Content-Type': TAR,
        };
        return call({ method: 'PUT', url, headers, body: '', fromFile }, [
          INCOMPLETE,
          EXPIRED,
        ]);
      };
      let sent = 0;
      const advance = async (isRetry: boolean) => {
        if (isRetry) {
          // Any part of the last piece may have arrived.
          const standing = await put('*');
          if (standing.status !== INCOMPLETE || bytesReceived(standing) > sent)
            return standing;
        }
        const end = Math.min(bytes, sent + PIECE_BYTES);
        await files.slice(path, piece, sent, end);
        const reply = await put(`${sent}-${end - 1}`, piece);
        if (reply.status === INCOMPLETE && bytesReceived(reply) <= sent) {
          throw new Hiccup('Drive kept nothing of a piece');
        }
        return reply;
      };
      for (;;) {
        const reply = await patiently(advance);
        if (reply.status !== INCOMPLETE) return reply;
        sent = bytesReceived(reply);
        onProgress(sent / bytes);
      }
    });

  return {
    /** A resumable upload, which makes no file until its last byte. Resolves to the file's JSON. */
    upload: async (
      url: string,
      metadata: object,
      bundle: BundleFile,
      onProgress: OnProgress,
    ) => {
      for (let sessions = 0; sessions < MOST_SESSIONS; sessions++) {
        const session = await openSession(url, metadata, bundle.bytes);
        const { status, text } = await fillSession(session, bundle, onProgress);
        if (status !== EXPIRED) return text;
      }
      throw new Error('Drive keeps ending the upload');
    },
    download: (
      url: string,
      bytes: number,
      to: string,
      onProgress: OnProgress,
    ) =>
      besideFile(to, async toFile => {
        for (let received = 0; received < bytes;) {
          const last = Math.min(bytes, received + PIECE_BYTES) - 1;
          const headers = { Range: `bytes=${received}-${last}` };
          received += await patiently(async () => {
            await call({ method: 'GET', url, headers, toFile });
            const size = await files.size(toFile);
            if (!size) throw new Hiccup('Drive sent nothing');
            return size;
          });
          await files.appendFile(to, toFile);
          onProgress(received / bytes);
        }
      }),
  };
};
