import { AppError } from '../utils/errors';

const USER_MESSAGES = {
  unreachable:
    "Couldn't reach the server. Check your connection and try again.",
  account_unconfirmed: "This email has an account that isn't confirmed yet.",
  email_taken: 'This email already has an account. Sign in instead.',
  invalid_code: 'That code is wrong or has expired.',
  invalid_credentials: 'Wrong email or password.',
  invalid_token: 'You were signed out. Sign in again to sync.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  recent_sign_in_required: "Enter the code from your email to show it's you.",
  validation_failed: 'Check what you entered and try again.',
};
const DEFAULT_MESSAGE = 'The server is having trouble. Try again later.';

/**
 * A failed request. `code` is the server's error code, `unreachable` when no
 * response arrived, or `unexpected_response` when the body is not the API's.
 * The axios error is not kept as `cause`, because it holds the token.
 */
export class ApiError extends AppError {
  /** @param {Partial<import('./schema').components['schemas']['Error']>} body */
  constructor({ code = 'unexpected_response', fields = {}, serverTime }) {
    super(code, USER_MESSAGES[code] ?? DEFAULT_MESSAGE);
    this.name = 'ApiError';
    this.fields = fields;
    this.serverTime = serverTime ? Date.parse(serverTime) : null;
  }
}
