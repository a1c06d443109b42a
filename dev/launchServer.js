import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PUBLISHER_URL } from './addresses';
import { writeDirectoryFile } from './publisher/startPublisher';
import { checkServerPackages, PYTHON_PATH } from './pythonEnvironment';

/** Migrates, seeds and starts the development server. Resolves to the line that states its address. */
export async function launchServer(supervisor) {
  checkServerPackages();
  const directory = mkdtempSync(join(tmpdir(), 'milepost-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  const samplePath = join(directory, 'shows.jsonl');
  writeDirectoryFile(samplePath, PUBLISHER_URL);

  return supervisor.startProcess({
    command: PYTHON_PATH,
    args: ['-m', 'dev.server'],
    env: { SAMPLE_DIRECTORY_PATH: samplePath },
    readyPattern: /^Server: /,
  });
}
