import { getButton } from './support/account';
import { expect, test } from './support/fixtures';
import { TITLE } from './support/player';
import {
  openPodcast,
  runEpisodeAction,
  runPodcastAction,
} from './support/screens';

const getSharedLinks = device =>
  device.evaluate(({ platform }) => platform.share.sharedLinks);

test.describe('a podcast with a web page', () => {
  test.beforeEach(async ({ device, page }) => {
    await device.subscribe('long-ago-today');
    await openPodcast(page, 'Long Ago Today');
  });

  test('shares its web page', async ({ device, page }) => {
    await runPodcastAction(page, 'Share');

    await expect
      .poll(() => getSharedLinks(device))
      .toMatchObject([{ title: 'Long Ago Today' }]);
  });

  test("shares an episode's web page", async ({ device, page }) => {
    await runEpisodeAction(page, TITLE, 'Share');

    await expect
      .poll(() => getSharedLinks(device))
      .toMatchObject([{ title: `${TITLE} · Long Ago Today` }]);
  });
});

test.describe('a podcast without a web page', () => {
  test.beforeEach(async ({ device, page, publisher }) => {
    publisher.setFaults('plain-maths', ['feedIrregular']);
    await device.subscribe('plain-maths');
    await openPodcast(page, 'Plain Maths');
  });

  test('shares its feed URL once that is confirmed', async ({
    device,
    page,
    publisher,
  }) => {
    await runPodcastAction(page, 'Share');

    await getButton(page, 'Share address').click();

    await expect
      .poll(() => getSharedLinks(device))
      .toMatchObject([{ url: publisher.getShow('plain-maths').feedUrl }]);
  });

  test('shares no audio URL when the question is cancelled', async ({
    device,
    page,
  }) => {
    await runEpisodeAction(page, '1984', 'Share');

    await getButton(page, 'Cancel').click();

    await expect(page.getByRole('alertdialog')).toBeHidden();
    expect(await getSharedLinks(device)).toEqual([]);
  });
});
