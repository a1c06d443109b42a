import { Platform } from 'react-native';
import TrackPlayer, { Event } from 'react-native-track-player';

const COMMON_EVENTS = {
  [Event.RemotePlay]: () => ({ command: 'play' }),
  [Event.RemotePause]: () => ({ command: 'pause' }),
  [Event.RemotePlayPause]: () => ({ command: 'playPause' }),
  [Event.RemoteStop]: () => ({ command: 'stop' }),
  [Event.RemoteNext]: () => ({ command: 'next' }),
  [Event.RemotePrevious]: () => ({ command: 'previous' }),
  [Event.RemoteJumpForward]: () => ({ command: 'skipForward' }),
  [Event.RemoteJumpBackward]: () => ({ command: 'skipBack' }),
  [Event.RemoteSeek]: ({ position }) => ({
    command: 'seek',
    positionSec: position,
  }),
};

/** iOS logs an error for a listener of an event that it does not declare. */
const ANDROID_EVENTS = {
  [Event.PlaybackResume]: () => ({ command: 'resume' }),
  [Event.RemotePlayId]: ({ id }) => ({ command: 'playId', mediaId: id }),
  [Event.RemotePlaySearch]: ({ query }) => ({ command: 'playSearch', query }),
};

export function listenToRemoteCommands(listener) {
  const mappers = {
    ...COMMON_EVENTS,
    ...(Platform.OS === 'android' && ANDROID_EVENTS),
  };
  for (const [eventName, toCommand] of Object.entries(mappers)) {
    TrackPlayer.addEventListener(eventName, payload =>
      listener(toCommand(payload)),
    );
  }
}
