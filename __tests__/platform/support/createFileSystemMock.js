import { existsSync, mkdirSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import { fetchLoopback } from './createNetworkingMock';

const getType = path => (statSync(path).isDirectory() ? '1' : '0');

async function downloadFile({ fromUrl, toFile, headers, jobId }) {
  const response = await fetchLoopback(fromUrl, { headers });
  const body = Buffer.from(await response.arrayBuffer());
  if (response.ok) {
    await fs.writeFile(toFile, body);
  }
  return {
    jobId,
    statusCode: response.status,
    bytesWritten: response.ok ? body.length : 0,
    headers: Object.fromEntries(response.headers),
  };
}

/** @dr.pogodin/react-native-fs's native module, on real files, with each platform's limits. */
export function createFileSystemMock({ os, directory, subscribe }) {
  const appDirectory = `${directory}/${
    os === 'ios' ? 'Library/Milepost' : 'files'
  }`;
  const cacheDirectory = `${directory}/cache`;
  mkdirSync(appDirectory, { recursive: true });
  mkdirSync(cacheDirectory, { recursive: true });

  const module = {
    getConstants: () => ({
      CachesDirectoryPath: cacheDirectory,
      DocumentDirectoryPath: `${directory}/files`,
      LibraryDirectoryPath: `${directory}/Library`,
      FileTypeRegular: '0',
      FileTypeDirectory: '1',
    }),
    exists: async path => existsSync(path),
    mkdir: path => fs.mkdir(path, { recursive: true }),
    unlink: path => fs.rm(path, { recursive: true }),
    copyFile: jest.fn((from, to) => fs.copyFile(from, to)),
    readFile: jest.fn(path => fs.readFile(path, 'base64')),
    writeFile: jest.fn((path, data) => fs.writeFile(path, data, 'base64')),
    appendFile: (path, data) => fs.appendFile(path, data, 'base64'),
    stat: async path => ({ size: statSync(path).size, type: getType(path) }),
    getFSInfo: async () => ({ freeSpace: 8e9, totalSpace: 64e9 }),

    async moveFile(from, to) {
      if (os === 'ios' && existsSync(to)) {
        throw new Error('An item with the same name already exists.');
      }
      await fs.rename(from, to);
    },

    async read(path, length, position) {
      const bytes = await fs.readFile(path);
      if (os === 'android' && bytes.length === 0) {
        throw new Error('Invalid byte count: -1');
      }
      return bytes.subarray(position, position + length).toString('base64');
    },

    readDir: async path =>
      (await fs.readdir(path)).map(name => ({
        name,
        size: statSync(`${path}/${name}`).size,
        type: getType(`${path}/${name}`),
      })),

    downloadFile: jest.fn(downloadFile),
    stopDownload: jest.fn(),
    completeHandlerIOS: jest.fn(),
    onDownloadProgress: listener => subscribe('onDownloadProgress', listener),
    onDownloadResumable: listener => subscribe('onDownloadResumable', listener),
  };

  return { module, appDirectory, cacheDirectory };
}
