import { existsSync } from 'node:fs';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createPlayerEmitter } from '../shared/createPlayerEmitter';

const DEFAULT_DURATION_SEC = 1800;
const BUFFER_AHEAD_SEC = 60;

/** A player without audio, in which time passes only through `advance`. */
export function createSimulatedPlayer({ clock, network }) {
  const emitter = createPlayerEmitter();
  const loadedTracks = [];
  const media = { track: null, positionSec: 0, durationSec: 0 };
  const output = { rate: 1, volume: 1, options: null };
  let playWhenReady = false;
  let mediaDurationSec = null;
  let loadGate = null;
  let shouldFailLoad = () => false;

  const isReady = () =>
    ['paused', 'playing', 'buffering'].includes(emitter.getState());

  const isReachable = url =>
    url.startsWith('file:') ? existsSync(new URL(url)) : network.isConnected();

  function getProgress() {
    const { positionSec, durationSec } = media;
    const bufferedSec = Math.min(positionSec + BUFFER_AHEAD_SEC, durationSec);
    return { positionSec, durationSec, bufferedSec };
  }

  function setPlayWhenReady(value) {
    playWhenReady = value;
    if (isReady()) {
      emitter.setState(value ? 'playing' : 'paused');
    }
  }

  function setPosition(positionSec) {
    media.positionSec = Math.max(0, Math.min(positionSec, media.durationSec));
  }

  function fail(message = 'Source error') {
    playWhenReady = false;
    emitter.emit({ type: 'error', message });
    emitter.setState('idle');
  }

  function end(positionSec = media.durationSec) {
    media.positionSec = positionSec;
    const { durationSec } = media;
    emitter.emit({ type: 'ended', positionSec, durationSec });
    setPlayWhenReady(false);
  }

  function finishLoading(track) {
    if (media.track !== track) {
      return;
    }
    if (shouldFailLoad(track) || !isReachable(track.url)) {
      fail();
      return;
    }
    media.durationSec =
      mediaDurationSec ?? (track.durationSec || DEFAULT_DURATION_SEC);
    setPosition(media.positionSec);
    emitter.setState(playWhenReady ? 'playing' : 'paused');
  }

  async function load(track) {
    await yieldToEventLoop();
    loadedTracks.push(track);
    Object.assign(media, { track, durationSec: 0 });
    media.positionSec = track.startSec ?? 0;
    output.rate = track.rate ?? output.rate;
    playWhenReady = false;
    emitter.setState('loading');
    if (loadGate) {
      loadGate.then(() => finishLoading(track));
    } else {
      finishLoading(track);
    }
  }

  async function seekTo(positionSec) {
    if (isReady()) {
      setPosition(positionSec);
    } else {
      media.positionSec = positionSec;
    }
  }

  async function unload() {
    Object.assign(media, { track: null, positionSec: 0, durationSec: 0 });
    playWhenReady = false;
    emitter.setState('idle');
  }

  function reportPosition(positionSec) {
    setPosition(positionSec);
    if (media.positionSec < media.durationSec) {
      emitter.emit({ type: 'progress', ...getProgress() });
    } else {
      end();
    }
  }

  async function advance(elapsedSec) {
    for (let second = 0; second < elapsedSec; second += 1) {
      clock.advance(1000);
      if (emitter.getState() === 'playing') {
        reportPosition(media.positionSec + output.rate);
      }
      await yieldToEventLoop();
    }
  }

  function holdLoads() {
    let release;
    loadGate = new Promise(resolve => (release = resolve));
    return withYield(() => {
      loadGate = null;
      release();
    });
  }

  return {
    load,
    play: async () => setPlayWhenReady(true),
    pause: async () => setPlayWhenReady(false),
    seekTo,
    async setRate(rate) {
      output.rate = rate;
    },
    async setVolume(volume) {
      output.volume = volume;
    },
    unload,
    getProgress: async () => getProgress(),
    async configure(options) {
      output.options = options;
    },
    supportsSkipSilence: true,
    subscribe: emitter.subscribe,

    getSnapshot: () => ({ state: emitter.getState(), ...media, ...output }),
    loadedTracks,
    advance,
    jumpTo: withYield(reportPosition),
    end: withYield(end),
    fail: withYield(fail),
    interrupt: withYield(() => setPlayWhenReady(false)),
    startBuffering: withYield(() => emitter.setState('buffering')),
    finishBuffering: withYield(() => setPlayWhenReady(playWhenReady)),
    sendRemote: withYield(emitter.sendRemote),
    emit: withYield(emitter.emit),
    holdLoads,
    failLoadsWhere(predicate) {
      shouldFailLoad = predicate;
    },
    setMediaDuration(durationSec) {
      mediaDurationSec = durationSec;
    },
    close: emitter.clear,
  };
}

/** Lets the subscribers' pending promises settle before the control resolves. */
function withYield(control) {
  return async (...args) => {
    control(...args);
    await yieldToEventLoop();
  };
}
