import { createDownloader } from '../shared/createDownloader';

const MISSING_FILE_URI = 'data:,';

/**
 * Files in the origin private file system. `getUri` is synchronous, so every
 * file is indexed with its object URL at start-up and after each write.
 */
export async function createOpfsFiles(fetchResource) {
  const opfsRoot = await navigator.storage.getDirectory();
  const root = await opfsRoot.getDirectoryHandle('files', { create: true });
  const entriesByPath = new Map();

  async function indexFile(path, handle) {
    const file = await handle.getFile();
    entriesByPath.set(path, { handle, file, uri: URL.createObjectURL(file) });
  }

  async function indexDirectory(directory, prefix) {
    for await (const [name, handle] of directory) {
      if (handle.kind === 'directory') {
        await indexDirectory(handle, `${prefix}${name}/`);
      } else if (!name.endsWith('.crswap')) {
        // Chromium leaves a .crswap file behind when a write is interrupted.
        await indexFile(`${prefix}${name}`, handle);
      }
    }
  }

  function getEntry(path) {
    if (!entriesByPath.has(path)) {
      throw new Error(`ENOENT: no such file, '${path}'`);
    }
    return entriesByPath.get(path);
  }

  async function createParentDirectory(path) {
    const segments = path.split('/');
    const name = segments.pop();
    let directory = root;
    for (const segment of segments) {
      directory = await directory.getDirectoryHandle(segment, { create: true });
    }
    return { directory, name };
  }

  /** A writable stream replaces the file atomically when it closes. */
  async function openWriter(path) {
    const { directory, name } = await createParentDirectory(path);
    const handle = await directory.getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    return {
      write: data => stream.write(data),
      async close() {
        await stream.close();
        await indexFile(path, handle);
      },
    };
  }

  async function writeText(path, text) {
    const writer = await openWriter(path);
    await writer.write(text);
    await writer.close();
  }

  async function move(from, to) {
    const { handle } = getEntry(from);
    const { directory, name } = await createParentDirectory(to);
    await handle.move(directory, name);
    entriesByPath.delete(from);
    await indexFile(to, handle);
  }

  async function remove(path) {
    const entry = entriesByPath.get(path);
    entriesByPath.delete(path);
    await entry?.handle.remove();
  }

  const list = async directory =>
    [...entriesByPath]
      .filter(([path, { file }]) => path === `${directory}/${file.name}`)
      .map(([, { file }]) => ({ name: file.name, size: file.size }));

  // The indexed File is a snapshot, which a concurrent write makes unreadable.
  const openFile = path => getEntry(path).handle.getFile();

  async function readBytes(path, length) {
    const file = await openFile(path);
    return new Uint8Array(await file.slice(0, length).arrayBuffer());
  }

  await indexDirectory(root, '');
  return {
    getUri: path => entriesByPath.get(path)?.uri ?? MISSING_FILE_URI,
    exists: async path => entriesByPath.has(path),
    move,
    remove,
    list,
    readBytes,
    readText: async path => (await openFile(path)).text(),
    writeText,
    ...createDownloader({ fetchResource, openWriter }),
  };
}
