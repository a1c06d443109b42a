import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createDownloader } from '../shared/createDownloader';

/** Synchronous calls leave no write in flight when a test ends the process. */
export function createNodeFiles(rootDirectory, fetchResource) {
  const getAbsolutePath = path => join(rootDirectory, path);
  let isFailingWrites = false;

  function checkWritable(path) {
    if (isFailingWrites) {
      const message = `ENOSPC: no space left on device, write '${path}'`;
      throw Object.assign(new Error(message), { code: 'ENOSPC' });
    }
  }

  function prepareWrite(path) {
    checkWritable(path);
    const absolutePath = getAbsolutePath(path);
    fs.mkdirSync(dirname(absolutePath), { recursive: true });
    return absolutePath;
  }

  function openWriter(path) {
    const descriptor = fs.openSync(prepareWrite(path), 'w');
    return {
      write(bytes) {
        checkWritable(path);
        fs.writeSync(descriptor, bytes);
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  async function list(directory) {
    const absolutePath = getAbsolutePath(directory);
    if (!fs.existsSync(absolutePath)) {
      return [];
    }
    return fs.readdirSync(absolutePath).map(name => ({
      name,
      size: fs.statSync(join(absolutePath, name)).size,
    }));
  }

  async function readBytes(path, length) {
    const bytes = new Uint8Array(length);
    const descriptor = fs.openSync(getAbsolutePath(path), 'r');
    const byteCount = fs.readSync(descriptor, bytes);
    fs.closeSync(descriptor);
    return bytes.slice(0, byteCount);
  }

  return {
    getUri: path => pathToFileURL(getAbsolutePath(path)).href,
    exists: async path => fs.existsSync(getAbsolutePath(path)),
    move: async (from, to) =>
      fs.renameSync(getAbsolutePath(from), prepareWrite(to)),
    remove: async path =>
      fs.rmSync(getAbsolutePath(path), { force: true, recursive: true }),
    list,
    readBytes,
    readText: async path => fs.readFileSync(getAbsolutePath(path), 'utf8'),
    writeText: async (path, text) => fs.writeFileSync(prepareWrite(path), text),
    ...createDownloader({ fetchResource, openWriter }),

    getAbsolutePath,
    failWrites() {
      isFailingWrites = true;
    },
    restoreWrites() {
      isFailingWrites = false;
    },
  };
}
