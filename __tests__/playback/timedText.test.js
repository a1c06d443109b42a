import { findCurrentIndex } from '../../src/playback/timedText';

const items = [{ startSec: 5 }, { startSec: 60 }, { startSec: 300 }];

test.each([
  [0, -1],
  [5, 0],
  [59.9, 0],
  [60, 1],
  [9999, 2],
])('at %d s the current index is %i', (positionSec, expectedIndex) => {
  expect(findCurrentIndex(items, positionSec)).toBe(expectedIndex);
});
