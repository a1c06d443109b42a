import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import express from 'express';
import { listenOnLoopback } from '../../dev/listenOnLoopback';
import { PROJECT_DIRECTORY } from '../../dev/pythonEnvironment';

const VITE_PATH = join(PROJECT_DIRECTORY, 'node_modules/.bin/vite');
const LOCK_MESSAGE = /another Vite build process.*\(PID (\d+)\)/;
const POLL_INTERVAL_MS = 200;

function isRunning(processId) {
  try {
    // Signal 0 only tests whether the process exists.
    return process.kill(processId, 0);
  } catch {
    return false;
  }
}

/** Vite allows one build of a project at a time, so concurrent runs take turns. */
async function buildPreview(outputDirectory) {
  const args = ['build', '--outDir', outputDirectory, '--logLevel', 'error'];
  try {
    await promisify(execFile)(VITE_PATH, args, { cwd: PROJECT_DIRECTORY });
  } catch (error) {
    const lockOwnerId = Number(LOCK_MESSAGE.exec(error.stderr)?.[1]);
    if (!lockOwnerId) {
      throw error;
    }
    while (isRunning(lockOwnerId)) {
      await sleep(POLL_INTERVAL_MS);
    }
    await buildPreview(outputDirectory);
  }
}

/** Builds and serves the preview for this run, unless PREVIEW_URL names a running one. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const outputDirectory = mkdtempSync(join(tmpdir(), 'milepost-preview-'));
  process.on('exit', () => rmSync(outputDirectory, { recursive: true }));
  await buildPreview(outputDirectory);
  const server = await listenOnLoopback(
    express().use(express.static(outputDirectory)),
  );
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
