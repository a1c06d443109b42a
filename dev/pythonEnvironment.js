import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '..');
export const PYTHON_PATH = join(PROJECT_DIRECTORY, 'server/.venv/bin/python');

/** Throws an error that names the install command when the server's packages are missing. */
export function checkServerPackages() {
  const { status } = spawnSync(PYTHON_PATH, [
    '-c',
    'import milepost, flask_cors',
  ]);
  if (status !== 0) {
    throw new Error(
      "The server's Python packages are missing. Run: poetry -C server install",
    );
  }
}
