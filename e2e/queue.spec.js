import { getButton } from './support/account';
import { expect, test } from './support/fixtures';
import { dragBy, dragTo } from './support/gestures';
import {
  getRow,
  openPodcast,
  openTab,
  playToEnd,
  queueEpisodes,
  runEpisodeAction,
} from './support/screens';

const FIRST = 'The bakery at four';
const SECOND = 'Signals on the sleeper line';
const THIRD = 'A quiet ward';
const TITLES = [FIRST, SECOND, THIRD];
const ROW_HEIGHT = 68;

const getHandles = page => page.getByTestId('drag-handle');

function expectQueue(page, titles) {
  const rows = page.getByRole('button', { name: /^[^,]+ · Night Shift · / });
  return expect(rows).toHaveText(titles.map(title => new RegExp(title)));
}

test.beforeEach(({ device }) => device.subscribe('night-shift'));

test('Acceptance check 6: the third episode, dragged to the top, plays next', async ({
  device,
  page,
}) => {
  await openPodcast(page, 'Night Shift');
  for (const title of TITLES) {
    await runEpisodeAction(page, title, 'Add to queue');
  }
  await device.playEpisode('Lighthouse keepers');
  await openTab(page, 'Queue');
  await expectQueue(page, TITLES);

  await dragTo(getHandles(page).nth(2), getHandles(page).nth(0));
  await expectQueue(page, [THIRD, FIRST, SECOND]);
  await playToEnd(device);

  await expect(getRow(page, `Now playing · ${THIRD}`)).toBeVisible();
  await expect.poll(() => device.getAudio()).toMatchObject({ isPlaying: true });
  await expectQueue(page, [FIRST, SECOND]);
});

test.describe('with three queued episodes', () => {
  test.beforeEach(async ({ device, page }) => {
    await queueEpisodes(device, TITLES);
    await openTab(page, 'Queue');
  });

  test('the header shows the total time, and Play queue starts the first', async ({
    page,
  }) => {
    await expect(page.getByText('3 episodes · 1 h 42 min')).toBeVisible();

    await getButton(page, 'Play queue').click();

    await expect(getRow(page, `Now playing · ${FIRST}`)).toBeVisible();
  });

  test('a dragged order survives a restart', async ({ device, page }) => {
    await dragBy(getHandles(page).first(), { y: ROW_HEIGHT });
    await expectQueue(page, [SECOND, FIRST, THIRD]);

    await device.restart();
    await openTab(page, 'Queue');

    await expectQueue(page, [SECOND, FIRST, THIRD]);
  });

  test('a long press on a row drags it', async ({ page }) => {
    await dragBy(
      getRow(page, THIRD),
      { y: -ROW_HEIGHT },
      { holdMs: 900, pointer: 'mouse' },
    );

    await expectQueue(page, [FIRST, THIRD, SECOND]);
  });

  test('a tap on a handle leaves the rows draggable', async ({ page }) => {
    await getHandles(page).last().tap();

    await dragBy(getHandles(page).first(), { y: 2 * ROW_HEIGHT });

    await expectQueue(page, [SECOND, THIRD, FIRST]);
  });

  for (const pointer of ['touch', 'mouse']) {
    test(`a long ${pointer} swipe removes a row, and Undo restores its index`, async ({
      page,
    }) => {
      await dragBy(getRow(page, SECOND), { x: -170 }, { pointer });
      await expectQueue(page, [FIRST, THIRD]);

      await getButton(page, 'Undo').click();

      await expectQueue(page, TITLES);
    });
  }

  test('a short swipe reveals Remove', async ({ page }) => {
    await dragBy(getRow(page, FIRST), { x: -90 });

    await getButton(page, 'Remove').click();

    await expectQueue(page, [SECOND, THIRD]);
  });

  test('Clear queue empties it, and Undo restores it', async ({ page }) => {
    await getButton(page, 'Clear queue').click();
    await expect(page.getByText('Queue is empty.')).toBeVisible();

    await getButton(page, 'Undo').click();

    await expectQueue(page, TITLES);
  });
});

test('a row far down a scrolled queue of 500 is dropped where it is dragged', async ({
  device,
  page,
}) => {
  await device.subscribe('daily-tide');
  await device.querySql(
    'insert into queue_items (episode_id, sort_order) select id, -published_at from episodes where title like ? order by published_at desc limit 500',
    ['No. %'],
  );
  await openTab(page, 'Queue');
  const row = getRow(page, 'No. 3970: .*');
  await getHandles(page).first().hover();
  await page.mouse.wheel(0, 26 * ROW_HEIGHT);

  await dragBy(row.locator('..').getByTestId('drag-handle'), {
    y: 2 * ROW_HEIGHT,
  });

  await expect(
    page.getByRole('button', { name: /^No. 39(68|69|70):/ }),
  ).toHaveText([/3969/, /3968/, /3970/]);
});
