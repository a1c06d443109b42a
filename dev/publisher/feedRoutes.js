import { Router } from 'express';
import { FEED_TOKEN } from './createCatalog';
import { LOGIN_PAGE, respondWithFault } from './faults';
import { renderAtom, renderIrregularRss, renderRss } from './renderFeed';

const OVERSIZED_PADDING_BYTES = 55 * 1024 * 1024;

/** Express adds the ETag and answers conditional requests with 304. */
function sendFeed(response, xml) {
  const { show, headers } = response.req;
  // fetch adds `no-cache` to conditional requests, and Express then never sends 304.
  delete headers['cache-control'];
  response.set('Last-Modified', new Date(show.modifiedAt).toUTCString());
  response.type('application/rss+xml').send(xml);
}

function renderTruncatedRss(show) {
  const xml = renderRss(show);
  return xml.slice(0, xml.length / 2);
}

const renderOversizedRss = show =>
  renderRss(show).replace(
    '<item>',
    `${' '.repeat(OVERSIZED_PADDING_BYTES)}<item>`,
  );

const sendRendered = render => (request, response) =>
  sendFeed(response, render(request.show));

const respondWithFeedFault = respondWithFault({
  feedTruncated: sendRendered(renderTruncatedRss),
  feedEmpty: sendRendered(show => renderRss({ ...show, episodes: [] })),
  feedOversized: sendRendered(renderOversizedRss),
  feedIrregular: sendRendered(renderIrregularRss),
  feedAtom: sendRendered(renderAtom),
  feedHtmlPage: (request, response) => response.send(LOGIN_PAGE),
  feedNotFound: (request, response) => response.sendStatus(404),
  feedGone: (request, response) => response.sendStatus(410),
  feedRateLimited: (request, response) =>
    response.set('Retry-After', '60').sendStatus(429),
  feedStalled: () => {},
  feedUnreachable: request => request.socket.destroy(),
});

const respondWithOldUrlFault = respondWithFault({
  feedRedirected: (request, response) =>
    response.redirect(301, request.show.movedFeedUrl),
  oldFeedUrlGone: (request, response) => response.sendStatus(410),
});

function requireToken({ show, query }, response, next) {
  if (show.access === 'token' && query.token !== FEED_TOKEN) {
    response.sendStatus(403);
  } else {
    next();
  }
}

export const feedRoutes = Router()
  .get('/feed.xml', respondWithOldUrlFault)
  .get(
    ['/feed.xml', '/moved.xml'],
    requireToken,
    respondWithFeedFault,
    ({ show, query }, response) =>
      sendFeed(response, renderRss(show, Number(query.page) || 1)),
  );
