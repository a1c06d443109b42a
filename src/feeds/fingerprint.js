/* eslint-disable no-bitwise */

const MULTIPLIER = 0x5bd1e995;

/**
 * Returns a short value that changes when `text` does. It covers every item of
 * every refresh, where a cryptographic hash would cost more than parsing.
 */
export function createFingerprint(text) {
  // Characters are mixed in pairs, so an odd length leaves the first as the seed.
  const start = text.length % 2;
  let hash = start && text.charCodeAt(0);
  for (let index = start; index < text.length; index += 2) {
    const pair = text.charCodeAt(index) | (text.charCodeAt(index + 1) << 16);
    hash = Math.imul(hash ^ pair, MULTIPLIER);
    hash ^= hash >>> 15;
  }
  return `${text.length}:${hash}`;
}
