/** Runs a command from the lock screen, a headset or a car. */
export async function runRemoteCommand({ playback, settings, events }, event) {
  switch (event.command) {
    case 'play':
    case 'resume':
      return playback.play();
    case 'pause':
    case 'stop':
      return playback.pause();
    case 'playPause':
      return playback.togglePlay();
    case 'seek':
      return playback.seekTo(event.positionSec);
    case 'skipForward':
      return playback.skipForward();
    // Previous never restarts the episode: a driver could not find the position again.
    case 'previous':
    case 'skipBack':
      return playback.skipBack();
    case 'next':
      return settings.get().nextSkipsByTime
        ? playback.skipForward()
        : playback.playNext();
    case 'playId':
    case 'playSearch':
      return events.emit('carRequest', event);
    default:
      throw new Error(`Unknown remote command: ${event.command}`);
  }
}
