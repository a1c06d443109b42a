import { REQUEST_TIMEOUT_MS } from '../api/createApiClient';
import { getValue, setValue } from '../storage/keyValues';

const STORAGE_KEY = 'clockOffsetMs';
/** Smaller differences between measurements are network jitter. */
const TOLERANCE_MS = 250;

/** The device clock, corrected by its last known offset from the server's. */
export function createClock({ platform, database }) {
  let offsetMs = 0;

  return {
    async start() {
      offsetMs = (await getValue(database, STORAGE_KEY)) ?? 0;
    },

    getSyncTime: () => Math.round(platform.getTime() + offsetMs),

    /** `requestedAt` is the device time at which the request was sent. */
    async calibrate({ serverTime, requestedAt }) {
      const roundTripMs = platform.getTime() - requestedAt;
      // The app was suspended or its clock was set during the request.
      if (roundTripMs < 0 || roundTripMs > REQUEST_TIMEOUT_MS) {
        return;
      }
      const measuredMs = serverTime - (requestedAt + roundTripMs / 2);
      const uncertaintyMs = Math.max(TOLERANCE_MS, roundTripMs / 2);
      if (Math.abs(measuredMs - offsetMs) > uncertaintyMs) {
        offsetMs = measuredMs;
        await setValue(database, STORAGE_KEY, offsetMs);
      }
    },
  };
}
