import { pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { Router } from 'express';
import { generateAudio, getAudioSize } from './audio';
import { LOGIN_PAGE, ODD_FILE_NAME, respondWithFault } from './faults';
import { listFeedEpisodes } from './listFeedEpisodes';
import { listChapters, renderTranscript, TRANSCRIPT_TYPES } from './timedText';

const AUDIO_FILE_NAMES = ['audio.wav', decodeURIComponent(ODD_FILE_NAME)];
const REDIRECT_COUNT = 5;
const SLOW_CHUNK_DELAY_MS = 200;
const MIDWAY_END_DELAY_MS = 5000;
const FAULT_POLL_INTERVAL_MS = 50;

/** Reads the faults before every chunk, so clearing one affects transfers in progress. */
async function* applyTransferFaults(chunks, { show, socket }, midpointBytes) {
  const hasFault = name => show.faults.includes(name) && !socket.destroyed;
  let sentBytes = 0;
  for (const chunk of chunks) {
    if (hasFault('audioSlow')) {
      await sleep(SLOW_CHUNK_DELAY_MS);
    }
    while (sentBytes >= midpointBytes && hasFault('audioStalled')) {
      await sleep(FAULT_POLL_INTERVAL_MS);
    }
    if (sentBytes >= midpointBytes && hasFault('audioEarlyClose')) {
      throw new Error('audioEarlyClose is active');
    }
    yield chunk;
    sentBytes += chunk.length;
  }
}

function sendAudio(request, response) {
  const { episode } = request;
  const size = getAudioSize(episode.durationSec);
  const ranges = request.range(size);
  if (ranges === -1) {
    response.set('Content-Range', `bytes */${size}`).sendStatus(416);
    return;
  }
  const { start, end } = ranges?.[0] ?? { start: 0, end: size - 1 };
  if (ranges?.[0]) {
    response.status(206).set('Content-Range', `bytes ${start}-${end}/${size}`);
  }
  response.set({
    'Accept-Ranges': 'bytes',
    'Cache-Control': 'no-store',
    'Content-Length': end - start + 1,
    'Content-Type': 'audio/wav',
  });
  const chunks = generateAudio(episode.durationSec, { start, end });
  // Players abandon ranges routinely, so a closed connection is not an error.
  pipeline(
    applyTransferFaults(chunks, request, size / 2 - start),
    response,
    () => {},
  );
}

function redirectThenSendAudio(request, response) {
  const hopCount = Number(request.query.hop ?? 0);
  if (hopCount < REDIRECT_COUNT) {
    response.redirect(`${request.baseUrl}${request.path}?hop=${hopCount + 1}`);
  } else {
    sendAudio(request, response);
  }
}

/**
 * The header states the whole duration, and the stream ends cleanly at half of
 * it. It is paced, because a player that has a complete response measures that.
 */
async function* generateHalfOfAudio(durationSec) {
  const range = { start: 0, end: getAudioSize(durationSec / 2) - 1 };
  yield* generateAudio(durationSec, range);
  await sleep(MIDWAY_END_DELAY_MS);
}

const respondWithAudioFault = respondWithFault({
  audioEndsMidway: ({ episode }, response) =>
    pipeline(
      generateHalfOfAudio(episode.durationSec),
      response.type('audio/wav'),
      () => {},
    ),
  audioLoginPage: (request, response) => response.send(LOGIN_PAGE),
  audioNotFound: (request, response) => response.sendStatus(404),
  audioUnreachable: request => request.socket.destroy(),
  audioRedirectChain: redirectThenSendAudio,
});

export const episodeRoutes = Router()
  .param('id', (request, response, next, id) => {
    const { show } = request;
    request.episode = [...show.episodes, ...listFeedEpisodes(show)].find(
      episode => episode.id === id,
    );
    next(request.episode ? undefined : 'router');
  })
  .param('fileName', (request, response, next, fileName) =>
    next(AUDIO_FILE_NAMES.includes(fileName) ? undefined : 'router'),
  )
  .get('/:id/chapters', ({ show, episode }, response) =>
    response.json({ version: '1.2.0', chapters: listChapters(show, episode) }),
  )
  .get('/:id/transcript', ({ show, episode }, response, next) =>
    show.transcriptFormat
      ? response
          .type(TRANSCRIPT_TYPES[show.transcriptFormat])
          .send(renderTranscript(show, episode))
      : next(),
  )
  .get('/:id/:fileName', respondWithAudioFault, sendAudio);
