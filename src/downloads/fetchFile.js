import {
  createDownloadError,
  getStatusErrorCode,
  getTransferErrorCode,
} from './downloadErrors';
import { HEADER_BYTE_COUNT } from './fileTypes';

function validateResponse({ statusCode, expectedBytes, writtenBytes }) {
  if (statusCode < 200 || statusCode >= 300) {
    throw createDownloadError(getStatusErrorCode(statusCode));
  }
  if (expectedBytes !== null && writtenBytes < expectedBytes) {
    throw createDownloadError('incomplete');
  }
}

/**
 * Downloads to a temporary file, validates it, and renames it to `basePath`
 * plus the extension that `getExtension(headerBytes, contentType)` returns.
 * A null extension rejects the file. Returns `{path, byteCount}`.
 */
export async function fetchFile(files, { basePath, getExtension, ...request }) {
  const temporaryPath = `${basePath}.part`;
  try {
    const response = await files
      .download({ ...request, path: temporaryPath })
      .catch(error => {
        throw createDownloadError(getTransferErrorCode(error), error);
      });
    validateResponse(response);
    const extension =
      response.writtenBytes > 0 &&
      getExtension(
        await files.readBytes(temporaryPath, HEADER_BYTE_COUNT),
        response.contentType,
      );
    if (!extension) {
      throw createDownloadError('wrongFileType');
    }
    const path = `${basePath}.${extension}`;
    await files.move(temporaryPath, path);
    return { path, byteCount: response.writtenBytes };
  } finally {
    await files.remove(temporaryPath);
  }
}
