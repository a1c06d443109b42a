import { parseIncomingLink } from '../../src/navigation/parseIncomingLink';

test.each([
  [
    'feed://example.com/rss',
    { type: 'feed', feedUrl: 'feed://example.com/rss' },
  ],
  [
    'milepost://subscribe?url=https%3A%2F%2Fexample.com%2Frss',
    { type: 'feed', feedUrl: 'https://example.com/rss' },
  ],
  ['content://files/1', { type: 'file', uri: 'content://files/1' }],
  [
    'milepost://sign-in?email=a%2Bb%40example.com&code=123456',
    { type: 'signIn', email: 'a+b@example.com', code: '123456' },
  ],
])('%p is %p', (url, expected) => {
  expect(parseIncomingLink(url)).toEqual(expected);
});

test.each([
  'milepost://',
  'milepost://sign-in',
  'trackplayer://notification.click',
  'text',
])('%p only opens the app', url => {
  expect(parseIncomingLink(url)).toBeNull();
});
