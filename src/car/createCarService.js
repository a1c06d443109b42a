import { createBackgroundTasks } from '../utils/createBackgroundTasks';
import { getUserMessage } from '../utils/errors';
import { subscribeToEvents } from '../utils/subscribeToEvents';
import { isPlaybackMessage } from './carErrors';
import { parseEpisodeId } from './carItems';
import { createTreeUpdater } from './createTreeUpdater';
import { findResumeEpisodeId, findSpokenEpisodeId } from './voiceSearch';

function findRequestedEpisodeId(context, { command, mediaId, query }) {
  if (command === 'playId') {
    return parseEpisodeId(mediaId);
  }
  const searchText = query?.trim();
  return searchText
    ? findSpokenEpisodeId(context, searchText)
    : findResumeEpisodeId(context);
}

/** Writes the browse tree, plays what the car asks for, and shows it playback errors. */
export function createCarService(context) {
  const { platform, events, playback, store } = context;
  const { car } = platform;
  const tree = createTreeUpdater(context);
  const requests = createBackgroundTasks(error =>
    car.showError(getUserMessage(error)),
  );
  let latestRequest = null;

  /** A search can wait for a pull, so a later request supersedes it. */
  async function playRequest(request) {
    latestRequest = request;
    const episodeId = await findRequestedEpisodeId(context, request);
    if (request === latestRequest) {
      await playback.playEpisode(episodeId);
    }
  }

  function showPlaybackError(message) {
    if (isPlaybackMessage(message)) {
      car.showError(message);
    }
  }

  // Playback replays the requests of a cold start before this service starts.
  const subscriptions = [
    subscribeToEvents(events, {
      carRequest: request => requests.add(playRequest(request)),
      notice: ({ message }) => showPlaybackError(message),
      playbackChanged: () =>
        showPlaybackError(store.getState().playback.errorMessage),
    }),
  ];

  return {
    start() {
      subscriptions.push(
        subscribeToEvents(events, {
          dataChanged: tree.requestUpdate,
          networkChanged: tree.requestUpdate,
          playbackChanged: tree.requestUpdate,
          refreshFinished: tree.requestUpdate,
        }),
      );
      tree.requestUpdate();
    },

    async stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      await tree.stop();
      await requests.waitUntilIdle();
    },

    /** Resolves once the requests so far are handled and the files are written. */
    async waitUntilIdle() {
      await requests.waitUntilIdle();
      await tree.waitUntilIdle();
    },
  };
}
