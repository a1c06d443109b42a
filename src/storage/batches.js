import { splitIntoChunks } from '../utils/collections';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 1000;

/** Runs one statement per chunk of `items`, and returns the concatenated rows. */
export async function selectInChunks(items, selectChunk) {
  const rows = [];
  for (const chunk of splitIntoChunks(items, ROWS_PER_STATEMENT)) {
    rows.push(...(await selectChunk(chunk)));
  }
  return rows;
}

export async function writeInChunks(items, writeChunk) {
  for (const chunk of splitIntoChunks(items, ROWS_PER_STATEMENT)) {
    await writeChunk(chunk);
  }
}
