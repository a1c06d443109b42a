/**
 * Wraps `fetchUrl(url, {method, headers, signal}) → Response` so that requests
 * fail while `network` is offline, including those whose body is in transit.
 */
export function createConnection(network, fetchUrl) {
  const controllers = new Set();

  function abortAll() {
    controllers.forEach(controller =>
      controller.abort(new TypeError('Failed to fetch: the connection closed')),
    );
    controllers.clear();
  }

  network.subscribe(({ isConnected }) => {
    if (!isConnected) {
      abortAll();
    }
  });

  async function fetchResource(url, { signal, ...options }) {
    if (!network.isConnected()) {
      throw new TypeError(`Failed to fetch ${url}: the device is offline`);
    }
    signal?.throwIfAborted();
    const controller = new AbortController();
    controllers.add(controller);
    signal?.addEventListener('abort', () => controller.abort(signal.reason));
    return fetchUrl(url, { ...options, signal: controller.signal });
  }

  return { fetchResource, abortAll };
}
