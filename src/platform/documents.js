import {
  CachesDirectoryPath,
  copyFile,
  readFile,
  stat,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, pick } from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import { removeIfPresent } from './files/paths';

const COPY_PATH = `${CachesDirectoryPath}/opened-document`;

/** The file library takes content:// URIs as they are, but does not decode file:// ones. */
const toSourcePath = uri =>
  uri.startsWith('file://') ? decodeURIComponent(uri) : uri;

const readBytes = async path => toByteArray(await readFile(path, 'base64'));

/** Copies the file, because a content:// URI has no size and its permission expires. */
async function openFile(uri) {
  await removeIfPresent(COPY_PATH);
  await copyFile(toSourcePath(uri), COPY_PATH);
  const { size } = await stat(COPY_PATH);
  const name = decodeURIComponent(uri).split('/').pop();
  return { name, size, readBytes: () => readBytes(COPY_PATH) };
}

async function pickFile() {
  try {
    // Providers disagree on the type of an OPML file, so every type is offered.
    const [{ uri, name, size }] = await pick();
    return size === null
      ? { ...(await openFile(uri)), name }
      : { name, size, readBytes: () => readBytes(toSourcePath(uri)) };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const documents = { openFile, pickFile };
