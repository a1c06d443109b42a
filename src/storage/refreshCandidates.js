import { and, eq, gt, isNull, lt, or, sql } from 'drizzle-orm';
import { HAS_LISTENING_DATA } from './feedEpisodes';
import { episodes, podcasts, subscriptions } from './schema';

const wasInterrupted = and(
  gt(podcasts.lastAttemptAt, podcasts.lastRefreshedAt),
  isNull(podcasts.refreshErrorCode),
);

/**
 * Returns subscribed podcasts, longest untried first. With `refreshedBefore`,
 * only those that are older, never loaded, interrupted, or last tried offline.
 */
export async function listPodcastIdsToRefresh(db, { refreshedBefore }) {
  const isStale =
    refreshedBefore === undefined
      ? undefined
      : or(
          isNull(podcasts.lastRefreshedAt),
          lt(podcasts.lastRefreshedAt, refreshedBefore),
          wasInterrupted,
          eq(podcasts.refreshErrorCode, 'offline'),
        );
  const rows = await db
    .select({ id: podcasts.id })
    .from(podcasts)
    .where(and(eq(podcasts.subscribed, true), isStale))
    .orderBy(podcasts.lastAttemptAt);
  return rows.map(row => row.id);
}

/** Deletes never-subscribed podcasts without listening data, and returns their credentials keys. */
export function deleteStalePreviews(db, { attemptedBefore }) {
  return db
    .delete(podcasts)
    .where(
      and(
        lt(podcasts.lastAttemptAt, attemptedBefore),
        sql`not exists (select 1 from ${subscriptions} where ${subscriptions.podcastId} = ${podcasts.id})`,
        sql`not exists (select 1 from ${episodes} where ${episodes.podcastId} = ${podcasts.id} and ${HAS_LISTENING_DATA})`,
      ),
    )
    .returning({ credentialsKey: podcasts.credentialsKey });
}
