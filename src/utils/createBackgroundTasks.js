/** Tracks work that no caller awaits, so that its failures reach the listener. */
export function createBackgroundTasks(reportError) {
  const pending = new Set();

  return {
    add(promise) {
      const task = promise
        .catch(reportError)
        .finally(() => pending.delete(task));
      pending.add(task);
    },

    async waitUntilIdle() {
      while (pending.size > 0) {
        await Promise.all(pending);
      }
    },
  };
}
