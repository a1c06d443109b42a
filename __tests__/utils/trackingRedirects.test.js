import {
  getAudioUrls,
  removeTrackingRedirects,
} from '../../src/utils/trackingRedirects';

const TARGET = 'cdn.example.com/show/1.mp3?token=a';

test.each([
  'dts.podtrac.com/redirect.mp3/',
  'www.podtrac.com/pts/redirect.m4a/',
  'chtbl.com/track/AB12/',
  'pdst.fm/e/',
  'op3.dev/e,pg=1/https://',
  'media.blubrry.com/show/',
  'mgln.ai/e/12/',
  'pdcn.co/e/',
  'chrt.fm/track/AB12/prfx.byspotify.com/e/play.podtrac.com/show-1/',
])('the prefix %s is removed', prefix => {
  expect(removeTrackingRedirects(`https://${prefix}${TARGET}`)).toBe(
    `https://${TARGET}`,
  );
});

test('a scheme that the target states is kept', () => {
  expect(removeTrackingRedirects(`https://op3.dev/e/http://${TARGET}`)).toBe(
    `http://${TARGET}`,
  );
});

test.each([
  `https://${TARGET}`,
  'https://media.blubrry.com/show/1.mp3',
  `https://example.com/pdst.fm/e/${TARGET}`,
])('%s is unchanged', url => {
  expect(removeTrackingRedirects(url)).toBe(url);
});

test.each([
  [true, [`https://${TARGET}`, `https://pdst.fm/e/${TARGET}`]],
  [false, [`https://pdst.fm/e/${TARGET}`]],
])('removeTracking %s gives the URLs %j', (removeTracking, expected) => {
  expect(
    getAudioUrls(`https://pdst.fm/e/${TARGET}`, { removeTracking }),
  ).toEqual(expected);
});

test('spaces, accents and a bare percent sign are encoded, and %23 is kept', () => {
  expect(
    getAudioUrls('https://example.com/é 100% %231.mp3', {
      removeTracking: true,
    }),
  ).toEqual(['https://example.com/%C3%A9%20100%25%20%231.mp3']);
});
