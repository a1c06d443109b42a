import { sql } from 'drizzle-orm';
import { podcasts } from '../../src/storage/schema';

const FETCH_INTERVAL_MS = 2 * 60 * 60 * 1000;
const TIME_BUDGET_MS = 25000;

/** The task skips recently refreshed feeds, so they first age by one fetch interval. */
export async function simulateBackgroundFetch(services) {
  await services.database.update(podcasts).set({
    lastRefreshedAt: sql`${podcasts.lastRefreshedAt} - ${FETCH_INTERVAL_MS}`,
    lastAttemptAt: sql`${podcasts.lastAttemptAt} - ${FETCH_INTERVAL_MS}`,
  });
  await services.runBackgroundRefresh({
    deadlineAt: services.platform.getTime() + TIME_BUDGET_MS,
  });
}
