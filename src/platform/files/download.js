import {
  completeHandlerIOS,
  downloadFile,
  stopDownload,
} from '@dr.pogodin/react-native-fs';
import { AxiosHeaders } from 'axios';
import { USER_AGENT } from '../http';
import { resolveRedirects } from '../resolveRedirects';
import {
  createParentDirectory,
  createTemporaryPath,
  removeIfPresent,
  replaceFile,
  toAbsolutePath,
} from './paths';

const STALL_TIMEOUT_MS = 30000;
const PROGRESS_INTERVAL_MS = 500;
const TIMEOUT_MESSAGE = /time(d )?out/i;

function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw new Error('Download aborted');
  }
}

const normalizeError = error =>
  TIMEOUT_MESSAGE.test(error.message)
    ? Object.assign(new Error(error.message), { code: 'ETIMEDOUT' })
    : error;

const getNativeOptions = ({
  url,
  headers,
  toFile,
  isWifiOnly,
  onProgress,
}) => ({
  fromUrl: url,
  toFile,
  headers: {
    ...headers,
    'User-Agent': USER_AGENT,
    'Accept-Encoding': 'identity',
  },
  // iOS then continues the transfer while the app is suspended.
  background: true,
  allowsCellularAccess: !isWifiOnly,
  cacheable: false,
  connectionTimeout: STALL_TIMEOUT_MS,
  readTimeout: STALL_TIMEOUT_MS,
  progressInterval: PROGRESS_INTERVAL_MS,
  progress: ({ bytesWritten, contentLength }) =>
    onProgress?.({
      receivedBytes: bytesWritten,
      totalBytes: contentLength > 0 ? contentLength : null,
    }),
});

function runNativeDownload({ signal, ...request }) {
  return new Promise((resolve, reject) => {
    const { jobId, promise } = downloadFile({
      ...getNativeOptions(request),
      // iOS reports an interruption only here, and never settles `promise`.
      resumable: () => reject(new Error('Download interrupted')),
    });
    const abort = () => {
      stopDownload(jobId);
      reject(new Error('Download aborted'));
    };
    signal?.addEventListener('abort', abort);
    promise
      .then(resolve, error => reject(normalizeError(error)))
      .finally(() => {
        signal?.removeEventListener('abort', abort);
        completeHandlerIOS(jobId);
      });
  });
}

function toDownloadResult({ statusCode, bytesWritten, headers }) {
  const responseHeaders = AxiosHeaders.from(headers);
  const contentLength = Number(responseHeaders.get('Content-Length'));
  const isCompressed = responseHeaders.has(
    'Content-Encoding',
    /gzip|br|deflate/,
  );
  return {
    statusCode,
    contentType: responseHeaders.get('Content-Type') ?? null,
    expectedBytes: contentLength >= 0 && !isCompressed ? contentLength : null,
    writtenBytes: bytesWritten,
  };
}

export async function download({ url, path, headers, signal, ...options }) {
  const absolutePath = toAbsolutePath(path);
  // Android's thread can outlive an abort, so a retry must not share its file.
  const toFile = createTemporaryPath(absolutePath);
  await createParentDirectory(absolutePath);
  throwIfAborted(signal);
  const source = await resolveRedirects({ url, headers, signal });
  throwIfAborted(signal);
  try {
    const request = { ...options, ...source, toFile, signal };
    const result = await runNativeDownload(request);
    if (result.statusCode >= 200 && result.statusCode < 300) {
      await replaceFile(toFile, absolutePath);
    }
    return toDownloadResult(result);
  } finally {
    await removeIfPresent(toFile);
  }
}
