/* eslint-disable no-bitwise */

const MULTIPLIER = 0x5bd1e995;

/**
 * Returns a short value that changes when `text` does between `start` and `end`.
 * It covers every item of every refresh, where a cryptographic hash would cost
 * more than parsing.
 */
export function createFingerprint(text, { start, end }) {
  // Characters are mixed in pairs, so an odd length leaves the first as the seed.
  const length = end - start;
  let hash = length % 2 ? text.charCodeAt(start) : 0;
  for (let index = start + (length % 2); index < end; index += 2) {
    const pair = text.charCodeAt(index) | (text.charCodeAt(index + 1) << 16);
    hash = Math.imul(hash ^ pair, MULTIPLIER);
    hash ^= hash >>> 15;
  }
  return `${length}:${hash}`;
}
