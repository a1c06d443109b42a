import * as fs from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { download } from './download';
import {
  createParentDirectory,
  createTemporaryPath,
  removeIfPresent,
  replaceFile,
  toAbsolutePath,
  toFileUri,
} from './paths';

const WRITE_CHUNK_LENGTH = 4096;

/** Returns the end index of the chunk at `start`, which never splits a surrogate pair. */
function getChunkEnd(text, start) {
  const end = start + WRITE_CHUNK_LENGTH;
  return text.codePointAt(end - 1) > 0xffff ? end + 1 : end;
}

/** The library encodes text in JavaScript, so one large write would drop frames. */
async function writeInChunks(absolutePath, text) {
  let end = getChunkEnd(text, 0);
  await fs.writeFile(absolutePath, text.slice(0, end), 'utf8');
  while (end < text.length) {
    const start = end;
    end = getChunkEnd(text, start);
    await fs.appendFile(absolutePath, text.slice(start, end), 'utf8');
  }
}

/** Paths are relative, because the iOS container moves with each update. */
export const files = {
  download,
  getUri: path => toFileUri(toAbsolutePath(path)),
  exists: path => fs.exists(toAbsolutePath(path)),
  remove: path => removeIfPresent(toAbsolutePath(path)),
  readText: path => fs.readFile(toAbsolutePath(path), 'utf8'),

  async move(from, to) {
    await createParentDirectory(toAbsolutePath(to));
    await replaceFile(toAbsolutePath(from), toAbsolutePath(to));
  },

  async list(directory) {
    if (!(await files.exists(directory))) {
      return [];
    }
    const entries = await fs.readDir(toAbsolutePath(directory));
    return entries
      .filter(entry => entry.isFile())
      .map(({ name, size }) => ({ name, size }));
  },

  async readBytes(path, length) {
    const absolutePath = toAbsolutePath(path);
    // Android's read throws on an empty file.
    const { size } = await fs.stat(absolutePath);
    return toByteArray(
      size === 0 ? '' : await fs.read(absolutePath, length, 0, 'base64'),
    );
  },

  async writeText(path, text) {
    const absolutePath = toAbsolutePath(path);
    const temporaryPath = createTemporaryPath(absolutePath);
    await createParentDirectory(absolutePath);
    try {
      await writeInChunks(temporaryPath, text);
      await replaceFile(temporaryPath, absolutePath);
    } catch (error) {
      await removeIfPresent(temporaryPath);
      throw error;
    }
  },

  async getStorageInfo() {
    const { freeSpace, totalSpace } = await fs.getFSInfo();
    return { freeBytes: freeSpace, totalBytes: totalSpace };
  },
};
