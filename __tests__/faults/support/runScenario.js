import { getEpisodeDetails } from '../../../src/storage/episodeSummaries';
import { getUserMessage } from '../../../src/utils/errors';
import { waitUntil } from '../../support/waitUntil';

const START_POSITION_SEC = 600;
const OPERATIONS_PER_SECOND = 3;

const operationCounts = new Map();

/** Sets up the scenario, and plays its episode from 10:00. */
export async function startScenario(scenario) {
  const run = await scenario.setUp();
  const { playback, platform } = run.app;
  await playback.playEpisode(run.episodeId);
  await platform.player.jumpTo(START_POSITION_SEC);
  await playback.waitUntilIdle();
  return run;
}

/**
 * Runs the work, and returns the messages that the listener saw. Playback
 * advances with the storage operations, so that its saves interleave with them.
 * `onOperation({number, methodName, args})` runs before each operation.
 */
export async function runWorkWhilePlaying({ app, runWork }, onOperation) {
  const { platform, playback } = app;
  let number = 0;
  let currentSecond = null;

  async function playSecond() {
    await platform.player.advance(1);
    await playback.waitUntilIdle();
    currentSecond = null;
  }

  platform.interceptStorage((methodName, args) => {
    number += 1;
    if (number % OPERATIONS_PER_SECOND === 0) {
      currentSecond ??= playSecond();
    }
    onOperation({ number, methodName, args });
  });
  const messages = await runWork(app).catch(error => [getUserMessage(error)]);
  platform.interceptStorage(null);
  await currentSecond;
  return [...messages, ...app.notices];
}

/** Counts the storage operations of a run without faults, once per scenario. */
export async function countOperations(scenario) {
  if (!operationCounts.has(scenario)) {
    const run = await startScenario(scenario);
    await runWorkWhilePlaying(run, ({ number }) =>
      operationCounts.set(scenario, number),
    );
  }
  return operationCounts.get(scenario);
}

export const getHeardPosition = app =>
  app.platform.player.getSnapshot().positionSec;

export async function readStoredPosition(app, episodeId) {
  return (await getEpisodeDetails(app.database, episodeId)).positionSec;
}

/** Returns the result once it equals `expected`, or else the last one before the timeout. */
export async function waitForResult(app, { readResult }, expected) {
  const isExpected = async () =>
    JSON.stringify(await readResult(app)) === JSON.stringify(expected);
  await waitUntil(isExpected, { timeoutMs: 5000 }).catch(() => {});
  return readResult(app);
}
