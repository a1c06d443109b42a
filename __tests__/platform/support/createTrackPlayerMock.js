import { createNativeModule } from './createNativeModule';

/** The name, Android ordinal and iOS value of each capability constant. */
const CAPABILITIES = [
  ['PLAY', 0, 'play'],
  ['PAUSE', 3, 'pause'],
  ['STOP', 4, 'stop'],
  ['SEEK_TO', 5, 'seek'],
  ['SKIP_TO_NEXT', 7, 'next'],
  ['SKIP_TO_PREVIOUS', 8, 'previous'],
  ['JUMP_FORWARD', 9, 'jumpForward'],
  ['JUMP_BACKWARD', 10, 'jumpBackward'],
];

const getConstants = os =>
  Object.fromEntries(
    CAPABILITIES.map(([name, android, ios]) => [
      `CAPABILITY_${name}`,
      { android, ios }[os],
    ]),
  );

/** react-native-track-player's native module, with the events of MusicService.kt. */
export function createTrackPlayerMock({ os, emit }) {
  const player = { state: 'none', track: null, position: 0, rate: 1 };
  let isSetUp = false;

  function setState(state, error) {
    Object.assign(player, { state, error });
    emit('playback-state', { state, error });
  }

  function setPlayWhenReady(playWhenReady) {
    emit('playback-play-when-ready-changed', { playWhenReady });
    if (player.track) {
      setState(playWhenReady ? 'playing' : 'paused');
    }
  }

  function loadTrack(track) {
    // Both native bridges omit undefined properties.
    Object.assign(player, {
      track: JSON.parse(JSON.stringify(track)),
      position: 0,
    });
    setState('loading');
  }

  const getProgress = () => ({
    position: player.position,
    duration: player.track?.duration ?? 0,
    buffered: player.position,
  });

  const defineCommand = run =>
    jest.fn(async (...args) => {
      if (!isSetUp) {
        throw new Error('The player is not initialized.');
      }
      return run(...args);
    });

  const module = createNativeModule({
    getConstants: () => getConstants(os),
    setupPlayer: jest.fn(async () => {
      if (isSetUp) {
        throw new Error('The player has already been initialized.');
      }
      isSetUp = true;
    }),
    updateOptions: defineCommand(options => (player.options = options)),
    load: defineCommand(loadTrack),
    setQueue: defineCommand(([track]) => loadTrack(track)),
    skip: defineCommand((index, position) => {
      player.position = position;
      setState('ready');
    }),
    play: defineCommand(() => setPlayWhenReady(true)),
    pause: defineCommand(() => setPlayWhenReady(false)),
    reset: defineCommand(() => {
      Object.assign(player, { track: null, position: 0 });
      setState('none');
    }),
    seekTo: defineCommand(position => (player.position = position)),
    setRate: defineCommand(rate => (player.rate = rate)),
    setVolume: defineCommand(volume => (player.volume = volume)),
    getProgress: defineCommand(getProgress),
    getPlaybackState: defineCommand(() => ({
      state: player.state,
      error: player.error,
    })),
  });

  return {
    module,
    setState,
    getSnapshot: () => ({ ...player }),
    reportPosition(position) {
      player.position = position;
      emit('playback-progress-updated', { ...getProgress(), track: 0 });
    },
  };
}
