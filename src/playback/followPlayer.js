import { createPlayerEventHandlers } from './createPlayerEventHandlers';
import { runRemoteCommand } from './remoteCommands';

export const STALL_TIMEOUT_MS = 20000;

/** Routes the player's events to their handlers. Returns an unsubscribe function. */
export function followPlayer(context) {
  const { platform, state, loader, runExclusive, reportError } = context;
  const handlers = createPlayerEventHandlers(context);
  let stallTimer = null;

  /** Drops the event if another track is loaded by the time that its turn comes. */
  function handleTrackEvent(event) {
    // A source can fail before its load has resolved.
    const track =
      event.type === 'error' ? loader.getLatestTrack() : loader.getTrack();
    runExclusive(async () => {
      if (track && track === loader.getTrack()) {
        await handlers[event.type](event);
      }
    }).catch(reportError);
  }

  function handleEvent(event) {
    if (event.type === 'remote') {
      runRemoteCommand(context, event).catch(reportError);
    } else {
      handleTrackEvent(event);
    }
  }

  // Neither native player reports an error for a connection that stays open and sends nothing.
  const unsubscribeFromStatus = state.subscribeToStatus(status => {
    clearTimeout(stallTimer);
    if (status === 'buffering') {
      stallTimer = setTimeout(
        () => handleTrackEvent({ type: 'stalled' }),
        STALL_TIMEOUT_MS,
      );
    }
  });
  const unsubscribeFromPlayer = platform.player.subscribe(handleEvent);

  return () => {
    unsubscribeFromPlayer();
    unsubscribeFromStatus();
    clearTimeout(stallTimer);
  };
}
