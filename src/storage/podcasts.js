import { eq, getTableColumns, or, sql } from 'drizzle-orm';
import { createFeedKey } from '../utils/keys';
import { normalizeFeedUrl } from '../utils/urls';
import { podcasts, subscriptions } from './schema';

export async function getPodcast(db, podcastId) {
  const podcast = await db
    .select()
    .from(podcasts)
    .where(eq(podcasts.id, podcastId))
    .get();
  return podcast ?? null;
}

export async function updatePodcast(db, podcastId, changes) {
  await db.update(podcasts).set(changes).where(eq(podcasts.id, podcastId));
}

/** Also finds a podcast that has moved away from `feedUrl`, by its feed keys. */
export async function findPodcast(db, feedUrl) {
  const feedKey = createFeedKey(feedUrl);
  const podcast =
    (await db
      .select()
      .from(podcasts)
      .where(
        or(
          eq(podcasts.normalizedUrl, normalizeFeedUrl(feedUrl)),
          eq(podcasts.id, feedKey),
        ),
      )
      .get()) ??
    (await db
      .select(getTableColumns(podcasts))
      .from(subscriptions)
      .innerJoin(podcasts, eq(podcasts.id, subscriptions.podcastId))
      .where(eq(subscriptions.feedKey, feedKey))
      .get());
  return podcast ?? null;
}

/** `title`, `author` and `artworkUrl` are shown until the feed first loads. */
export async function findOrCreatePodcast(
  db,
  { feedUrl, title, author, artworkUrl },
) {
  const existing = await findPodcast(db, feedUrl);
  if (existing) {
    return existing;
  }
  const feedKey = createFeedKey(feedUrl);
  await db
    .insert(podcasts)
    .values({
      id: feedKey,
      feedKey,
      feedUrl,
      normalizedUrl: normalizeFeedUrl(feedUrl),
      title: title ?? '',
      author: author ?? '',
      artworkUrl,
    })
    .onConflictDoNothing();
  return getPodcast(db, feedKey);
}

export function listSubscribedFeeds(db) {
  return db
    .select({ title: podcasts.title, feedUrl: podcasts.feedUrl })
    .from(podcasts)
    .where(eq(podcasts.subscribed, true))
    .orderBy(sql`${podcasts.title} collate nocase`);
}
