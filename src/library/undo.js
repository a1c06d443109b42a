/** How long a toast offers Undo. */
export const UNDO_TIMEOUT_MS = 5000;

/** The margin covers the toast's animations, during which Undo still works. */
export const UNDO_EXPIRY_MS = UNDO_TIMEOUT_MS + 1000;

/** Calls `onExpired` once the latest played mark can no longer be undone. */
export function createUndoTimer(onExpired) {
  let timer = null;

  return {
    restart() {
      clearTimeout(timer);
      timer = setTimeout(() => {
        timer = null;
        onExpired();
      }, UNDO_EXPIRY_MS);
    },
    isRunning: () => timer !== null,
    stop: () => clearTimeout(timer),
  };
}
