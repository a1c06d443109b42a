import { lookup } from 'node:dns/promises';
import ipaddr from 'ipaddr.js';

export class ForbiddenTargetError extends Error {}

const isPublicAddress = address =>
  ipaddr.process(address).range() === 'unicast';

/** Throws unless `url` is HTTP(S) and names a host name, a public address or an allowed origin. */
export function checkTargetUrl(url, allowedOrigins) {
  if (!URL.canParse(url) || !/^https?:$/.test(new URL(url).protocol)) {
    throw new ForbiddenTargetError(`url must be an HTTP(S) URL: ${url}`);
  }
  const { hostname, origin } = new URL(url);
  const address = hostname.replace(/^\[|\]$/g, '');
  const isPrivate = ipaddr.isValid(address) && !isPublicAddress(address);
  if (isPrivate && !allowedOrigins.includes(origin)) {
    throw new ForbiddenTargetError(`${origin} is not a public address`);
  }
}

/** The socket's resolver, so that the checked addresses are the ones it connects to. */
export function lookUpPublicAddresses(hostname, options, callback) {
  lookup(hostname, { all: true }).then(entries => {
    if (entries.every(({ address }) => isPublicAddress(address))) {
      callback(null, entries);
    } else {
      callback(new ForbiddenTargetError(`${hostname} has a private address`));
    }
  }, callback);
}
