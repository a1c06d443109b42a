/**
 * Returns the index of the last item that starts at or before `positionSec`,
 * or -1. `items` are chapters or transcript cues, sorted by `startSec`.
 */
export function findCurrentIndex(items, positionSec) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (items[middle].startSec <= positionSec) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low - 1;
}
