import { createAccountRoutes } from './createAccountRoutes';
import { createSyncRoutes } from './createSyncRoutes';
import { HttpError } from './HttpError';
import { getRequestErrors } from './openApi';

const ignoreEvent = () => {};

/** The API in memory, without a transport. `directory` holds search results. */
export function createBackend({
  getTime = Date.now,
  directory = [],
  onRowsChanged = ignoreEvent,
  onTokenRevoked = ignoreEvent,
} = {}) {
  const mailbox = [];
  const { routes: accountRoutes, authenticate } = createAccountRoutes({
    getTime,
    mailbox,
    onTokenRevoked,
  });
  const routes = {
    ...accountRoutes,
    ...createSyncRoutes({ getTime, authenticate, onRowsChanged }),
    'GET /search': ({ query: { q = '' } }) =>
      directory.filter(({ title }) =>
        title.toLowerCase().includes(q.toLowerCase()),
      ),
    'GET /health': () => ({ status: 'ok' }),
    'GET /dev/mailbox': () => mailbox,
  };

  function runRoute(request) {
    const route = routes[`${request.method} ${request.path}`];
    if (!route) {
      throw new HttpError(404, 'not_found');
    }
    const fields = getRequestErrors(request);
    if (Object.keys(fields).length > 0) {
      throw new HttpError(422, 'validation_failed', { fields });
    }
    const status = request.path === '/auth/link-request' ? 202 : 200;
    return { status, body: route(request) ?? {} };
  }

  /** Maps `{method, path, query, token, body}` to `{status, body}`. */
  function handleRequest(request) {
    try {
      return runRoute(request);
    } catch (error) {
      if (error instanceof HttpError) {
        return error.response;
      }
      throw error;
    }
  }

  return { handleRequest, authenticate, mailbox };
}
