// Browsers refuse port 1 without opening a connection.
const REFUSED_ADDRESS = '127.0.0.1:1';

/**
 * Makes XMLHttpRequest and WebSocket, through which the app reaches its server,
 * fail while `network` is offline. Call it before importing the app, because
 * socket.io keeps the WebSocket constructor that it finds at import time.
 */
export function disconnectWhenOffline(network) {
  const openSockets = new Set();

  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method, url, ...rest) {
      const target = network.isConnected() ? url : `http://${REFUSED_ADDRESS}`;
      super.open(method, target, ...rest);
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url, protocols) {
      super(network.isConnected() ? url : `ws://${REFUSED_ADDRESS}`, protocols);
      openSockets.add(this);
      this.addEventListener('close', () => openSockets.delete(this));
    }
  };

  network.subscribe(({ isConnected }) => {
    if (!isConnected) {
      openSockets.forEach(socket => socket.close());
    }
  });
}
