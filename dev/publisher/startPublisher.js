import { writeFileSync } from 'node:fs';
import { listenOnLoopback } from '../listenOnLoopback';
import { createCatalog } from './createCatalog';
import { createPublisherApp } from './createPublisherApp';

const toDirectoryLine = show =>
  JSON.stringify({
    feed_url: show.feedUrl,
    title: show.title,
    author: show.author,
    artwork_url: show.artworkUrl,
    categories: [show.category],
  });

/** Writes the public shows in the format of the server's SAMPLE_DIRECTORY_PATH. */
export function writeDirectoryFile(filePath, publisherUrl) {
  const shows = createCatalog(publisherUrl).listShows();
  const lines = shows.filter(show => !show.access).map(toDirectoryLine);
  writeFileSync(filePath, `${lines.join('\n')}\n`);
}

/** Starts the sample publisher in this process, on a free port by default. */
export async function startPublisher({ port } = {}) {
  const server = await listenOnLoopback(
    (request, response) => app(request, response),
    port,
  );
  const catalog = createCatalog(server.url);
  const requests = [];
  const app = createPublisherApp(catalog, request => requests.push(request));
  return { ...server, ...catalog, requests };
}
