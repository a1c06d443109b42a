import {
  createEmail,
  deleteAccount,
  expectSynced,
  getButton,
  openAccount,
  signIn,
  signUp,
  submitCredentials,
} from './support/account';
import { expect, test } from './support/fixtures';

const EPISODE_TITLE = 'Lighthouse keepers';
const PUBLISHER_PATH = /\/(feed\.xml|cover\.png|audio\.wav)$/;

const openLibrary = page => page.getByRole('tab', { name: 'Library' }).click();

async function listenAndPause(device, positionSec) {
  await device.playEpisode(EPISODE_TITLE);
  await device.setAudioPosition(positionSec);
  await device.sendRemote('pause');
}

test('Acceptance check 10: pausing at 12:30 on one device resumes near 12:28 on another', async ({
  createDevice,
}) => {
  const email = createEmail();
  const [first, second] = [await createDevice(), await createDevice()];
  await first.subscribe('night-shift');
  await signUp(first.page, email);
  await signIn(second.page, email);
  await openLibrary(second.page);

  await listenAndPause(first, 750);

  const card = second.page.getByRole('region', { name: 'Continue listening' });
  await expect(card).toContainText('From your other device');
  await expect(card).toContainText(/12:3[01] of/);
  await getButton(card, `Play ${EPISODE_TITLE}`).click();
  await expect.poll(async () => (await second.getAudio()).isPlaying).toBe(true);
  const { positionSec } = await second.getAudio();
  expect(positionSec).toBeGreaterThanOrEqual(748);
  expect(positionSec).toBeLessThan(751);
});

test('Acceptance check 11: deleting the account removes its rows and its sign-in', async ({
  device,
  page,
  server,
}) => {
  const email = createEmail();
  await device.subscribe('night-shift');
  await listenAndPause(device, 750);
  await signUp(page, email);
  const { userId } = await device.evaluate(
    ({ services }) => services.store.getState().account,
  );
  const listRowCounts = async () =>
    Object.values(await server.getRowCounts(userId));
  expect(await listRowCounts()).toEqual([1, 1, 1, 1, 1]);

  await deleteAccount(page);

  await expect(page.getByText('Account deleted')).toBeVisible();
  expect(await listRowCounts()).toEqual([0, 0, 0, 0, 0]);
  await submitCredentials(page, { email });
  await expect(page.getByText('Wrong email or password.')).toBeVisible();
  await openLibrary(page);
  await expect(getButton(page, /^Night Shift/)).toBeVisible();
});

test('a change made offline is shown as pending and syncs on reconnection', async ({
  device,
  page,
}) => {
  const [podcastId] = await device.subscribe('night-shift');
  await signUp(page, createEmail());
  await device.setSwitches({ isOffline: true });
  await device.evaluate(
    ({ services }, id) => services.library.markAllPlayed(id).then(() => null),
    podcastId,
  );
  await expect(page.getByLabel('Pending changes, 6')).toBeVisible();

  await device.setSwitches({ isOffline: false });

  await expectSynced(page);
  await expect(page.getByLabel('Pending changes, None')).toBeVisible();
});

test('a full guest run requests only search, feeds, artwork and audio', async ({
  device,
  page,
  publisher,
  server,
}) => {
  const title = 'The trouble with averages';
  const searchField = page.getByLabel('Podcast name or feed URL');
  const searchHeaders = [];
  page.on('request', request => {
    if (request.url().startsWith(server.url)) {
      searchHeaders.push(...Object.keys(request.headers()));
    }
  });

  await page.getByRole('tab', { name: 'Search' }).click();
  await searchField.fill('plain maths');
  await getButton(page, /^Plain Maths/).click();
  await getButton(page, 'Subscribe').click();
  await getButton(page, `Actions for ${title}`).click();
  await getButton(page, /^Download/).click();
  await getButton(page, `Play ${title}`).click();
  await expect.poll(async () => (await device.getAudio()).isPlaying).toBe(true);
  await device.sendRemote('pause');
  await getButton(page, 'Back').click();
  await searchField.fill(publisher.getShow('paper-boats').feedUrl);
  await searchField.press('Enter');
  await getButton(page, 'Subscribe').click();
  await device.setSwitches({ isBackground: true, isOffline: true });
  await device.setSwitches({ isBackground: false, isOffline: false });
  await device.restart();
  await device.evaluate(({ services }) =>
    services.runBackgroundRefresh({ deadlineAt: Date.now() + 25000 }),
  );
  await openAccount(page);

  const urls = device.requests.map(({ url }) => new URL(url));
  const isPublisherFile = ({ origin, pathname }) =>
    origin === publisher.url && PUBLISHER_PATH.test(pathname);
  expect(urls.filter(url => !isPublisherFile(url)).map(String)).toEqual([
    `${server.url}/search?q=plain+maths`,
  ]);
  expect(searchHeaders).not.toContain('authorization');
});
