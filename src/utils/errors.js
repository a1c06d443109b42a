const DISK_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space/i;
const IO_ERROR_PATTERN = /I\/O error|SQLITE_IOERR|\bEIO\b|readonly database/i;

export const DISK_FULL_MESSAGE =
  'Your phone is out of storage. Free up some space and try again.';

/** An expected failure, with a machine-readable code and text for the listener. */
export class AppError extends Error {
  constructor(code, userMessage, options) {
    super(`${code}: ${userMessage}`, options);
    this.name = 'AppError';
    this.code = code;
    this.userMessage = userMessage;
  }
}

/** drizzle wraps whatever a statement throws. */
const matchesMessage = (pattern, error) =>
  pattern.test(`${error?.message} ${error?.cause?.message}`);

export const isDiskFullError = error =>
  matchesMessage(DISK_FULL_PATTERN, error);

export function getUserMessage(error) {
  const userMessage = error?.userMessage ?? error?.cause?.userMessage;
  if (userMessage) {
    return userMessage;
  }
  if (isDiskFullError(error)) {
    return DISK_FULL_MESSAGE;
  }
  return matchesMessage(IO_ERROR_PATTERN, error)
    ? "Couldn't use your phone's storage. Try again."
    : 'Something went wrong. Try again.';
}
