import { OFFLINE, WIFI } from '../downloads/support';
import { insertEpisodes, insertPodcast } from '../support/builders';
import { createTestApp } from '../support/createTestApp';
import { killAtOperation } from '../support/killAtOperation';
import { SCENARIOS } from './scenarios';
import { findInconsistencies } from './support/findInconsistencies';
import {
  countOperations,
  getHeardPosition,
  readStoredPosition,
  runWorkWhilePlaying,
  startScenario,
  waitForResult,
} from './support/runScenario';
import { pickOperationNumber, SEEDS } from './support/seeds';

const MAX_LOST_SEC = 5;

/** Kills the app before operation `killNumber`, or after the work if that ends first. */
function killDuringWork(run, killNumber) {
  return new Promise((resolve, reject) => {
    function kill() {
      const heardSec = getHeardPosition(run.app);
      run.app.kill();
      resolve(heardSec);
    }
    runWorkWhilePlaying(
      run,
      ({ number }) => number === killNumber && kill(),
    ).then(kill, reject);
  });
}

describe.each(SCENARIOS)('a kill during $name', scenario => {
  test.each(SEEDS)(
    'leaves a consistent library that completes the work (seed %i)',
    async seed => {
      const operationCount = await countOperations(scenario);
      const run = await startScenario(scenario);
      const heardSec = await killDuringWork(
        run,
        pickOperationNumber(seed, operationCount),
      );

      const app = await run.app.restart({ networkState: OFFLINE });
      await app.downloads.waitUntilIdle();
      expect(await findInconsistencies(app)).toEqual([]);
      const storedSec = await readStoredPosition(app, run.episodeId);
      expect(heardSec - storedSec).toBeLessThanOrEqual(MAX_LOST_SEC);

      const isResumed = await run.isResumedByRestart(app);
      app.platform.network.setState(WIFI);
      if (!isResumed) {
        await run.runWork(app);
      }
      const { expected } = scenario;
      expect(await waitForResult(app, run, expected)).toEqual(expected);
      expect(await findInconsistencies(app)).toEqual([]);
      expect(app.notices).toEqual([]);
    },
  );
});

describe('a kill during the first start, which runs the migrations', () => {
  async function countStartOperations() {
    let count = 0;
    await createTestApp({
      beforeStart: app => app.platform.interceptStorage(() => (count += 1)),
    });
    return count;
  }

  const killDuringStart = killNumber =>
    new Promise(resolve => {
      createTestApp({
        beforeStart: app => resolve(killAtOperation(app, killNumber)),
      });
    });

  test.each(SEEDS)('leaves a usable library (seed %i)', async seed => {
    const killNumber = pickOperationNumber(seed, await countStartOperations());
    const killedApp = await killDuringStart(killNumber);

    const app = await killedApp.restart();
    await insertEpisodes(app.database, await insertPodcast(app.database), 2);

    expect(await findInconsistencies(app)).toEqual([]);
    expect(app.notices).toEqual([]);
  });
});
