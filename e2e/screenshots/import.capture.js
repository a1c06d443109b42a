import { getButton } from '../support/account';
import { test } from '../support/fixtures';
import { importShows } from '../support/screens';
import { capture, captureText } from './support/capture';

const SLUGS = ['night-shift', 'deep-water', 'plain-maths', 'back-room'];

test('a finished import', async ({ device, page, publisher }) => {
  await capture(device, 'invalid-file', {
    prepare: () =>
      device.pickFile(getButton(page, 'Import OPML'), {
        name: 'podcasts.opml',
        content: 'text',
      }),
  });
  await page.getByRole('status').waitFor({ state: 'hidden' });
  publisher.setFaults('deep-water', ['feedGone']);
  await importShows(device, [...SLUGS, SLUGS[0]].map(publisher.getShow));
  await captureText(device, 'done', 'ready to play');
});

test('an unfinished import', async ({ device, page, publisher }) => {
  publisher.setFaults('deep-water', ['feedStalled']);
  await importShows(device, SLUGS.map(publisher.getShow));
  await captureText(device, 'loading', 'Loading episodes');
  await getButton(page, 'Done').click();
  await capture(device, 'library-notice');
});

test('an offline import', async ({ device, publisher }) => {
  await device.setSwitches({ isOffline: true });
  await importShows(device, SLUGS.map(publisher.getShow));
  await captureText(device, 'offline', "Episodes load once you're online.");
});
