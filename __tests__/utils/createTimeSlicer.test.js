import { createTimeSlicer } from '../../src/utils/createTimeSlicer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('work that outlasts a slice continues in a later task', async () => {
  const visited = [];
  const finished = createTimeSlicer().forEach([1, 2], value => {
    visited.push(value);
    jest.setSystemTime(Date.now() + 100);
  });
  jest.runOnlyPendingTimers();
  await Promise.resolve();
  await Promise.resolve();
  expect(visited).toEqual([1]);

  await jest.runAllTimersAsync();
  await finished;
  expect(visited).toContain(2);
});

test('disabling resumes a caller whose timer never fires', async () => {
  const slicer = createTimeSlicer();
  const visited = [];
  const finished = slicer.forEach([1, 2], value => visited.push(value));
  slicer.setEnabled(false);
  await finished;
  expect(visited).toEqual([1, 2]);
});
