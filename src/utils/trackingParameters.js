const TRACKING_PARAMETER =
  /^(?:(?:utm|mtm|pk|hsa)_\w+|(?:fb|g|d|ms|tw|tt|y)clid|[gw]braid|igshid|igsh|mc_[ce]id|_hs(?:enc|mi)|mkt_tok|vero_id|oly_(?:anon|enc)_id|li_fat_id|_ga|_gl|ref_(?:src|url))(?:=|$)/i;

// These names are too short to be known as trackers on other sites.
const SHARE_ID_PARAMETER = /^si=/;
const SHARE_ID_HOST = /(?:^|\.)(?:youtube\.com|youtu\.be|spotify\.com)$/;

/** Returns the text of the WHATWG `url`, with the other parameters unchanged. */
export function removeTrackingParameters(url) {
  const hasShareId = SHARE_ID_HOST.test(url.hostname);
  const query = url.search
    .slice(1)
    .split('&')
    .filter(parameter => !TRACKING_PARAMETER.test(parameter))
    .filter(parameter => !(hasShareId && SHARE_ID_PARAMETER.test(parameter)))
    .join('&');
  return `${url.origin}${url.pathname}${query && `?${query}`}${url.hash}`;
}
