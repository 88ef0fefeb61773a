import BlobUtil from 'react-native-blob-util';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  body?: string;
  /** Sends this file as the body. */
  fromFile?: string;
  /** Replaces this file with the reply's body. */
  toFile?: string;
}

export interface HttpReply {
  status: number;
  /** By lower-case name. */
  headers: Record<string, string>;
  /** Empty if the request succeeded and had `toFile`. */
  text: string;
}

const STALLED_AFTER_MS = 60_000;

/** Rejects only if no whole reply came. Files never pass through JavaScript. */
export const send = async ({
  method,
  url,
  headers,
  body,
  fromFile,
  toFile,
}: HttpRequest): Promise<HttpReply> => {
  const task = BlobUtil.config(toFile ? { path: toFile } : {}).fetch(
    method,
    url,
    // On Android, a reply that is read as UTF-8 can arrive ahead of its status.
    { ...headers, 'RNFB-Response': 'base64' },
    fromFile ? BlobUtil.wrap(fromFile) : body,
  );

  // A download to a file has no timeout of its own.
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  const keepAlive = () => {
    clearTimeout(watchdog);
    watchdog = setTimeout(() => task.cancel(), STALLED_AFTER_MS);
  };
  task.progress(keepAlive);
  task.uploadProgress(keepAlive);
  keepAlive();

  try {
    const reply = await task;
    const info = reply.info();
    return {
      status: info.status,
      headers: Object.fromEntries(
        Object.entries<string>(info.headers).map(([name, value]) => [
          name.toLowerCase(),
          value,
        ]),
      ),
      text: toFile && info.status < 300 ? '' : await reply.text(),
    };
  } finally {
    clearTimeout(watchdog);
  }
};
