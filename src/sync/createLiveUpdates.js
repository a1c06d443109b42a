/** Socket.IO does not reconnect by itself after the server refused or closed it. */
const REOPEN_DELAY_MS = 30000;

/** Calls `onChange` whenever the server may have records that this device lacks. */
export function createLiveUpdates({ api, session, onChange }) {
  let socket = null;
  let isEnabled = false;
  let reopenTimer;

  function closeSocket() {
    clearTimeout(reopenTimer);
    socket?.off().disconnect();
    socket = null;
  }

  function handleConnectionLoss() {
    if (!socket.active) {
      closeSocket();
      reopenTimer = setTimeout(openSocket, REOPEN_DELAY_MS);
      // If the token was revoked, the pull receives 401 and signs out.
      onChange();
    }
  }

  function connect(token) {
    if (isEnabled && !socket) {
      socket = api.openSocket(token);
      socket.on('connect', onChange);
      socket.on('sync_changed', onChange);
      socket.on('connect_error', handleConnectionLoss);
      socket.on('disconnect', handleConnectionLoss);
    }
  }

  function openSocket() {
    // Without a token the next sync fails too, and reports the cause.
    session.request(connect).catch(() => {});
  }

  return {
    setEnabled(value) {
      isEnabled = value;
      if (isEnabled) {
        openSocket();
      } else {
        closeSocket();
      }
    },

    isConnected: () => Boolean(socket?.connected),
  };
}
