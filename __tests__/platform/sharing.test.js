import { readFileSync, writeFileSync } from 'node:fs';
import { installNativeModules } from './support/installNativeModules';

function setUpPlatform(options) {
  const native = installNativeModules(options);
  const { createPlatform } = require('../../src/platform/createPlatform');
  return { ...native, ...createPlatform() };
}

const readText = async file => Buffer.from(await file.readBytes()).toString();

describe('share', () => {
  test('a file is written to the cache and shared by its URI', async () => {
    const { share, modules, fileSystem } = setUpPlatform();
    const path = `${fileSystem.cacheDirectory}/a.opml`;
    await share.shareFile({
      fileName: 'a.opml',
      mimeType: 'text/xml',
      text: 'é',
    });
    expect(readFileSync(path, 'utf8')).toBe('é');
    expect(modules.RNShare.open).toHaveBeenCalledWith(
      expect.objectContaining({ url: `file://${path}`, type: 'text/xml' }),
    );
  });

  test('a cancelled share sheet resolves', async () => {
    const { share, modules } = setUpPlatform();
    modules.RNShare.open.mockResolvedValue({ success: false });
    const link = { title: 'Old Roads', url: 'https://roads.example' };
    await expect(share.shareLink(link)).resolves.toBeUndefined();
  });
});

describe('documents', () => {
  test('a cancelled picker gives null', async () => {
    const { documents, modules } = setUpPlatform();
    modules.RNDocumentPicker.pick.mockRejectedValue({
      code: 'OPERATION_CANCELED',
    });
    expect(await documents.pickFile()).toBeNull();
  });

  test('a picked file with a percent-encoded URI is readable', async () => {
    const { documents, modules, directory } = setUpPlatform({ os: 'ios' });
    writeFileSync(`${directory}/my shows.opml`, '<opml/>');
    const uri = `file://${directory}/my%20shows.opml`;
    modules.RNDocumentPicker.pick.mockResolvedValue([
      { uri, name: 'my shows.opml', size: 7 },
    ]);
    expect(await readText(await documents.pickFile())).toBe('<opml/>');
  });

  test('a picked file of unknown size is measured', async () => {
    const { documents, modules, directory } = setUpPlatform({ os: 'ios' });
    writeFileSync(`${directory}/a`, '<opml/>');
    modules.RNDocumentPicker.pick.mockResolvedValue([
      { uri: `file://${directory}/a`, name: 'shows.opml', size: null },
    ]);
    expect(await documents.pickFile()).toMatchObject({
      name: 'shows.opml',
      size: 7,
    });
  });

  test('a content URI from another app is copied without decoding', async () => {
    const { documents, modules } = setUpPlatform();
    const uri = 'content://provider/document/Download%2Fshows.opml';
    modules.ReactNativeFs.copyFile.mockImplementation(async (from, to) =>
      writeFileSync(to, from),
    );
    const file = await documents.openFile(uri);
    expect([file.name, await readText(file)]).toEqual(['shows.opml', uri]);
  });
});

describe('links', () => {
  test('a URL before the first subscriber is delivered to it', () => {
    const { links, emit } = setUpPlatform({ os: 'ios' });
    const listener = jest.fn();
    emit('url', { url: 'feed://roads.example/rss' });
    links.subscribe(listener);
    expect(listener.mock.calls).toEqual([['feed://roads.example/rss']]);
  });
});
