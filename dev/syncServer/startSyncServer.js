import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { Server as SocketServer } from 'socket.io';
import { createBackend } from './createBackend';
import { HttpError } from './HttpError';

const RESPONSE_HEADERS = {
  'Content-Type': 'application/json',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
};

async function readRequest(incoming) {
  const url = new URL(incoming.url, 'http://127.0.0.1');
  return {
    method: incoming.method,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    token: incoming.headers.authorization?.replace('Bearer ', ''),
    body: await json(incoming).catch(() => undefined),
  };
}

/**
 * Serves the in-memory API on loopback. `setSwitches`, or PUT /dev/switches,
 * changes `{delayMs, isOffline, isUnauthorized}`.
 */
export async function startSyncServer({ port = 0, ...backendOptions } = {}) {
  const switches = { delayMs: 0, isOffline: false, isUnauthorized: false };
  const requests = [];
  const httpServer = createServer(serveRequest);
  const io = new SocketServer(httpServer, { transports: ['websocket'] });
  const backend = createBackend({
    ...backendOptions,
    onRowsChanged: ({ userId, token }) =>
      io.to(userId).except(token).emit('sync_changed'),
    onTokenRevoked: token => io.in(token).disconnectSockets(true),
  });

  io.use((socket, next) => {
    if (switches.isOffline) {
      next(new Error('service_unavailable'));
      return;
    }
    try {
      const { user, token } = backend.authenticate(socket.handshake.auth.token);
      socket.join([user.id, token]);
      next();
    } catch (error) {
      next(error);
    }
  });

  function setSwitches(changes) {
    Object.assign(switches, changes);
    if (switches.isOffline || switches.isUnauthorized) {
      io.disconnectSockets(true);
    }
  }

  /** Returns null to drop the connection. */
  async function getResponse(request) {
    if (request.method === 'OPTIONS') {
      return { status: 204 };
    }
    if (request.path === '/dev/switches') {
      setSwitches(request.body);
      return { status: 200, body: switches };
    }
    requests.push(request);
    if (switches.isOffline) {
      return null;
    }
    const response =
      switches.isUnauthorized && request.token
        ? new HttpError(401, 'invalid_token').response
        : backend.handleRequest(request);
    await sleep(switches.delayMs, null, { ref: false });
    return response;
  }

  async function serveRequest(incoming, outgoing) {
    const response = await getResponse(await readRequest(incoming));
    if (response) {
      outgoing.writeHead(response.status, RESPONSE_HEADERS);
      outgoing.end(JSON.stringify(response.body));
    } else {
      outgoing.destroy();
    }
  }

  await once(httpServer.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    mailbox: backend.mailbox,
    requests,
    setSwitches,
    countSockets: () => io.sockets.sockets.size,
    close() {
      httpServer.closeAllConnections();
      return io.close();
    },
  };
}
