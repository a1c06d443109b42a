import { randomInt, randomUUID } from 'node:crypto';
import { HttpError } from './HttpError';

const RECENT_SIGN_IN_MS = 15 * 60 * 1000;

const normalizeEmail = email => email.trim().toLowerCase();

/** Unlike the real server, it has no rate limits and its codes do not expire. */
export function createAccountRoutes({ getTime, mailbox, onTokenRevoked }) {
  const usersByEmail = new Map();
  const signInsByToken = new Map();
  const codesByEmail = new Map();

  function authenticate(token) {
    const signIn = signInsByToken.get(token);
    if (!signIn || signIn.isRevoked) {
      throw new HttpError(401, 'invalid_token');
    }
    return signIn;
  }

  function revokeTokens(shouldRevoke) {
    for (const signIn of [...signInsByToken.values()].filter(shouldRevoke)) {
      signIn.isRevoked = true;
      onTokenRevoked(signIn.token);
    }
  }

  function createUser(email, password = null) {
    const user = { id: randomUUID(), email, password, isConfirmed: false };
    usersByEmail.set(email, user);
    return user;
  }

  function deleteUser(user) {
    user.isDeleted = true;
    usersByEmail.delete(user.email);
    revokeTokens(signIn => signIn.user === user);
  }

  function createSession(user, token = randomUUID()) {
    signInsByToken.set(token, { token, user, signedInAt: getTime() });
    return { token, userId: user.id, isEmailConfirmed: user.isConfirmed };
  }

  function sendCode(email) {
    const code = String(randomInt(100000, 1000000));
    codesByEmail.set(email, code);
    mailbox.unshift({ to: email, subject: `${code} is your code`, body: code });
  }

  function checkPassword(user, password) {
    if (user?.password !== password) {
      throw new HttpError(401, 'invalid_credentials');
    }
  }

  function claimAddress(email, { password, resetAccount }) {
    const user = usersByEmail.get(email);
    if (!user || user.isConfirmed) {
      return user ?? createUser(email);
    }
    if (resetAccount) {
      deleteUser(user);
      return createUser(email);
    }
    if (password === undefined) {
      throw new HttpError(409, 'account_unconfirmed');
    }
    checkPassword(user, password);
    return user;
  }

  const routes = {
    'POST /auth/signup'({ body }) {
      const email = normalizeEmail(body.email);
      if (usersByEmail.has(email)) {
        throw new HttpError(409, 'email_taken');
      }
      sendCode(email);
      return createSession(createUser(email, body.password));
    },

    'POST /auth/login'({ body }) {
      const user = usersByEmail.get(normalizeEmail(body.email));
      checkPassword(user, body.password);
      return createSession(user);
    },

    'POST /auth/link-request': ({ body }) =>
      sendCode(normalizeEmail(body.email)),

    'POST /auth/link-verify'({ body, token }) {
      const email = normalizeEmail(body.email);
      const signIn = token && authenticate(token);
      if (codesByEmail.get(email) !== body.code) {
        throw new HttpError(400, 'invalid_code');
      }
      const isRenewal = signIn?.user.email === email;
      const user = isRenewal ? signIn.user : claimAddress(email, body);
      codesByEmail.delete(email);
      user.isConfirmed = true;
      return createSession(user, isRenewal ? token : undefined);
    },

    'POST /auth/logout'({ token }) {
      const current = authenticate(token);
      revokeTokens(signIn => signIn === current);
    },

    'GET /account'({ token }) {
      const { user } = authenticate(token);
      return {
        userId: user.id,
        isEmailConfirmed: user.isConfirmed,
        hasPassword: user.password !== null,
      };
    },

    'PUT /account/password'({ body, token }) {
      const { user, signedInAt } = authenticate(token);
      if (getTime() - signedInAt > RECENT_SIGN_IN_MS) {
        throw new HttpError(403, 'recent_sign_in_required');
      }
      user.password = body.password;
      revokeTokens(signIn => signIn.user === user && signIn.token !== token);
    },

    'DELETE /account'({ token }) {
      if (!signInsByToken.get(token)?.user.isDeleted) {
        deleteUser(authenticate(token).user);
      }
    },
  };

  return { routes, authenticate };
}
