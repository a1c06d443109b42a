import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

/** Android's `filesDir`, or the directory that AppDirectory.swift keeps out of backups. */
export const APP_DIRECTORY =
  Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/Milepost`
    : DocumentDirectoryPath;

let temporaryFileCount = 0;

export const toAbsolutePath = path => `${APP_DIRECTORY}/${path}`;

export const toFileUri = absolutePath => `file://${encodeURI(absolutePath)}`;

/** Returns an unused path beside `absolutePath`, so that two writers never share a file. */
export function createTemporaryPath(absolutePath) {
  temporaryFileCount += 1;
  return `${absolutePath}.${temporaryFileCount}.tmp`;
}

export const createParentDirectory = absolutePath =>
  mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));

export async function removeIfPresent(absolutePath) {
  try {
    await unlink(absolutePath);
  } catch (error) {
    if (await exists(absolutePath)) {
      throw error;
    }
  }
}

export async function replaceFile(sourcePath, targetPath) {
  // Android's rename replaces atomically, but iOS refuses an existing target.
  if (Platform.OS === 'ios') {
    await removeIfPresent(targetPath);
  }
  await moveFile(sourcePath, targetPath);
}
