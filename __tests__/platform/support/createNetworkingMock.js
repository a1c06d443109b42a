import { isLoopbackUrl } from '../../../dev/standIns/shared/isLoopbackUrl';
import { createNativeModule } from './createNativeModule';

export async function fetchLoopback(url, options) {
  if (!isLoopbackUrl(url)) {
    throw new Error(`Tests reach only loopback, not ${url}`);
  }
  return fetch(url, { ...options, redirect: 'manual' });
}

/** As React Native on iOS does, it drops the request's headers on a redirect. */
async function followRedirects(url, options) {
  const response = await fetchLoopback(url, options);
  const location = response.headers.get('location');
  return location
    ? followRedirects(new URL(location, url).href, { signal: options.signal })
    : response;
}

/** The native module under React Native's real XMLHttpRequest. */
export function createNetworkingMock({ emit }) {
  const controllers = [];

  async function runRequest(requestId, request, signal) {
    const { url, method, headers, data, responseType } = request;
    const options = { method, headers, body: data.string, signal };
    const response = await followRedirects(url, options);
    emit('didReceiveNetworkResponse', [
      requestId,
      response.status,
      Object.fromEntries(response.headers),
      response.url,
    ]);
    const body = Buffer.from(await response.arrayBuffer());
    const encoding = responseType === 'base64' ? 'base64' : 'utf8';
    emit('didReceiveNetworkData', [requestId, body.toString(encoding)]);
  }

  const module = createNativeModule({
    sendRequest: jest.fn((request, receiveId) => {
      const controller = new AbortController();
      const requestId = controllers.push(controller);
      const complete = message =>
        emit('didCompleteNetworkResponse', [requestId, message, false]);
      receiveId(requestId);
      runRequest(requestId, request, controller.signal).then(
        () => complete(null),
        error => complete(error.message),
      );
    }),
    abortRequest: jest.fn(requestId => controllers[requestId - 1].abort()),
  });

  return { module };
}
