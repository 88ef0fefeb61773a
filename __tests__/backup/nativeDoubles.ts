import { readFileSync, writeFileSync } from 'node:fs';

const WRAPPED = 'wrapped://';

/** blob-util's requests, made by Node. */
export const blobUtil = {
  wrap: (path: string) => WRAPPED + path,
  config: ({ path }: { path?: string }) => ({
    fetch: (
      method: string,
      url: string,
      headers: Record<string, string>,
      sent?: string,
    ) => {
      const aborter = new AbortController();
      const request = async () => {
        const body = sent?.startsWith(WRAPPED)
          ? readFileSync(sent.slice(WRAPPED.length))
          : sent;
        const response = await fetch(url, {
          method,
          headers,
          body,
          redirect: 'manual',
          signal: aborter.signal,
        });
        const bytes = Buffer.from(await response.arrayBuffer());
        if (path) writeFileSync(path, bytes);
        // Phones pass on the server's own letter case.
        const named = [...response.headers].map(([name, value]) => [
          name.toUpperCase(),
          value,
        ]);
        return {
          info: () => ({
            status: response.status,
            headers: Object.fromEntries(named),
          }),
          text: () => (path ? Promise.resolve(String(bytes)) : String(bytes)),
        };
      };
      return Object.assign(request(), {
        progress: () => {},
        uploadProgress: () => {},
        cancel: () => aborter.abort(),
      });
    },
  }),
};

const newGoogleUser = () => ({
  asked: [] as string[],
  /** Null while signed out. */
  granted: null as string[] | null,
  answer: 'agrees' as 'agrees' | 'cancels' | 'unticks',
  screensShown: 0,
  tokenSerial: 1,
});

export const google = newGoogleUser();

export const resetGoogle = () => Object.assign(google, newGoogleUser());

const signedIn = () => ({ type: 'success', data: { scopes: google.granted } });

const showScreen = async () => {
  google.screensShown++;
  if (google.answer === 'cancels') return { type: 'cancelled', data: null };
  google.granted = google.answer === 'agrees' ? google.asked : [];
  return signedIn();
};

export const GoogleSignin = {
  configure: ({ scopes }: { scopes: string[] }) => (google.asked = scopes),
  hasPlayServices: async () => true,
  hasPreviousSignIn: () => google.granted !== null,
  signInSilently: async () =>
    google.granted
      ? signedIn()
      : { type: 'noSavedCredentialFound', data: null },
  signIn: showScreen,
  addScopes: showScreen,
  signOut: async () => (google.granted = null),
  // Play services hands out the same token until it is cleared.
  getTokens: async () => ({ accessToken: `token-${google.tokenSerial}` }),
  clearCachedAccessToken: async (token: string) => {
    if (token === `token-${google.tokenSerial}`) google.tokenSerial++;
  },
};
