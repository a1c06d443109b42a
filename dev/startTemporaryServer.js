import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const PYTHON_PATH = join(__dirname, '../server/.venv/bin/python');

/** Starts the real server on a database of its own. `mode` is 'development' or 'production'. */
export async function startTemporaryServer(mode) {
  const scriptPath = join(__dirname, 'temporary_server.py');
  const child = spawn(PYTHON_PATH, [scriptPath, mode], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const [url] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exit.then(() => []),
  ]);
  if (!url) {
    throw new Error(`${scriptPath} exited with code ${child.exitCode}`);
  }
  return {
    url,
    async close() {
      child.stdin.end();
      await exit;
    },
  };
}
