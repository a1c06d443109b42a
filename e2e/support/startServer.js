import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listenOnLoopback } from '../../dev/listenOnLoopback';
import { writeDirectoryFile } from '../../dev/publisher/startPublisher';
import {
  checkServerPackages,
  PROJECT_DIRECTORY,
  PYTHON_PATH,
} from '../../dev/pythonEnvironment';
import { waitForOutput } from '../../dev/waitForOutput';

export async function findFreePort() {
  const server = await listenOnLoopback();
  await server.close();
  return Number(new URL(server.url).port);
}

/** Starts the real server on its own database, with the publisher's shows in its directory. */
export async function startServer(publisherUrl) {
  checkServerPackages();
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const directory = mkdtempSync(join(tmpdir(), 'milepost-server-'));
  const samplePath = join(directory, 'shows.jsonl');
  writeDirectoryFile(samplePath, publisherUrl);

  const child = spawn(PYTHON_PATH, ['-m', 'dev.run_temporary_server'], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      PORT: port,
      PYTHONPATH: join(PROJECT_DIRECTORY, 'server'),
      SAMPLE_DIRECTORY_PATH: samplePath,
    },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  await waitForOutput(child, /^Server: /).finally(() =>
    rmSync(directory, { recursive: true }),
  );

  const getJson = async path => (await fetch(`${url}${path}`)).json();
  return {
    url,
    listMail: async address =>
      (await getJson('/dev/mailbox')).filter(({ to }) => to === address),
    getRowCounts: userId => getJson(`/dev/users/${userId}/row-counts`),
    async close() {
      child.stdin.end();
      await once(child, 'exit');
    },
  };
}
