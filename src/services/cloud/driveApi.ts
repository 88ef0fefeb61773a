import { t } from '../../i18n';
import { Refusal } from '../../utils/refusal';
import type { GoogleAccount } from './googleAccount';
import { send, type HttpReply, type HttpRequest } from './http';
import type { Sleep } from './sleep';

/** A failure that may pass. */
export class Hiccup extends Error {}

/** After about 1, 2, 4 and 8 seconds. */
const MOST_RETRIES = 4;

const reasonIn = ({ text }: HttpReply): string => {
  try {
    return JSON.parse(text).error.errors[0].reason;
  } catch {
    return '';
  }
};

const failureOf = (reply: HttpReply) => {
  const { status } = reply;
  const reason = reasonIn(reply);
  if (reason === 'storageQuotaExceeded')
    return new Refusal(t('backup.problems.cloudFull'));
  const mayPass =
    status === 429 ||
    status >= 500 ||
    /^(userR|r)ateLimitExceeded$/.test(reason);
  const message = `Drive answered ${status} ${reason}`;
  return mayPass ? new Hiccup(message) : new Error(message);
};

export const createDriveApi = (account: GoogleAccount, sleep: Sleep) => {
  const sendSigned = async (request: HttpRequest) => {
    const headers = {
      ...request.headers,
      Authorization: `Bearer ${await account.token()}`,
    };
    return send({ ...request, headers }).catch(error => {
      throw new Hiccup(String(error));
    });
  };

  return {
    /** Rejects unless the status is a success or one of those expected. */
    call: async (request: HttpRequest, expected: number[] = []) => {
      let reply = await sendSigned(request);
      if (reply.status === 401) {
        await account.dropToken();
        reply = await sendSigned(request);
      }
      if (reply.status < 300 || expected.includes(reply.status)) return reply;
      throw failureOf(reply);
    },
    /** Runs the work again after a hiccup, with exponential backoff. */
    patiently: async <Result>(work: (isRetry: boolean) => Promise<Result>) => {
      for (let retries = 0; ; retries++) {
        try {
          return await work(retries > 0);
        } catch (error) {
          if (!(error instanceof Hiccup) || retries === MOST_RETRIES)
            throw error;
          await sleep((2 ** retries + Math.random()) * 1000);
        }
      }
    },
  };
};

export type DriveApi = ReturnType<typeof createDriveApi>;
