import { buildFeed, buildItem, parseEpisode, parseFeed } from './feedFixtures';

// Web pages are shared without a question, so none may reveal an access token.

const AUDIO_URL = 'https://audio.example.com/1.mp3?token=secret';

test.each([
  ['https://example.com/show', 'https://example.com/show'],
  ['/about', 'https://example.com/about'],
  ['https://example.com/shows/feed.xml', null],
  ['http://example.com/shows/feed.xml', null],
  ['#top', null],
  ['about', null],
])('a feed with the link %s has the web page %s', async (link, expected) => {
  const feed = await parseFeed(
    buildFeed([buildItem(1)], `<link>${link}</link>`),
  );
  expect(feed.websiteUrl).toBe(expected);
});

test('an episode that links to its own audio has no web page', async () => {
  const episode = await parseEpisode({
    url: AUDIO_URL,
    extra: `<link>${AUDIO_URL}</link>`,
  });
  expect(episode.websiteUrl).toBeNull();
});
