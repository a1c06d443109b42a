import { startFixtureServer } from '../support/startFixtureServer';
import { waitUntil } from '../support/waitUntil';
import { installNativeModules } from './support/installNativeModules';

const AUDIO = {
  headers: { 'Content-Type': 'audio/mpeg', 'Content-Length': '5' },
  body: 'audio',
};
const CREDENTIALS = { Authorization: 'Basic c2VjcmV0' };
const PATH = 'episodes/1.part';

const redirectTo = url => ({ status: 302, headers: { Location: url } });

let native;
let files;
let server;

beforeEach(async () => {
  native = installNativeModules();
  ({ files } = require('../../src/platform/files/files'));
  server = await startFixtureServer({ '/1.mp3': AUDIO });
});

const download = options =>
  files.download({ url: server.getUrl('/1.mp3'), path: PATH, ...options });

/** Starts a download whose native promise never settles. */
async function startPendingDownload(options) {
  const { downloadFile } = native.modules.ReactNativeFs;
  downloadFile.mockReturnValue(new Promise(() => {}));
  const promise = download(options);
  const [{ jobId }] = await waitUntil(() => downloadFile.mock.calls[0]);
  return { promise, jobId };
}

test('a 200 response reports its type and sizes', async () => {
  expect(await download()).toEqual({
    statusCode: 200,
    contentType: 'audio/mpeg',
    expectedBytes: 5,
    writtenBytes: 5,
  });
});

test('a 200 response leaves only the requested file', async () => {
  await download();
  expect(await files.list('episodes')).toEqual([{ name: '1.part', size: 5 }]);
});

test('a response without Content-Length has no expected size', async () => {
  server.setRoute('/1.mp3', (request, response) => {
    response.write('au');
    response.end('dio');
  });
  expect((await download()).expectedBytes).toBeNull();
});

test('a 404 response resolves and writes no file', async () => {
  server.setRoute('/1.mp3', { status: 404 });
  expect((await download()).statusCode).toBe(404);
  expect(await files.list('episodes')).toEqual([]);
});

test('the native downloader gets the end of a redirect chain', async () => {
  server.setRoute('/a', redirectTo('/b'));
  server.setRoute('/b', redirectTo('/1.mp3'));
  await download({ url: server.getUrl('/a') });
  const [{ fromUrl }] = native.modules.ReactNativeFs.downloadFile.mock.calls[0];
  expect(fromUrl).toBe(server.getUrl('/1.mp3'));
});

test.each([
  [true, false],
  [undefined, true],
])(
  'isWifiOnly %s sets allowsCellularAccess to %s',
  async (isWifiOnly, expected) => {
    await download({ isWifiOnly });
    const [options] = native.modules.ReactNativeFs.downloadFile.mock.calls[0];
    expect(options.allowsCellularAccess).toBe(expected);
  },
);

test('credentials never reach another origin', async () => {
  const publisher = await startFixtureServer({
    '/a': redirectTo(server.getUrl('/1.mp3')),
  });
  await download({ url: publisher.getUrl('/a'), headers: CREDENTIALS });
  expect(server.requests.map(({ headers }) => headers.authorization)).toEqual([
    undefined,
    undefined,
  ]);
});

test('a chain of two protected redirects ends at the audio', async () => {
  const protect = location => (request, response) => {
    const status = request.headers.authorization ? 302 : 401;
    response.writeHead(status, status === 302 ? { Location: location } : {});
    response.end();
  };
  server.setRoute('/a', protect('/b'));
  server.setRoute('/b', protect('/1.mp3'));
  const url = server.getUrl('/a');
  expect((await download({ url, headers: CREDENTIALS })).statusCode).toBe(200);
});

test('progress of unknown length has a null total', async () => {
  const onProgress = jest.fn();
  const { jobId } = await startPendingDownload({ onProgress });
  native.emit('onDownloadProgress', {
    jobId,
    bytesWritten: 2,
    contentLength: -1,
  });
  expect(onProgress).toHaveBeenCalledWith({
    receivedBytes: 2,
    totalBytes: null,
  });
});

test('an abort stops the native job and rejects', async () => {
  const controller = new AbortController();
  const { promise, jobId } = await startPendingDownload({
    signal: controller.signal,
  });
  controller.abort();
  await expect(promise).rejects.toThrow('aborted');
  expect(native.modules.ReactNativeFs.stopDownload).toHaveBeenCalledWith(jobId);
});

test('an abort while the publisher is silent rejects', async () => {
  const controller = new AbortController();
  server.setRoute('/1.mp3', () => controller.abort());
  await expect(download({ signal: controller.signal })).rejects.toThrow(
    'aborted',
  );
});

test('an iOS interruption rejects', async () => {
  const { promise, jobId } = await startPendingDownload();
  native.emit('onDownloadResumable', { jobId });
  await expect(promise).rejects.toThrow('interrupted');
});

test.each(['timeout', 'Read timed out', 'The request timed out.'])(
  'the native error "%s" has the code ETIMEDOUT',
  async message => {
    const { downloadFile } = native.modules.ReactNativeFs;
    downloadFile.mockRejectedValue(new Error(message));
    await expect(download()).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  },
);

test('an unreachable publisher rejects', async () => {
  await server.close();
  await expect(download()).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});
