import { DEFAULT_SERVER_PORT, PUBLISHER_URL } from '../addresses';
import { isLoopbackUrl } from '../standIns/shared/isLoopbackUrl.mjs';

const SERVER_PORT = import.meta.env.VITE_SERVER_PORT ?? DEFAULT_SERVER_PORT;

/** Reads the query parameters that docs/development.md lists. */
export function readOptions() {
  const query = new URLSearchParams(location.search);
  // A link to the preview must not send its stored token to another host.
  const getLoopbackUrl = name =>
    isLoopbackUrl(query.get(name)) ? query.get(name) : null;

  return {
    hasFrame: query.get('frame') !== 'none',
    hasScreen: query.get('screen') !== 'none',
    isAutomotive: query.get('automotive') === 'true',
    initialUrl: query.get('link'),
    initialSwitches: JSON.parse(query.get('switches')),
    serverUrl: getLoopbackUrl('server') ?? `http://127.0.0.1:${SERVER_PORT}`,
    publisherUrl: getLoopbackUrl('publisher') ?? PUBLISHER_URL,
  };
}
