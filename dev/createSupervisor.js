import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PROJECT_DIRECTORY } from './pythonEnvironment';
import { waitForOutput } from './waitForOutput';

/** Runs child processes as a group: a signal or the exit of one stops them all. */
export function createSupervisor() {
  const runningChildren = new Set();
  let isStopping = false;

  async function stopAll(exitCode) {
    if (isStopping) {
      return;
    }
    isStopping = true;
    const exits = [...runningChildren].map(child => once(child, 'exit'));
    runningChildren.forEach(child => child.kill());
    await Promise.all(exits);
    process.exit(exitCode);
  }

  /** Resolves to the first line that matches `readyPattern`, and shows the output after it. */
  async function startProcess({ command, args, env, readyPattern }) {
    const child = spawn(command, args, {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, ...env },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    runningChildren.add(child);
    child.on('exit', exitCode => {
      runningChildren.delete(child);
      stopAll(exitCode ?? 1);
    });
    const readyLine = await waitForOutput(child, readyPattern);
    child.stdout.pipe(process.stdout);
    return readyLine;
  }

  function stopWithError(error) {
    if (!isStopping) {
      console.error(error.message);
    }
    return stopAll(1);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopAll(0));
  }
  return { startProcess, stopWithError };
}
