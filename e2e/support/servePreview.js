import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import express from 'express';
import { listenOnLoopback } from '../../dev/listenOnLoopback';
import { PROJECT_DIRECTORY } from '../../dev/pythonEnvironment';

const buildPreview = outputDirectory =>
  promisify(execFile)(
    join(PROJECT_DIRECTORY, 'node_modules/.bin/vite'),
    [
      'build',
      '--outDir',
      outputDirectory,
      '--minify',
      'false',
      '--logLevel',
      'error',
    ],
    { cwd: PROJECT_DIRECTORY },
  );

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
