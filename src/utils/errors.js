const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left/i;

/** An expected failure, with a machine-readable code and text for the listener. */
export class AppError extends Error {
  constructor(code, userMessage, options) {
    super(`${code}: ${userMessage}`, options);
    this.name = 'AppError';
    this.code = code;
    this.userMessage = userMessage;
  }
}

export function isDiskFullError(error) {
  return DISK_FULL_PATTERN.test(`${error?.message} ${error?.cause?.message}`);
}

export function getUserMessage(error) {
  // drizzle wraps whatever a statement throws.
  const userMessage = error?.userMessage ?? error?.cause?.userMessage;
  if (userMessage) {
    return userMessage;
  }
  return isDiskFullError(error)
    ? 'Your phone is out of storage. Free up some space and try again.'
    : 'Something went wrong. Try again.';
}
