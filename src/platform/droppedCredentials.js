import { parseHttpUrl } from '../utils/urls';

export const MAX_AUTHORIZED_REDIRECTS = 5;

export const hasSameOrigin = (firstUrl, secondUrl) =>
  parseHttpUrl(firstUrl)?.origin === parseHttpUrl(secondUrl)?.origin;

/**
 * iOS drops credentials on every redirect. Returns whether that can explain
 * `status`, so that the request should be repeated at `finalUrl`.
 */
export const wereCredentialsDropped = ({ url, finalUrl, status }) =>
  status === 401 && finalUrl !== url && hasSameOrigin(url, finalUrl);
