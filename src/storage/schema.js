import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { hasUnspacedTitle } from './unspacedScripts';

// Every `…At` column holds Unix time in milliseconds.

const flag = () => integer({ mode: 'boolean' }).notNull().default(false);
const counter = () => integer().notNull().default(0);
const optionalText = () => text().notNull().default('');

export const podcasts = sqliteTable(
  'podcasts',
  {
    /** The first feedKey that this device knew. It never changes. */
    id: text().primaryKey(),
    /** The smallest of the podcast's feed keys; episode keys derive from it. */
    feedKey: text().notNull(),
    feedUrl: text().notNull(),
    normalizedUrl: text().notNull(),
    title: optionalText(),
    author: optionalText(),
    artworkUrl: text(),
    artworkPath: text(),
    /** The value of the greatest record in `subscriptions`. */
    subscribed: flag(),
    subscribedAt: integer(),

    // Triggers maintain these three columns.
    episodeCount: counter(),
    playedCount: counter(),
    latestPublishedAt: integer(),

    autoDownload: flag(),
    /** Automatic downloads to keep; null keeps all. */
    downloadLimit: integer(),
    autoQueue: flag(),
    /** Null uses the default speed. */
    speed: real(),
    skipIntroSec: counter(),
    skipOutroSec: counter(),
    isOldestFirst: flag(),

    /** The last successful refresh. */
    lastRefreshedAt: integer(),
    lastAttemptAt: integer(),
    refreshErrorCode: text(),
    etag: text(),
    lastModified: text(),
    redirectedUrl: text(),
    nextPageUrl: text(),
    /** The keystore entry of a private feed's user name and password. */
    credentialsKey: text(),

    category: text(),
    websiteUrl: text(),
    description: optionalText(),
  },
  table => [index('podcasts_normalized_url').on(table.normalizedUrl)],
);

export const episodes = sqliteTable(
  'episodes',
  {
    /** Local, and stable when the publisher replaces the guid. */
    id: integer().primaryKey({ autoIncrement: true }),
    podcastId: text()
      .notNull()
      .references(() => podcasts.id, { onDelete: 'cascade' }),
    episodeKey: text().notNull(),
    /** The guid, or else the enclosure URL as published. */
    sourceId: text().notNull(),
    /** Fingerprint of the feed item, to skip unchanged items on refresh. */
    contentHash: text(),
    title: text().notNull(),
    publishedAt: integer().notNull(),
    durationSec: integer(),
    measuredDurationSec: integer(),
    audioUrl: text().notNull(),
    audioType: text(),
    audioBytes: integer(),
    /** Published after the listener subscribed. */
    isNew: flag(),
    isAutoDownloadPending: flag(),
    isAutoQueuePending: flag(),
    artworkUrl: text(),
    websiteUrl: text(),
    chaptersUrl: text(),
    transcriptUrl: text(),
    transcriptType: text(),
    /** Chapters embedded in the feed: [{startSec, title}]. */
    chapters: text({ mode: 'json' }),
    /** As published; converted to plain text when shown. */
    notes: optionalText(),
  },
  table => [
    uniqueIndex('episodes_episode_key').on(table.episodeKey),
    index('episodes_podcast').on(table.podcastId, table.publishedAt),
    index('episodes_new')
      .on(table.publishedAt)
      .where(sql`is_new = 1`),
    index('episodes_unspaced_title')
      .on(table.publishedAt, table.title)
      .where(hasUnspacedTitle('title')),
    index('episodes_auto_download')
      .on(table.id)
      .where(sql`is_auto_download_pending = 1`),
    index('episodes_auto_queue')
      .on(table.id)
      .where(sql`is_auto_queue_pending = 1`),
  ],
);

/** Separate from `episodes`, because a position can arrive before its episode. */
export const positions = sqliteTable(
  'positions',
  {
    episodeKey: text().primaryKey(),
    positionSec: counter(),
    played: flag(),
    updatedAt: integer().notNull(),
    /** The current value came from another device. */
    isRemote: flag(),
    /** When this device last played the episode. */
    listenedAt: integer(),
  },
  table => [
    index('positions_in_progress')
      .on(table.updatedAt)
      .where(sql`played = 0 and position_sec > 0`),
    index('positions_listened_at').on(table.listenedAt),
  ],
);

/** One sync record per feed key. Unsubscribing leaves a tombstone. */
export const subscriptions = sqliteTable(
  'subscriptions',
  {
    feedKey: text().primaryKey(),
    podcastId: text()
      .notNull()
      .references(() => podcasts.id),
    feedUrl: text().notNull(),
    subscribed: flag(),
    updatedAt: integer().notNull(),
  },
  table => [index('subscriptions_podcast').on(table.podcastId)],
);

/** Records that the server has not acknowledged. */
export const outbox = sqliteTable(
  'outbox',
  {
    kind: text({ enum: ['subscription', 'position'] }).notNull(),
    recordKey: text().notNull(),
    /** The server refused the record; uploads skip it until it changes. */
    isRejected: flag(),
  },
  table => [primaryKey({ columns: [table.kind, table.recordKey] })],
);

/** An episode's keys under the feed keys of its podcast other than the smallest. */
export const episodeKeyAliases = sqliteTable(
  'episode_key_aliases',
  {
    aliasKey: text().primaryKey(),
    episodeId: integer()
      .notNull()
      .references(() => episodes.id, { onDelete: 'cascade' }),
  },
  table => [index('episode_key_aliases_episode').on(table.episodeId)],
);

const episodeReference = () =>
  integer()
    .primaryKey()
    .references(() => episodes.id, { onDelete: 'cascade' });

export const queueItems = sqliteTable('queue_items', {
  episodeId: episodeReference(),
  sortOrder: real().notNull(),
  /** The episode has been played ever since it was queued. */
  isReplay: flag(),
});

export const downloads = sqliteTable('downloads', {
  episodeId: episodeReference(),
  state: text({ enum: ['queued', 'downloading', 'done', 'failed'] }).notNull(),
  isAutomatic: flag(),
  /** The episode has been unplayed since the download was requested. */
  wasUnplayed: flag(),
  /** Relative to the app's directory, which iOS moves between updates. */
  localPath: text(),
  downloadedBytes: counter(),
  attemptCount: counter(),
  errorCode: text(),
  requestedAt: integer().notNull(),
});

/** Settings, the account, the sync cursor and other single values. */
export const keyValues = sqliteTable('key_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});

/** Car lists whose rows changed since their file was written. Triggers fill it. */
export const staleCarLists = sqliteTable('stale_car_lists', {
  listId: text().primaryKey(),
  /** Counts changes, so that one made during a write keeps the list stale. */
  revision: counter(),
});
