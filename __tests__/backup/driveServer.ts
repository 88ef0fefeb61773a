// Google Drive API v3 on the loopback address, after its guides on resumable
// uploads, the application data folder, partial downloads and errors.

import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface Asked {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

type Answer = [status: number, body?: object, headers?: Record<string, string>];

/** May answer in the server's place, or call `serve` and then hang up. */
type Mishap = (
  asked: Asked,
  serve: (asked: Asked) => Answer,
) => Answer | 'hang up' | false;

const GRAIN = 256 * 1024;

export const failure = (code: number, reason: string): Answer => [
  code,
  { error: { code, message: reason, errors: [{ domain: 'global', reason }] } },
];

export const startDriveServer = async () => {
  const sessions: { name: string; size: number; bytes: Buffer }[] = [];
  const drive = {
    origin: '',
    files: new Map<string, { name: string; bytes: Buffer }>(),
    validToken: 'token-1',
    log: [] as Asked[],
    mishap: (() => false) as Mishap,
  };

  const describe = (id: string, fields: string | null) => {
    const { name, bytes } = drive.files.get(id)!;
    const sha256Checksum = createHash('sha256').update(bytes).digest('hex');
    const all = { id, name, size: String(bytes.length), sha256Checksum };
    return Object.fromEntries(
      Object.entries(all).filter(([key]) =>
        (fields ?? 'id,name').includes(key),
      ),
    );
  };

  /** One file a page, after an empty first page. */
  const list = (query: URLSearchParams): Answer => {
    const ids =
      query.get('spaces') === 'appDataFolder' ? [...drive.files.keys()] : [];
    const page = Number(query.get('pageToken')?.replace('~+/=', '') ?? 0);
    const files = ids
      .filter((_, index) => index === page - 1)
      .map(id => describe(id, query.get('fields')));
    const hasMore =
      page < ids.length && query.get('fields')?.includes('nextPageToken');
    return [
      200,
      { files, nextPageToken: hasMore ? `~+/=${page + 1}` : undefined },
    ];
  };

  const openSession = ({ url, headers, body }: Asked): Answer => {
    const { name, parents } = JSON.parse(String(body));
    if (url.searchParams.get('uploadType') !== 'resumable')
      return failure(400, 'badRequest');
    if (String(parents) !== 'appDataFolder')
      return failure(403, 'insufficientFilePermissions');
    sessions.push({
      name,
      size: Number(headers['x-upload-content-length']),
      bytes: Buffer.alloc(0),
    });
    return [
      200,
      undefined,
      { Location: `${url}&upload_id=${sessions.length - 1}` },
    ];
  };

  const receive = ({ url, headers, body }: Asked): Answer => {
    const id = url.searchParams.get('upload_id')!;
    const session = sessions[Number(id)]!;
    const had = session.bytes.length;
    const range = body.length > 0 ? `${had}-${had + body.length - 1}` : '*';
    const isComplete = had + body.length === session.size;
    if (
      headers['content-range'] !== `bytes ${range}/${session.size}` ||
      (!isComplete && body.length % GRAIN > 0)
    ) {
      return failure(400, 'badRequest');
    }
    const { length } = (session.bytes = Buffer.concat([session.bytes, body]));
    if (!isComplete)
      return [
        308,
        undefined,
        length > 0 ? { Range: `bytes=0-${length - 1}` } : {},
      ];
    drive.files.set(id, session);
    return [200, describe(id, url.searchParams.get('fields'))];
  };

  const serve = (asked: Asked): Answer => {
    const { method, url, headers } = asked;
    if (headers.authorization !== `Bearer ${drive.validToken}`)
      return failure(401, 'authError');
    if (url.pathname === '/upload/drive/v3/files')
      return (method === 'POST' ? openSession : receive)(asked);
    if (url.pathname === '/drive/v3/files') return list(url.searchParams);

    const id = url.pathname.replace('/drive/v3/files/', '');
    const file = drive.files.get(id);
    if (!file) return failure(404, 'notFound');
    if (method === 'DELETE') {
      drive.files.delete(id);
      return [204];
    }
    if (url.searchParams.get('alt') !== 'media')
      return [200, describe(id, null)];
    const [first, last] = headers.range!.match(/\d+/g)!.map(Number);
    return [206, file.bytes.subarray(first, last! + 1)];
  };

  const server = createServer(async (request, response) => {
    const { method = '', headers } = request;
    const asked = {
      method,
      headers,
      url: new URL(request.url!, drive.origin),
      body: await buffer(request),
    };
    drive.log.push(asked);
    const answer = drive.mishap(asked, serve) || serve(asked);
    if (answer === 'hang up') return response.destroy();
    const [status, body, replyHeaders] = answer;
    response
      .writeHead(status, replyHeaders)
      .end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  drive.origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return Object.assign(drive, {
    close: () => server.close().closeAllConnections(),
  });
};

export type DriveServer = Awaited<ReturnType<typeof startDriveServer>>;
