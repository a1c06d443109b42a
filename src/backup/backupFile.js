import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import * as z from 'zod/mini';
import {
  numberInRange,
  settingsSchema,
  SPEED_RANGE,
} from '../settings/settingsSchema';
import { AppError } from '../utils/errors';
import { parseFeedUrl } from '../utils/urls';

const FORMAT = 'milepost-backup';
const VERSION = 1;
export const MAX_BACKUP_BYTES = 64 * 1000 * 1000;
const MAX_TIMESTAMP = Date.UTC(9999, 11, 31);
const MAX_POSITION_SEC = 2 ** 31 - 1;

const key = z.string().check(z.regex(/^[0-9a-f]{64}$/));
const timestamp = z.int().check(z.gte(0), z.lte(MAX_TIMESTAMP));
const seconds = z.int().check(z.gte(0), z.lte(MAX_POSITION_SEC));
const feedUrl = z.pipe(
  z.string().check(z.refine(text => parseFeedUrl(text) !== null)),
  z.transform(text => parseFeedUrl(text).url),
);

const preferencesSchema = z.object({
  autoDownload: z.boolean(),
  downloadLimit: z.nullable(z.int().check(z.gte(1))),
  autoQueue: z.boolean(),
  speed: z.nullable(numberInRange(SPEED_RANGE)),
  skipIntroSec: seconds,
  skipOutroSec: seconds,
  isOldestFirst: z.boolean(),
});

const backupSchema = z.object({
  exportedAt: timestamp,
  subscriptions: z.array(
    z.object({
      feedKey: key,
      feedUrl,
      subscribed: z.boolean(),
      updatedAt: timestamp,
      title: z.string(),
      preferences: preferencesSchema,
    }),
  ),
  positions: z.array(
    z.object({
      episodeKey: key,
      positionSec: seconds,
      played: z.boolean(),
      updatedAt: timestamp,
      listenedAt: z.nullable(timestamp),
    }),
  ),
  queue: z.array(z.object({ episodeKey: key, feedKey: key, feedUrl })),
  settings: z.partial(settingsSchema),
});

export const serializeBackup = contents =>
  JSON.stringify({ format: FORMAT, version: VERSION, ...contents });

export function assertBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new AppError(
      'backupTooLarge',
      `This file is too large for a backup. The limit is ${
        MAX_BACKUP_BYTES / 1e6
      } MB.`,
    );
  }
}

const createNotBackupError = cause =>
  new AppError('notBackup', "This file isn't a Milepost backup.", { cause });

const createDamagedError = (detail, cause) =>
  new AppError('backupDamaged', `This backup is damaged: ${detail}.`, {
    cause,
  });

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw text.includes(`"${FORMAT}"`)
      ? createDamagedError('the file is incomplete or was edited', error)
      : createNotBackupError(error);
  }
}

/** Returns the validated contents of a backup file, or throws an AppError. */
export function parseBackup(bytes) {
  assertBackupSize(bytes.length);
  const json = parseJson(legacyHookDecode(bytes, 'utf-8'));
  if (json?.format !== FORMAT) {
    throw createNotBackupError();
  }
  if (!Number.isInteger(json.version) || json.version < 1) {
    throw createDamagedError('"version" is missing or invalid');
  }
  if (json.version > VERSION) {
    throw new AppError(
      'backupTooNew',
      'This backup is from a newer version of Milepost. Update the app to restore it.',
    );
  }
  const result = backupSchema.safeParse(json);
  if (!result.success) {
    const path = result.error.issues[0].path.join('.');
    throw createDamagedError(`"${path}" is missing or invalid`, result.error);
  }
  return result.data;
}
