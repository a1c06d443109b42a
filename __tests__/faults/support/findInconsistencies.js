import { sql } from 'drizzle-orm';
import { downloads } from '../../../src/storage/schema';

/** Each query returns the rows that violate one invariant. */
const VIOLATION_QUERIES = {
  integrity: `select * from pragma_integrity_check where integrity_check <> 'ok'`,
  foreignKeys: 'pragma foreign_key_check',
  counters: `
    select title from podcasts
    where (episode_count, played_count, latest_published_at) is not (
      select count(*), count(*) filter (where played), max(published_at)
      from episodes left join positions using (episode_key)
      where podcast_id = podcasts.id)`,
  podcastIndex: `
    select title from podcasts where 1 <> (
      select count(*) from podcast_words as words where words.id = podcasts.id
      and words.title = podcasts.title || ' ' || podcasts.author)`,
  subscriptions: `
    select title from podcasts where subscribed <> coalesce((
      select subscribed from subscriptions where podcast_id = podcasts.id
      order by updated_at desc, subscribed desc limit 1), 0)`,
  outbox: `
    select record_key from outbox
    except select episode_key from positions
    except select feed_key from subscriptions`,
};

// Rank 1 also compares the index with its content table.
const CHECK_EPISODE_INDEX = sql`
  insert into episode_words (episode_words, rank) values ('integrity-check', 1)`;

async function findFileMismatches({ database, platform }) {
  const rows = await database.select().from(downloads);
  const expected = rows
    .filter(row => row.state === 'done')
    .map(row => `${row.localPath}, ${row.downloadedBytes} bytes`);
  const actual = (await platform.files.list('downloads')).map(
    ({ name, size }) => `downloads/${name}, ${size} bytes`,
  );
  return [
    ...expected
      .filter(file => !actual.includes(file))
      .map(file => `missing: ${file}`),
    ...actual
      .filter(file => !expected.includes(file))
      .map(file => `orphan: ${file}`),
  ];
}

/** Describes each violated storage invariant. No download may be running. */
export async function findInconsistencies(app) {
  const violations = await findFileMismatches(app);
  for (const [name, query] of Object.entries(VIOLATION_QUERIES)) {
    const rows = await app.database.values(sql.raw(query));
    violations.push(...rows.map(row => `${name}: ${row}`));
  }
  await app.database
    .run(CHECK_EPISODE_INDEX)
    .catch(error => violations.push(`episodeIndex: ${error.cause.message}`));
  return violations;
}
