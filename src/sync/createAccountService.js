import { getValue, setValue } from '../storage/keyValues';
import { resetSyncState } from '../storage/syncState';
import { AppError } from '../utils/errors';
import { createSession } from './createSession';

const STORAGE_KEY = 'account';
const TOKEN_KEY = 'accountToken';

export const INITIAL_ACCOUNT_STATE = {
  /** 'signedOut', 'signedIn', or 'expired' after the server rejected the token. */
  status: 'signedOut',
  /** The account that last synced this library. It outlives signing out. */
  userId: null,
  email: null,
  isEmailConfirmed: false,
  /** A different account whose sign-in awaits confirmSignIn or cancelSignIn. */
  pendingEmail: null,
};

/**
 * The database decides whether the device is signed in. The keystore cannot,
 * because iOS keeps its items when the app is uninstalled.
 */
export function createAccountService({
  platform: { keystore },
  database,
  api,
  events,
  publishState,
  reportError,
}) {
  let account = {};
  let session = null;
  let pendingSignIn = null;
  let isDeleting = false;

  async function saveAccount(db, changes) {
    const updated = { ...account, ...changes };
    await setValue(db, STORAGE_KEY, updated);
    account = updated;
  }

  function setSession(nextSession) {
    session?.end();
    session = nextSession;
    events.emit('sessionChanged', session);
  }

  function startSession() {
    setSession(
      createSession({
        database,
        readToken: () => keystore.get(TOKEN_KEY),
        onTokenRejected: expireSession,
      }),
    );
  }

  async function endSession(changes) {
    await saveAccount(database, { isEmailConfirmed: false, ...changes });
    setSession(null);
    publishState(account);
    await keystore.remove(TOKEN_KEY);
  }

  async function expireSession(error) {
    // Deletion revokes the token before its own response arrives.
    if (!isDeleting) {
      await endSession({ status: 'expired' });
      reportError(error);
    }
  }

  /** An unreachable server must not keep the listener signed in. */
  const revokeToken = token => api.logOut(token).catch(() => {});

  async function signOut() {
    const token = await keystore.get(TOKEN_KEY);
    await endSession({ status: 'signedOut', email: null });
    if (token) {
      await revokeToken(token);
    }
  }

  function setPendingSignIn(signIn) {
    pendingSignIn = signIn;
    publishState({ pendingEmail: signIn?.email ?? null });
  }

  async function completeSignIn({ token, userId, email, isEmailConfirmed }) {
    if (session) {
      await signOut();
    }
    await keystore.set(TOKEN_KEY, token);
    await database.transaction(async tx => {
      await resetSyncState(tx);
      const status = 'signedIn';
      await saveAccount(tx, { status, userId, email, isEmailConfirmed });
    });
    startSession();
    publishState(account);
    setPendingSignIn(null);
  }

  async function authenticate(sendRequest, form) {
    const signIn = { ...(await sendRequest(form)), email: form.email };
    if (account.userId && account.userId !== signIn.userId) {
      setPendingSignIn(signIn);
    } else {
      await completeSignIn(signIn);
    }
  }

  async function setEmailConfirmed(activeSession, isEmailConfirmed) {
    await activeSession.transaction(tx =>
      saveAccount(tx, { isEmailConfirmed }),
    );
    publishState(account);
  }

  return {
    async start() {
      account = (await getValue(database, STORAGE_KEY)) ?? {};
      publishState(account);
      if (account.status === 'signedIn') {
        startSession();
      }
    },

    stop: () => session?.end(),

    getSession: () => session,

    signUp: form => authenticate(api.signUp, form),

    signIn: form => authenticate(api.logIn, form),

    requestCode: email => api.requestCode({ email }),

    /** After `account_unconfirmed`, repeat with `password` or `resetAccount`. */
    signInWithCode: form => authenticate(api.verifyCode, form),

    confirmSignIn: () => completeSignIn(pendingSignIn),

    async cancelSignIn() {
      const { token } = pendingSignIn;
      setPendingSignIn(null);
      await revokeToken(token);
    },

    /** Confirms the address, and counts as a recent sign-in for setPassword. */
    async confirmEmail(code) {
      const activeSession = session;
      const renewed = await activeSession.request(token =>
        api.verifyCode({ email: account.email, code }, token),
      );
      await keystore.set(TOKEN_KEY, renewed.token);
      activeSession.replaceToken(renewed.token);
      await setEmailConfirmed(activeSession, renewed.isEmailConfirmed);
    },

    /** Learns whether the address was confirmed on another device. */
    async refreshAccount() {
      const activeSession = session;
      const { isEmailConfirmed } = await activeSession.request(api.getAccount);
      await setEmailConfirmed(activeSession, isEmailConfirmed);
    },

    setPassword: password =>
      session.request(token => api.setPassword({ password }, token)),

    signOut,

    async deleteAccount() {
      isDeleting = true;
      try {
        await session.request(api.deleteAccount).catch(cause => {
          throw new AppError('delete_failed', "Couldn't delete, try again", {
            cause,
          });
        });
        await endSession({ status: 'signedOut', email: null });
      } finally {
        isDeleting = false;
      }
    },
  };
}
