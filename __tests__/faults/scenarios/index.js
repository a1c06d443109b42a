// A scenario is `{name, expected, setUp}`. `setUp()` resolves to:
// - `app`, and the `episodeId` to play during the work;
// - `runWork(app)`, which resolves to the error messages that a screen shows;
// - `readResult(app)`, which equals `expected` once the work is complete;
// - `isResumedByRestart(app)`, false if the listener has to repeat the work.

import { downloadScenario } from './download';
import { importScenario } from './import';
import { refreshScenario } from './refresh';
import { restoreScenario } from './restore';
import { syncScenario } from './sync';

export const SCENARIOS = [
  refreshScenario,
  downloadScenario,
  importScenario,
  restoreScenario,
  syncScenario,
];
