import {
  formatBadgeCount,
  formatBytes,
  formatClockTime,
  formatDate,
  formatDuration,
  formatTimeLeft,
} from '../../src/utils/format';

test.each([
  [0, '0:00'],
  [598.9, '9:58'],
  [3723, '1:02:03'],
])('the clock time of %p seconds is %p', (seconds, expected) => {
  expect(formatClockTime(seconds)).toBe(expected);
});

test.each([
  [10, '1 min'],
  [3590, '1 h'],
  [3840, '1 h 4 min'],
])('the duration of %p seconds is %p', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [{ positionSec: 0, durationSec: 1800 }, '30 min'],
  [{ positionSec: 600, durationSec: 1800 }, '20 min left'],
  [{ positionSec: 600, durationSec: null }, 'At 10:00'],
  [{ positionSec: 0, durationSec: null }, null],
])('the time left of %p is %p', (episode, expected) => {
  expect(formatTimeLeft(episode)).toBe(expected);
});

test.each([
  [0, '0 MB'],
  [1200, '2 KB'],
  [412e6, '412 MB'],
  [18.2e9, '18.2 GB'],
])('%p bytes are %p', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test('a date in another year includes the year', () => {
  expect(formatDate(new Date(2020, 11, 27).getTime())).toBe('27 Dec 2020');
});

test('a badge count above 99 is "99+"', () => {
  expect(formatBadgeCount(100)).toBe('99+');
});
