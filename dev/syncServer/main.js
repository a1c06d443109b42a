import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEFAULT_SERVER_PORT } from '../addresses';
import { startSyncServer } from './startSyncServer';

const STARTER_INDEX_PATH = join(
  __dirname,
  '../../server/milepost/podcast_directory/starter_index.jsonl',
);

const directory = readFileSync(STARTER_INDEX_PATH, 'utf8')
  .trim()
  .split('\n')
  .map(line => JSON.parse(line))
  .map(({ title, author, feed_url: feedUrl }) => ({
    feedUrl,
    title,
    author,
    artworkUrl: null,
  }));

startSyncServer({
  port: Number(process.env.PORT ?? DEFAULT_SERVER_PORT),
  directory,
}).then(({ url }) => {
  console.log(`Stand-in server: ${url}`);
  console.log(`Emailed codes: GET ${url}/dev/mailbox`);
  console.log(
    `Switches: PUT ${url}/dev/switches {"delayMs": 0, "isOffline": false, "isUnauthorized": false}`,
  );
});
