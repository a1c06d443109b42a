/** SQLite runs in a Worker, because only Workers have synchronous OPFS access. */
export function createWorkerDatabase() {
  const worker = new Worker(new URL('./sqlite.worker.js', import.meta.url), {
    type: 'module',
  });
  const pendingById = new Map();
  let lastId = 0;

  worker.onmessage = ({ data: { id, rows, errorMessage } }) => {
    const { resolve, reject } = pendingById.get(id);
    pendingById.delete(id);
    if (rows) {
      resolve(rows);
    } else {
      reject(new Error(errorMessage));
    }
  };

  return {
    executeSql: (sql, params = []) =>
      new Promise((resolve, reject) => {
        lastId += 1;
        pendingById.set(lastId, { resolve, reject });
        worker.postMessage({ id: lastId, sql, params });
      }),
  };
}
