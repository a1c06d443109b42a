import cors from 'cors';
import express from 'express';
import { isLoopbackUrl } from '../standIns/shared/isLoopbackUrl.mjs';
import { getArtworkPng } from './artwork';
import { CREDENTIALS } from './createCatalog';
import { episodeRoutes } from './episodeRoutes';
import { FAULT_LABELS } from './faults';
import { feedRoutes } from './feedRoutes';

const EXPECTED_AUTHORIZATION = `Basic ${btoa(`${CREDENTIALS.username}:${CREDENTIALS.password}`)}`;

const allowLoopbackOrigins = cors({
  origin: (origin, callback) => callback(null, isLoopbackUrl(origin)),
  exposedHeaders: ['ETag', 'Content-Range', 'Retry-After'],
});

function requirePassword({ show, headers }, response, next) {
  if (
    show.access === 'password' &&
    headers.authorization !== EXPECTED_AUTHORIZATION
  ) {
    response
      .set('WWW-Authenticate', 'Basic realm="Supporters"')
      .sendStatus(401);
  } else {
    next();
  }
}

async function sendArtwork({ show }, response, next) {
  if (show.artworkUrl) {
    response.type('png').send(await getArtworkPng(show.slug));
  } else {
    next();
  }
}

/** The routes that the preview's control panel calls. */
function createControlRoutes(catalog) {
  const summarizeShow = ({ slug, title, feedUrl, faults }) => ({
    slug,
    title,
    feedUrl,
    faults,
  });
  return express
    .Router()
    .use(express.json())
    .get('/', (request, response) =>
      response.json({
        shows: catalog.listShows().map(summarizeShow),
        faultLabels: FAULT_LABELS,
      }),
    )
    .post('/:slug/episodes', ({ params, body }, response, next) =>
      // A JSON body needs a CORS preflight, which keeps other sites out.
      body ? response.json(catalog.publishEpisode(params.slug, body)) : next(),
    )
    .put('/:slug/faults', ({ params, body }, response) => {
      catalog.setFaults(params.slug, body);
      response.json(body);
    });
}

export function createPublisherApp(catalog, onRequest) {
  function loadShow(request, response, next) {
    request.show = catalog.findShow(request.params.slug);
    if (request.show) {
      next();
    } else {
      response.sendStatus(404);
    }
  }

  function reportRequest({ method, url, headers }, response, next) {
    onRequest({ method, url, headers });
    next();
  }

  return express()
    .use(allowLoopbackOrigins)
    .use('/control', createControlRoutes(catalog))
    .get('/', (request, response) =>
      response.type('text').send(
        catalog
          .listShows()
          .map(show => show.feedUrl)
          .join('\n'),
      ),
    )
    .use(reportRequest)
    .use('/tracker/shows', (request, response) =>
      response.redirect(`/shows${request.url}`),
    )
    .use('/shows/:slug', loadShow)
    .get('/shows/:slug/cover.png', sendArtwork)
    .use('/shows/:slug', requirePassword, feedRoutes)
    .use('/shows/:slug/episodes', episodeRoutes);
}
