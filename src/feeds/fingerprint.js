/* eslint-disable no-bitwise */

const MULTIPLIER = 0x5bd1e995;

/**
 * Returns a short value that changes when `text` does. It covers every item of
 * every refresh, where a cryptographic hash would cost more than parsing.
 */
export function createFingerprint(text) {
  let hash = 0;
  for (let index = 0; index < text.length; index += 2) {
    const pair = text.charCodeAt(index) | (text.charCodeAt(index + 1) << 16);
    hash = Math.imul(hash ^ pair, MULTIPLIER);
    hash ^= hash >>> 15;
  }
  return `${text.length.toString(36)}-${(hash >>> 0).toString(36)}`;
}
