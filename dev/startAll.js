import {
  DEFAULT_SERVER_PORT,
  METRO_PORT,
  PREVIEW_PORT,
  PUBLISHER_PORT,
  PUBLISHER_URL,
} from './addresses';
import { createSupervisor } from './createSupervisor';
import { launchServer } from './launchServer';
import { startPublisher } from './publisher/startPublisher';

const supervisor = createSupervisor();

const launchMetro = () =>
  supervisor.startProcess({
    command: 'node_modules/.bin/react-native',
    args: ['start', '--no-interactive', '--port', METRO_PORT],
    readyPattern: /Welcome to Metro/,
  });

const launchPreview = () =>
  supervisor.startProcess({
    command: 'node_modules/.bin/vite',
    args: ['--port', PREVIEW_PORT],
    env: {
      PUBLISHER_URL,
      VITE_SERVER_PORT: process.env.PORT || DEFAULT_SERVER_PORT,
    },
    readyPattern: /Local/,
  });

async function startAll() {
  // The server goes first, so that a problem with PostgreSQL is the only output.
  const serverLine = await launchServer(supervisor);
  await Promise.all([
    startPublisher({ port: PUBLISHER_PORT }),
    launchMetro(),
    launchPreview(),
  ]);
  console.log(`
Preview: http://localhost:${PREVIEW_PORT}
${serverLine}
Metro: http://localhost:${METRO_PORT}
Sample publisher: ${PUBLISHER_URL}

Press Ctrl-C to stop.`);
}

startAll().catch(supervisor.stopWithError);
