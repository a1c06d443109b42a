import { spawnSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from '../../dev/standIns/createNodePlatform';
import { buildFeed, buildItem } from '../feeds/feedFixtures';
import { addCleanUp } from '../support/cleanUp';

function runCommand(name, content) {
  const directory = createTemporaryDirectory();
  addCleanUp(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'input.xml');
  writeFileSync(path, content);
  return spawnSync('npm', ['run', '-s', name, '--', path], {
    encoding: 'utf8',
  });
}

test('feed:inspect prints the title and the episodes', () => {
  const feed = buildFeed([buildItem(1)], '<link>https://example.com/</link>');

  const { stdout } = runCommand('feed:inspect', feed);

  expect(JSON.parse(stdout)).toEqual({
    title: 'Night Walks',
    episodes: [
      {
        guid: 'guid-1',
        title: 'Episode 1',
        audioUrl: 'https://audio.example.com/1.mp3',
        publishedAt: '2020-01-02T00:00:00.000Z',
        durationSec: null,
      },
    ],
  });
});

test('opml:inspect prints the feed URLs and the skipped count', () => {
  const outline = '<outline xmlUrl="https://example.com/feed"/>';

  const { stdout } = runCommand(
    'opml:inspect',
    `<opml><body>${outline}${outline}</body></opml>`,
  );

  expect(JSON.parse(stdout)).toEqual({
    feedUrls: ['https://example.com/feed'],
    skippedCount: 1,
  });
});

test.each([
  ['feed:inspect', /web page/],
  ['opml:inspect', /isn't valid OPML/],
])('%s exits with 1 and the cause for an HTML page', (name, expectedCause) => {
  const { status, stderr } = runCommand(name, '<html></html>');

  expect(status).toBe(1);
  expect(stderr).toMatch(expectedCause);
});
