/**
 * An axios adapter that calls `backend` in process. `mode` applies to sync
 * requests: 'reliable', 'lossy' (the server handles the request, and the
 * response is lost) or 'slow' (the response waits for `releaseResponses`).
 */
export function createTransport(backend, isConnected) {
  const heldResponses = [];

  function sendRequest({ method, url, params, headers, data }) {
    // On a real server, no two requests share a millisecond.
    jest.setSystemTime(Date.now() + 1);
    return backend.handleRequest({
      method: method.toUpperCase(),
      path: url,
      query: params ?? {},
      token: headers.Authorization?.replace('Bearer ', ''),
      body: data && JSON.parse(data),
    });
  }

  const transport = {
    mode: 'reliable',

    async adapter(config) {
      if (!isConnected()) {
        throw new Error('Network Error');
      }
      const mode = config.url.startsWith('/sync') ? transport.mode : 'reliable';
      const { status, body } = sendRequest(config);
      // Pulls succeed, because a lost pull would end the sync before its upload.
      if (mode === 'lossy' && config.method === 'put') {
        throw new Error('Network Error');
      }
      if (mode === 'slow') {
        await new Promise((resolve, reject) =>
          heldResponses.push({ resolve, reject }),
        );
      }
      const response = { status, data: body, headers: {}, config };
      if (status >= 400) {
        throw Object.assign(new Error(`HTTP ${status}`), { response });
      }
      return response;
    },

    releaseResponses: () =>
      heldResponses.splice(0).forEach(({ resolve }) => resolve()),

    timeOutResponses: () =>
      heldResponses
        .splice(0)
        .forEach(held => held.reject(new Error('timeout'))),
  };
  return transport;
}
