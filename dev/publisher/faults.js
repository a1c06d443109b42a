/** Every fault that a show can have, with its label in the control panel. */
export const FAULT_LABELS = {
  feedTruncated: 'Feed: truncated',
  feedHtmlPage: 'Feed: an HTML page',
  feedEmpty: 'Feed: an empty channel',
  feedNotFound: 'Feed: 404',
  feedGone: 'Feed: 410',
  feedRateLimited: 'Feed: 429',
  feedStalled: 'Feed: never answers',
  feedUnreachable: 'Feed: connection reset',
  feedOversized: 'Feed: larger than 50 MB',
  feedIrregular: 'Feed: irregular dates, entities and enclosures',
  feedAtom: 'Feed: Atom',
  droppedItems: 'Feed: only the newest item remains',
  republishedItems: 'Feed: republishes 300 old items',
  changedGuids: 'Identity: every guid changes',
  duplicateItems: 'Identity: same guid and title, other audio',
  unsafeNames: 'Identity: an item with ../ in its guid and title',
  feedMoved: 'Move: itunes:new-feed-url',
  feedMovedToSelf: 'Move: new-feed-url points to itself',
  feedMovedToDeadUrl: 'Move: new-feed-url is dead',
  feedRedirected: 'Move: 301 to the new URL',
  oldFeedUrlGone: 'Move: 410 at the old URL only',
  audioEarlyClose: 'Audio: the connection closes early',
  audioLoginPage: 'Audio: 200 with a login page',
  audioOddUrl: 'Audio: URL with spaces, an accent and %23',
  audioRedirectChain: 'Audio: five redirects',
  audioEndsMidway: 'Audio: the stream ends midway',
  audioSlow: 'Audio: slow',
  audioStalled: 'Audio: stalls midway',
  audioNotFound: 'Audio: 404',
  audioUnreachable: 'Audio: connection reset',
};

export const ODD_FILE_NAME = 'café talk %231.wav';

export const LOGIN_PAGE =
  '<!doctype html><html><head><title>Sign in</title></head><body><h1>Sign in to continue</h1></body></html>';

/** Returns a middleware that lets the handler of a show's active fault answer. */
export const respondWithFault =
  handlersByFault => (request, response, next) => {
    const fault = request.show.faults.find(name => name in handlersByFault);
    if (fault) {
      return handlersByFault[fault](request, response);
    }
    next();
  };
