import { sql } from 'drizzle-orm';

// Thai and Lao, then Chinese and Japanese: scripts that do not separate words.
const CHARACTER_CLASS = '[\u0e00-\u0eff\u3040-\u9fff]';

export const UNSPACED_SCRIPT_PATTERN = new RegExp(CHARACTER_CLASS);

/** The literal condition of the partial index of episode titles in these scripts. */
export const hasUnspacedTitle = columnName =>
  sql.raw(`${columnName} glob '*${CHARACTER_CLASS}*'`);
