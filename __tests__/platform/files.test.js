import { installNativeModules } from './support/installNativeModules';

describe.each(['android', 'ios'])('on %s', os => {
  let native;
  let files;

  beforeEach(() => {
    native = installNativeModules({ os });
    ({ files } = require('../../src/platform/files/files'));
  });

  test('text written to a new directory reads back as UTF-8', async () => {
    await files.writeText('car/root.json', 'Café 歴史');
    expect(await files.readText('car/root.json')).toBe('Café 歴史');
  });

  test('long text with surrogate pairs at chunk boundaries reads back whole', async () => {
    const text = `a${'🎧'.repeat(10000)}`;
    await files.writeText('a.txt', text);
    expect(await files.readText('a.txt')).toBe(text);
  });

  test('a second write leaves only the replaced file', async () => {
    await files.writeText('car/root.json', 'first');
    await files.writeText('car/root.json', 'second');
    expect(await files.list('car')).toEqual([{ name: 'root.json', size: 6 }]);
  });

  test('a failed write keeps the previous text', async () => {
    await files.writeText('a.txt', 'first');
    native.modules.ReactNativeFs.writeFile.mockRejectedValue(
      new Error('ENOSPC'),
    );
    await expect(files.writeText('a.txt', 'second')).rejects.toThrow('ENOSPC');
    expect(await files.readText('a.txt')).toBe('first');
  });

  test('a move replaces the target', async () => {
    await files.writeText('a.txt', 'new');
    await files.writeText('b/b.txt', 'old');
    await files.move('a.txt', 'b/b.txt');
    expect(await files.readText('b/b.txt')).toBe('new');
  });

  test('removing a missing file resolves', async () => {
    await expect(files.remove('missing.mp3')).resolves.toBeUndefined();
  });

  test('a missing directory lists as empty', async () => {
    expect(await files.list('missing')).toEqual([]);
  });

  test.each([
    ['ID3 and more', [73, 68, 51]],
    ['', []],
  ])('the first 3 bytes of %j are %j', async (text, expected) => {
    await files.writeText('a.mp3', text);
    expect([...(await files.readBytes('a.mp3', 3))]).toEqual(expected);
  });

  test("a URI is encoded and inside the app's directory", () => {
    expect(files.getUri('a b.mp3')).toBe(
      `file://${native.fileSystem.appDirectory}/a%20b.mp3`,
    );
  });

  test('storage is reported in bytes', async () => {
    expect(await files.getStorageInfo()).toEqual({
      freeBytes: 8e9,
      totalBytes: 64e9,
    });
  });
});
