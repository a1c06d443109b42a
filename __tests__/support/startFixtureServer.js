import { listenOnLoopback } from '../../dev/listenOnLoopback';
import { addCleanUp } from './cleanUp';

/**
 * Starts a loopback HTTP server for the current test. `routes` maps a path to
 * `{status?, headers?, body?}` or to a Node request handler. Other paths get 404.
 */
export async function startFixtureServer(routes = {}) {
  const routesByPath = new Map(Object.entries(routes));
  const requests = [];

  const server = await listenOnLoopback((request, response) => {
    const { method, url, headers } = request;
    const [path] = url.split('?');
    requests.push({ method, url, path, headers });
    const route = routesByPath.get(path) ?? { status: 404 };
    if (typeof route === 'function') {
      route(request, response);
      return;
    }
    response.statusCode = route.status ?? 200;
    response.setHeaders(new Map(Object.entries(route.headers ?? {})));
    response.end(route.body);
  });
  addCleanUp(server.close);

  return {
    ...server,
    requests,
    getUrl: path => `${server.url}${path}`,
    setRoute: (path, route) => routesByPath.set(path, route),
  };
}
