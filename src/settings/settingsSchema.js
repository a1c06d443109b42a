import * as z from 'zod/mini';

export const SKIP_BACK_RANGE = { min: 5, max: 60, step: 5 };
export const SKIP_FORWARD_RANGE = { min: 5, max: 120, step: 5 };
export const SPEED_RANGE = { min: 0.5, max: 3, step: 0.1 };

export const numberInRange = ({ min, max }) =>
  z.number().check(z.gte(min), z.lte(max));

export const settingsSchema = z.object({
  skipBackSec: numberInRange(SKIP_BACK_RANGE),
  skipForwardSec: numberInRange(SKIP_FORWARD_RANGE),
  speed: numberInRange(SPEED_RANGE),
  skipSilence: z.boolean(),
  nextSkipsByTime: z.boolean(),
  wifiOnlyDownloads: z.boolean(),
  autoDeletePlayed: z.boolean(),
  removeTracking: z.boolean(),
  theme: z.enum(['system', 'light', 'dark', 'rose']),
  librarySort: z.enum(['latestEpisode', 'title', 'subscribedAt', 'unplayed']),
});

export const DEFAULT_SETTINGS = {
  skipBackSec: 15,
  skipForwardSec: 30,
  speed: 1,
  skipSilence: false,
  nextSkipsByTime: false,
  wifiOnlyDownloads: true,
  autoDeletePlayed: true,
  removeTracking: true,
  theme: 'system',
  librarySort: 'latestEpisode',
};
