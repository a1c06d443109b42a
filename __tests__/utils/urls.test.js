import { createHash } from 'node:crypto';
import { createEpisodeKey, createFeedKey } from '../../src/utils/keys';
import {
  looksLikeUrl,
  normalizeFeedUrl,
  parseFeedUrl,
} from '../../src/utils/urls';

test.each([
  [' http://Example.com/Feed#top ', 'http://example.com/Feed'],
  ['feed://example.com/feed', 'https://example.com/feed'],
  ['feed:http://example.com/feed', 'http://example.com/feed'],
  ['itpc://example.com/feed', 'https://example.com/feed'],
  ['pcast://example.com/feed', 'https://example.com/feed'],
  ['podcast://example.com/feed', 'https://example.com/feed'],
  ['example.com:8443/feed?id=1', 'https://example.com:8443/feed?id=1'],
  ['localhost:9000/feed', 'http://localhost:9000/feed'],
  ['https://feed.example.com', 'https://feed.example.com'],
])('the address %j gives %s', (text, url) => {
  expect(parseFeedUrl(text)).toEqual({ url, credentials: null });
});

test.each([
  '',
  'history',
  'not a url',
  'https://',
  'file:///feed.xml',
  'mailto:show@example.com',
])('the address %j is invalid', text => {
  expect(parseFeedUrl(text)).toBeNull();
});

test.each([
  ['p%40ss', 'p@ss'],
  ['100%', '100%'],
])('the password %s in a URL is separated as %s', (written, password) => {
  expect(parseFeedUrl(`https://me:${written}@example.com/feed`)).toEqual({
    url: 'https://example.com/feed',
    credentials: { username: 'me', password },
  });
});

test.each([
  ['https://example.com/feed', true],
  ['https:/', true],
  ['www.example', true],
  ['example.com/feed', true],
  ['me:secret@', true],
  ['history', false],
  ['Dr.Death', false],
  ['AC/DC', false],
  ['podcast: the ride', false],
])('the search text %j looks like a URL: %s', (text, expected) => {
  expect(looksLikeUrl(text)).toBe(expected);
});

test('normalizing drops the scheme, credentials, fragment and trailing slash', () => {
  expect(normalizeFeedUrl('https://me:pw@EXAMPLE.com:443/Feed/#top')).toBe(
    'example.com/Feed',
  );
});

test('keys are the SHA-256 of the normalized URL, and of feed key and ID', () => {
  const hashText = text => createHash('sha256').update(text).digest('hex');
  const feedKey = createFeedKey('https://example.com/feed/');
  expect(feedKey).toBe(hashText('example.com/feed'));
  expect(createEpisodeKey(feedKey, 'é')).toBe(hashText(`${feedKey}\né`));
});
