import {
  GoogleSignin,
  type User,
} from '@react-native-google-signin/google-signin';

const APP_FOLDER = 'https://www.googleapis.com/auth/drive.appdata';

// The reply also has the user's name and e-mail address, which are never kept.
const grantsAppFolder = (reply: { data: User | null } | null) =>
  Boolean(reply?.data?.scopes.includes(APP_FOLDER));

const isSignedIn = async () =>
  grantsAppFolder(await GoogleSignin.signInSilently());

const signIn = async () => {
  await GoogleSignin.hasPlayServices();
  const reply = await GoogleSignin.signIn();
  if (reply.type === 'cancelled') return false;
  // The consent screen lets the user leave the Drive box unticked.
  return (
    grantsAppFolder(reply) ||
    grantsAppFolder(await GoogleSignin.addScopes({ scopes: [APP_FOLDER] }))
  );
};

export const createGoogleAccount = () => {
  GoogleSignin.configure({ scopes: [APP_FOLDER] });
  let token: string | null = null;

  const fetchToken = async () => {
    // Once access is withdrawn, getTokens would open a consent screen unasked.
    if (!(await isSignedIn())) throw new Error('Signed out');
    return (await GoogleSignin.getTokens()).accessToken;
  };

  return {
    connect: async ({ mayAsk }: { mayAsk: boolean }) => {
      token = null;
      const connected =
        (await isSignedIn().catch(() => false)) || (mayAsk && (await signIn()));
      if (!connected) throw new Error('Signed out');
    },
    canDisconnect: async () => GoogleSignin.hasPreviousSignIn(),
    // Not revokeAccess: Drive may delete the folder of an app that is removed.
    disconnect: async () => {
      token = null;
      await GoogleSignin.signOut();
    },
    token: async () => (token ??= await fetchToken()),
    /** Without this, Play services would hand out the expired token again. */
    dropToken: async () => {
      if (token) await GoogleSignin.clearCachedAccessToken(token);
      token = null;
    },
  };
};

export type GoogleAccount = ReturnType<typeof createGoogleAccount>;
