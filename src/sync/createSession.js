import { ApiError } from '../api/ApiError';
import { AppError } from '../utils/errors';

/**
 * One sign-in. After `end()`, its requests and transactions reject, so that a
 * late response (401 included) cannot affect the next sign-in.
 */
export function createSession({ database, readToken, onTokenRejected }) {
  let isEnded = false;
  let token = null;

  function assertActive() {
    if (isEnded) {
      throw new AppError('session_ended', "You're signed out.");
    }
  }

  async function getToken() {
    // Read on first use: the keystore can be locked when the process starts.
    token ??= await readToken();
    assertActive();
    if (token === null) {
      throw new ApiError({ code: 'invalid_token' });
    }
    return token;
  }

  return {
    /** Returns the result of `sendRequest(token)`. */
    async request(sendRequest) {
      try {
        const response = await sendRequest(await getToken());
        assertActive();
        return response;
      } catch (error) {
        assertActive();
        if (error.code === 'invalid_token') {
          await onTokenRejected(error);
        }
        throw error;
      }
    },

    transaction: callback =>
      database.transaction(tx => {
        assertActive();
        return callback(tx);
      }),

    replaceToken(renewedToken) {
      token = renewedToken;
    },

    end() {
      isEnded = true;
    },
  };
}
