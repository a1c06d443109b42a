import {
  CELLULAR,
  downloadEpisode,
  listDownloadTitles,
  runAutomaticDownloads,
  setUpEpisodes,
} from './support';

let app, server, podcast, addEpisodes, firstEpisode;

async function publishDays(...days) {
  const episodes = await addEpisodes(
    days.map(day => ({
      title: `Day ${day}`,
      publishedAt: Date.UTC(2025, 0, day),
      isAutoDownloadPending: true,
    })),
  );
  await runAutomaticDownloads(app);
  return episodes;
}

beforeEach(async () => {
  ({ app, server, podcast, addEpisodes } = await setUpEpisodes({
    episodeCount: 0,
    podcast: { autoDownload: true, downloadLimit: 1 },
  }));
  [firstEpisode] = await publishDays(1);
});

describe('with a limit of 1', () => {
  test('a new download replaces the older one', async () => {
    await publishDays(2);

    expect(await listDownloadTitles(app)).toEqual(['Day 2']);
  });

  test('only the newest of three new episodes is fetched', async () => {
    server.requests.length = 0;

    await publishDays(2, 3, 4);

    expect(await listDownloadTitles(app)).toEqual(['Day 4']);
    expect(server.requests).toHaveLength(1);
  });

  test('the older download stays while the new one waits for Wi-Fi', async () => {
    app.platform.network.setState(CELLULAR);

    await publishDays(2);

    expect(await listDownloadTitles(app)).toEqual(['Day 1', 'Day 2']);
  });

  async function startAndLeave() {
    const [otherEpisode] = await addEpisodes([{}]);
    await app.playback.playEpisode(firstEpisode.id);
    await app.platform.player.advance(10);
    await app.playback.playEpisode(otherEpisode.id);
  }

  test.each([
    ['manual', () => downloadEpisode(app, firstEpisode)],
    ['queued', () => app.queue.addLast(firstEpisode.id)],
    ['loaded', () => app.playback.playEpisode(firstEpisode.id)],
    ['started', startAndLeave],
  ])('an older download that is %s stays', async (_name, arrange) => {
    await arrange();

    await publishDays(2);

    expect(await listDownloadTitles(app)).toEqual(['Day 1', 'Day 2']);
  });
});

test('lowering the limit from all to 2 keeps the two newest', async () => {
  await app.library.updatePreferences(podcast.id, { downloadLimit: null });
  await publishDays(2, 3, 4);
  expect(await listDownloadTitles(app)).toHaveLength(4);

  await app.library.updatePreferences(podcast.id, { downloadLimit: 2 });
  await app.downloads.waitUntilIdle();

  expect(await listDownloadTitles(app)).toEqual(['Day 3', 'Day 4']);
});
