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

const WRITE_STATEMENT = /^\s*(insert|update|delete|with input|commit)\b/i;

const isWrite = ({ methodName, args }) =>
  methodName === 'executeSql'
    ? WRITE_STATEMENT.test(args[0])
    : methodName === 'move';

const FAULTS = [
  {
    name: 'a full disk',
    errorMessage: 'database or disk is full',
    maxFailureCount: Infinity,
    expectedMessage: /out of storage/,
  },
  {
    name: 'one failed write',
    errorMessage: 'disk I/O error',
    maxFailureCount: 1,
    expectedMessage: /phone's storage|Couldn't save|couldn't be saved/,
  },
];

/** Fails the writes from operation `firstNumber` on, and returns the messages shown. */
function runWorkWithFault(run, { errorMessage, maxFailureCount }, firstNumber) {
  let failureCount = 0;
  return runWorkWhilePlaying(run, operation => {
    const isDue = operation.number >= firstNumber && isWrite(operation);
    if (isDue && failureCount < maxFailureCount) {
      failureCount += 1;
      throw new Error(errorMessage);
    }
  });
}

// The car service logs each of its failed writes.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe.each(FAULTS)('$name', fault => {
  describe.each(SCENARIOS)('during $name', scenario => {
    test.each(SEEDS)(
      'is named as the cause, and a retry loses nothing (seed %i)',
      async seed => {
        const operationCount = await countOperations(scenario);
        const run = await startScenario(scenario);
        const { app, episodeId } = run;

        const messages = await runWorkWithFault(
          run,
          fault,
          pickOperationNumber(seed, operationCount),
        );
        expect(
          messages.filter(message => !fault.expectedMessage.test(message)),
        ).toEqual([]);

        // Without a message, the listener has no reason to retry.
        if (messages.length > 0) {
          await run.runWork(app);
        }
        await app.playback.pause();
        const { expected } = scenario;
        expect(await waitForResult(app, run, expected)).toEqual(expected);
        expect(await readStoredPosition(app, episodeId)).toBe(
          getHeardPosition(app),
        );
        expect(await findInconsistencies(app)).toEqual([]);
      },
    );
  });
});
