import { AppError, DISK_FULL_MESSAGE } from '../utils/errors';

const MESSAGES = {
  offline: "You're offline.",
  unreachable: "The publisher's server can't be reached.",
  timeout: "The publisher's server took too long to answer.",
  unauthorized: 'This feed needs a user name and password.',
  wrongCredentials: 'The publisher refused this user name and password.',
  insecure:
    'This feed needs a password, so its address must start with https://.',
  forbidden: 'The publisher refused access. A private link may have expired.',
  notFound: 'There is no feed at this address.',
  gone: 'The publisher has removed this feed.',
  rateLimited: "The publisher's server is busy. Try again later.",
  serverError: "The publisher's server has a problem. Try again later.",
  tooLarge: 'This feed is larger than the 50 MB limit.',
  webPage: 'This address is a web page, not a podcast feed.',
  notFeed: "This address isn't a podcast feed.",
  truncated: 'The feed arrived incomplete. Try again.',
  malformed: "The publisher's feed is damaged.",
  encoding: "The feed's text encoding isn't supported.",
  empty: 'This feed has no episodes.',
  invalidUrl: "That isn't a valid feed address.",
  diskFull: DISK_FULL_MESSAGE,
  unknown: "The episodes couldn't be saved. Try again.",
};

export const getFeedErrorMessage = errorCode =>
  MESSAGES[errorCode] ?? MESSAGES.unknown;

export const createFeedError = (errorCode, cause) =>
  new AppError(errorCode, getFeedErrorMessage(errorCode), { cause });
