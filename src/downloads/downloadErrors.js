import { AppError, isDiskFullError } from '../utils/errors';

const MESSAGES = {
  diskFull: 'Your phone is out of storage.',
  fileMissing: 'The file was removed from this phone.',
  incomplete: 'The connection closed too early.',
  network: "Couldn't reach the publisher.",
  notFound: 'The publisher removed this episode.',
  server: "The publisher's server has a problem.",
  timeout: 'The publisher stopped responding.',
  unauthorized: 'The publisher refused access.',
  writeFailed: "Couldn't save the file.",
  wrongFileType: "The publisher didn't send audio.",
};

/** Returns the cause for a stored `downloads.errorCode`, in the listener's words. */
export const getDownloadErrorMessage = errorCode => MESSAGES[errorCode];

export const createDownloadError = (code, cause) =>
  new AppError(code, MESSAGES[code], { cause });

export function getStatusErrorCode(statusCode) {
  if (statusCode === 401 || statusCode === 403) {
    return 'unauthorized';
  }
  return statusCode === 404 || statusCode === 410 ? 'notFound' : 'server';
}

/** Classifies a rejection of `files.download`. */
export function getTransferErrorCode(error) {
  if (isDiskFullError(error)) {
    return 'diskFull';
  }
  return error.code === 'ETIMEDOUT' ? 'timeout' : 'network';
}

/** Errors that `fetchFile` did not classify come from the file system or the database. */
export function getDownloadErrorCode(error) {
  if (error instanceof AppError) {
    return error.code;
  }
  return isDiskFullError(error) ? 'diskFull' : 'writeFailed';
}
