import { parseNotes, toPlainText } from '../../src/feeds/notes';

const findSpans = (html, field) =>
  parseNotes(html)
    .flat()
    .filter(span => field in span);

test.each([
  ['<p>One</p>\n<p> Two\n words </p>', 'One\n\nTwo words'],
  ['One<br>\n two<br/><br/>Three', 'One\ntwo\n\nThree'],
  ['One\ntwo\n\n\nThree', 'One\ntwo\n\nThree'],
  ['<ul><li>One</li><li><p>Two</p></li></ul>', '• One\n\n• Two'],
  ['A <b>bold</b> <i>word</i>', 'A bold word'],
  ['D&iacute;a&nbsp;&amp; 1 < 2', 'Día & 1 < 2'],
  ['<style>p {}</style><script>run()</script>Text<img src="a.gif">', 'Text'],
  ['<p>&nbsp;</p>', ''],
])('notes %j give the text %j', (html, expected) => {
  expect(toPlainText(html)).toBe(expected);
});

test('an anchor becomes a link span between text spans', () => {
  expect(parseNotes('See <a href="https://example.com/a">this</a>.')).toEqual([
    [
      { text: 'See ' },
      { text: 'this', url: 'https://example.com/a' },
      { text: '.' },
    ],
  ]);
});

test.each([
  [
    'https://example.com/?utm_source=a&id=1%202#b',
    'https://example.com/?id=1%202#b',
  ],
  ['https://example.com/a?fbclid=1&amp;gclid=2', 'https://example.com/a'],
  ['https://youtu.be/a?si=1&t=5', 'https://youtu.be/a?t=5'],
  ['https://example.com/a?si=1', 'https://example.com/a?si=1'],
  ['mailto:show@example.com', 'mailto:show@example.com'],
])('href %s links to %s', (href, url) => {
  expect(findSpans(`<a href="${href}">Link</a>`, 'url')).toEqual([
    { text: 'Link', url },
  ]);
});

test.each(['javascript', 'file', 'intent', 'milepost', 'tel'])(
  'a %s link becomes plain text',
  scheme => {
    expect(parseNotes(`<a href="${scheme}://a">Link</a>`)).toEqual([
      [{ text: 'Link' }],
    ]);
  },
);

test.each([
  [
    '(https://example.com/a).',
    'https://example.com/a',
    'https://example.com/a',
  ],
  ['www.example.com, then', 'www.example.com', 'https://www.example.com/'],
  [
    'https://example.com/?utm_id=1',
    'https://example.com/',
    'https://example.com/',
  ],
])('the URL in %j is shown as %s and opens %s', (notes, text, url) => {
  expect(findSpans(notes, 'url')).toEqual([{ text, url }]);
});

test.each([
  ['00:00 Intro', [0]],
  ['(12:30) Maps, 1:02:03 - Roads', [750, 3723]],
  ['75:10 Outro', [4510]],
  ['<a href="https://example.com/#t=90">1:30</a>', [90]],
  ['Live at 7:30 PM or 8:00pm', []],
  ['Score 3:1, ratio 16:99, https://example.com/12:30', []],
])('notes %j have the timestamps %j', (html, expected) => {
  const spans = findSpans(html, 'timestampSec');
  expect(spans.map(span => span.timestampSec)).toEqual(expected);
});
