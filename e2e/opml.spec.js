import { getButton } from './support/account';
import { expect, test } from './support/fixtures';
import { getRow, importShows, openSettings } from './support/screens';

const SLUGS = ['night-shift', 'deep-water', 'plain-maths', 'paper-boats'];

test('Acceptance check 9: five feeds with a duplicate add four, and all are exported', async ({
  device,
  page,
  publisher,
}) => {
  const shows = SLUGS.map(publisher.getShow);

  await importShows(device, [...shows, shows[0]]);
  await expect(page.getByText('Added 4, skipped 1.')).toBeVisible();
  await expect(page.getByText('4 podcasts ready to play.')).toBeVisible();
  await getButton(page, 'Done').click();
  await openSettings(page);
  const { text } = await device.receiveSharedFile(
    getButton(page, 'Export OPML'),
  );

  const exportedUrls = [...text.matchAll(/xmlUrl="(.+?)"/g)].map(
    match => match[1],
  );
  expect(exportedUrls.sort()).toEqual(shows.map(show => show.feedUrl).sort());
});

test('a malformed file shows its message and adds nothing', async ({
  device,
  page,
  publisher,
}) => {
  const { feedUrl } = publisher.getShow('night-shift');

  await device.pickFile(getButton(page, 'Import OPML'), {
    name: 'podcasts.opml',
    content: `<opml><body><outline xmlUrl="${feedUrl}"/><outl`,
  });

  await expect(page.getByText("This file isn't valid OPML.")).toBeVisible();
  await expect(page.getByText('No podcasts yet')).toBeVisible();
});

test('an import shows its progress while a feed is loading', async ({
  device,
  page,
  publisher,
}) => {
  publisher.setFaults('deep-water', ['feedStalled']);

  await importShows(device, SLUGS.map(publisher.getShow));

  await expect(page.getByText('Loading episodes · 3 of 4')).toBeVisible();
});

test('a dead feed is listed with its cause, and opens its podcast', async ({
  device,
  page,
  publisher,
}) => {
  publisher.setFaults('deep-water', ['feedGone']);
  await importShows(device, SLUGS.map(publisher.getShow));
  const row = getRow(page, 'Deep Water');
  await expect(row).toContainText('The publisher has removed this feed.');

  await row.click();

  await expect(page.getByRole('heading', { name: 'Deep Water' })).toBeVisible();
});

test('an offline import reports its counts, and loads on reconnection', async ({
  device,
  page,
  publisher,
}) => {
  await device.setSwitches({ isOffline: true });
  await importShows(device, [publisher.getShow('night-shift')]);
  await expect(page.getByText('Added 1, skipped 0.')).toBeVisible();
  await expect(
    page.getByText("Episodes load once you're online."),
  ).toBeVisible();

  await device.setSwitches({ isOffline: false });
  await getButton(page, 'Done').click();

  await expect(getRow(page, 'Night Shift')).toHaveAccessibleName(/6 unplayed/);
});

test('an OPML file opened from another app is imported', async ({
  device,
  page,
  publisher,
}) => {
  const uri = 'content://files/podcasts.opml';
  const { feedUrl } = publisher.getShow('deep-water');
  const content = `<opml><body><outline xmlUrl="${feedUrl}"/></body></opml>`;
  await device.evaluate(
    ({ platform }, file) => platform.documents.addFile(file.uri, file),
    { uri, name: 'podcasts.opml', content },
  );

  await device.openLink(uri);

  await expect(page.getByText('Added 1, skipped 0.')).toBeVisible();
});
