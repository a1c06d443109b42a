import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import TrackPlayer from 'react-native-track-player';
import { createEventChannel } from '../createEventChannel';
import { createStateTracker } from './createStateTracker';
import { createTrack } from './createTrack';
import { listenToRemoteCommands } from './listenToRemoteCommands';
import { getUpdateOptions, SETUP_OPTIONS } from './playerOptions';

/**
 * On iOS, `setQueue` empties the queue first, which deactivates the audio
 * session mid-playback. On Android, `load` keeps the old track's metadata.
 */
const setTrack = track =>
  Platform.OS === 'ios'
    ? TrackPlayer.load(track)
    : TrackPlayer.setQueue([track]);

/** The native player holds one track. The queue lives in the database. */
export function createPlayer() {
  const channel = createEventChannel();
  const tracker = createStateTracker(channel.emit);
  const mutex = new Mutex();
  let settings = {};
  let setup;

  const emitRemoteCommand = command =>
    channel.emitOrHold({ type: 'remote', ...command });

  listenToRemoteCommands(emitRemoteCommand);
  // Android suspends JavaScript timers in the background once this task settles.
  TrackPlayer.registerPlaybackService(() => () => new Promise(() => {}));

  /** Commands run in call order, after the single permitted setupPlayer call. */
  const serialize =
    command =>
    (...args) =>
      mutex.runExclusive(async () => {
        await (setup ??= TrackPlayer.setupPlayer(SETUP_OPTIONS));
        return command(...args);
      });

  function load({ startSec = 0, rate = 1, ...episode }) {
    return tracker.replaceTrack(startSec, async () => {
      await TrackPlayer.pause();
      await setTrack(await createTrack(episode));
      await TrackPlayer.skip(0, startSec);
      await TrackPlayer.setRate(rate);
    });
  }

  async function unload() {
    tracker.clearTrack();
    await TrackPlayer.reset();
  }

  async function seekTo(positionSec) {
    tracker.recordSeek(positionSec);
    await TrackPlayer.seekTo(positionSec);
  }

  async function configure(nextSettings) {
    settings = nextSettings;
    await TrackPlayer.updateOptions(getUpdateOptions(settings));
  }

  return {
    load: serialize(load),
    unload: serialize(unload),
    play: serialize(TrackPlayer.play),
    pause: serialize(TrackPlayer.pause),
    seekTo: serialize(seekTo),
    setRate: serialize(TrackPlayer.setRate),
    setVolume: serialize(TrackPlayer.setVolume),
    getProgress: serialize(tracker.getProgress),
    configure: serialize(configure),
    supportsSkipSilence: Platform.OS === 'android',
    subscribe: channel.subscribe,

    // The car adapters share the player's media session.
    emitRemoteCommand,
    sendCarUpdate: serialize(carUpdate =>
      TrackPlayer.updateOptions(getUpdateOptions(settings, carUpdate)),
    ),
  };
}
