const DEFAULT_STALL_TIMEOUT_MS = 30000;

const createStallError = timeoutMs =>
  Object.assign(new Error(`No data for ${timeoutMs} ms`), {
    code: 'ETIMEDOUT',
  });

/** `openWriter(path)` resolves to `{write(bytes), close()}`. */
export function createDownloader({ fetchResource, openWriter }) {
  let stallTimeoutMs = DEFAULT_STALL_TIMEOUT_MS;

  async function writeBody(response, path, onChunk) {
    const reader = (response.body ?? new Blob([]).stream()).getReader();
    const writer = await openWriter(path);
    let writtenBytes = 0;
    try {
      let chunk = await reader.read();
      while (!chunk.done) {
        await writer.write(chunk.value);
        writtenBytes += chunk.value.length;
        onChunk(writtenBytes);
        chunk = await reader.read();
      }
    } finally {
      await writer.close();
    }
    return writtenBytes;
  }

  async function download({ url, path, headers, signal, onProgress }) {
    signal?.throwIfAborted();
    const controller = new AbortController();
    signal?.addEventListener('abort', () => controller.abort());
    let stallTimer;
    function restartStallTimer() {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(
        () => controller.abort(createStallError(stallTimeoutMs)),
        stallTimeoutMs,
      );
    }

    try {
      restartStallTimer();
      const response = await fetchResource(url, {
        headers,
        signal: controller.signal,
      });
      const expectedBytes =
        Number(response.headers.get('Content-Length')) || null;
      const writtenBytes = await writeBody(response, path, receivedBytes => {
        restartStallTimer();
        onProgress?.({ receivedBytes, totalBytes: expectedBytes });
      });
      return {
        statusCode: response.status,
        contentType: response.headers.get('Content-Type'),
        expectedBytes,
        writtenBytes,
      };
    } finally {
      clearTimeout(stallTimer);
      controller.abort();
    }
  }

  return {
    download,

    setStallTimeout(timeoutMs) {
      stallTimeoutMs = timeoutMs;
    },
  };
}
