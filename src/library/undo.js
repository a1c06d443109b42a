export const UNDO_TIMEOUT_MS = 5000;
