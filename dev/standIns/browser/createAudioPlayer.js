import { createPlayerEmitter } from '../shared/createPlayerEmitter';
import { isRemoteUrl } from './createRouter';

const PROGRESS_INTERVAL_MS = 1000;
const OFFLINE_MESSAGE = 'Source error: the device is offline';

function getBufferedSec({ buffered, currentTime }) {
  for (let index = 0; index < buffered.length; index += 1) {
    if (buffered.end(index) >= currentTime) {
      return buffered.end(index);
    }
  }
  return currentTime;
}

/** The player adapter over an audio element, which it appends to the document. */
export function createAudioPlayer({ network, getRequestUrl, fetchResource }) {
  const emitter = createPlayerEmitter();
  const audio = document.body.appendChild(new Audio());
  let track = null;
  let options = null;
  let playWhenReady = false;
  // Reported while the element has no media: during loading and after an error.
  let detachedProgress = { positionSec: 0, durationSec: 0, bufferedSec: 0 };

  const hasMedia = () => Boolean(track) && emitter.getState() !== 'loading';
  const isStreamOffline = () =>
    Boolean(track) && isRemoteUrl(track.url) && !network.isConnected();

  const getProgress = () =>
    hasMedia()
      ? {
          positionSec: audio.currentTime,
          durationSec: Number.isFinite(audio.duration) ? audio.duration : 0,
          bufferedSec: getBufferedSec(audio),
        }
      : detachedProgress;

  function detachMedia(progress) {
    detachedProgress = { durationSec: 0, bufferedSec: 0, ...progress };
    playWhenReady = false;
    audio.removeAttribute('src');
    audio.load();
  }

  function fail(message) {
    detachMedia(getProgress());
    track = null;
    emitter.emit({ type: 'error', message });
    emitter.setState('idle');
  }

  /** An audio element cannot send headers, so such audio is fetched first. */
  async function getSourceUrl({ url, headers }) {
    if (isStreamOffline()) {
      throw new Error(OFFLINE_MESSAGE);
    }
    if (Object.keys(headers ?? {}).length === 0) {
      return getRequestUrl(url);
    }
    const response = await fetchResource(url, { headers });
    return URL.createObjectURL(await response.blob());
  }

  async function load(nextTrack) {
    track = nextTrack;
    detachMedia({ positionSec: track.startSec ?? 0 });
    setRate(track.rate ?? audio.playbackRate);
    emitter.setState('loading');
    getSourceUrl(nextTrack).then(
      sourceUrl => track === nextTrack && audio.setAttribute('src', sourceUrl),
      error => track === nextTrack && fail(error.message),
    );
  }

  async function play() {
    playWhenReady = true;
    if (isStreamOffline()) {
      fail(OFFLINE_MESSAGE);
    } else if (hasMedia()) {
      // A later pause or load rejects the promise; media errors arrive as events.
      audio.play().catch(() => {});
    }
  }

  async function pause() {
    playWhenReady = false;
    audio.pause();
  }

  async function seekTo(positionSec) {
    if (hasMedia()) {
      audio.currentTime = positionSec;
    } else {
      detachedProgress = { ...detachedProgress, positionSec };
    }
  }

  async function setRate(rate) {
    audio.defaultPlaybackRate = rate;
    audio.playbackRate = rate;
  }

  async function unload() {
    track = null;
    detachMedia({ positionSec: 0 });
    emitter.setState('idle');
  }

  audio.onloadedmetadata = () => {
    audio.currentTime = detachedProgress.positionSec;
    emitter.setState(playWhenReady ? 'buffering' : 'paused');
    if (playWhenReady) {
      play();
    }
  };
  audio.onplaying = () => emitter.setState('playing');
  audio.onwaiting = () => audio.paused || emitter.setState('buffering');
  audio.onpause = () => audio.ended || emitter.setState('paused');
  audio.onerror = () => fail(audio.error.message || 'Source error');
  audio.onended = () => {
    const { positionSec, durationSec } = getProgress();
    playWhenReady = false;
    emitter.emit({ type: 'ended', positionSec, durationSec });
    if (hasMedia()) {
      emitter.setState('paused');
    }
  };

  setInterval(() => {
    if (emitter.getState() === 'playing' && !audio.paused) {
      emitter.emit({ type: 'progress', ...getProgress() });
    }
  }, PROGRESS_INTERVAL_MS);

  network.subscribe(() => {
    if (isStreamOffline() && emitter.getState() !== 'paused') {
      fail(OFFLINE_MESSAGE);
    }
  });

  return {
    load,
    play,
    pause,
    seekTo,
    setRate,
    async setVolume(volume) {
      audio.volume = volume;
    },
    unload,
    getProgress: async () => getProgress(),
    async configure(nextOptions) {
      options = nextOptions;
    },
    supportsSkipSilence: false,
    subscribe: emitter.subscribe,

    getSnapshot: () => ({
      state: emitter.getState(),
      track,
      ...getProgress(),
      rate: audio.playbackRate,
      volume: audio.volume,
      options,
    }),
    interrupt: pause,
    sendRemote: emitter.sendRemote,
  };
}
