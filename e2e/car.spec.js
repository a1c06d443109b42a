import { readEmailedCode } from '../dev/mailbox';
import {
  createEmail,
  deleteAccount,
  expectSynced,
  getField,
  PASSWORD,
  signOut,
  submitCredentials,
} from './support/account';
import { expect, test } from './support/fixtures';
import {
  addToQueue,
  expectPlayingFrom,
  getButton,
  pollAudio,
  TITLE,
} from './support/player';

const QUEUED_TITLE = 'Sugar for the winter';

const getTab = (scope, name) => scope.getByRole('tab', { name, exact: true });

test.describe('a phone with no screen mounted, connected to the car', () => {
  let device;
  let screen;
  let wheel;

  test.beforeEach(async ({ createDevice }) => {
    device = await createDevice({ hasFrame: true, screen: 'none' });
    screen = device.page.getByRole('group', { name: 'Car screen' });
    wheel = device.page.getByRole('group', { name: 'Steering wheel' });
    await device.subscribe('long-ago-today');
    await addToQueue(device, QUEUED_TITLE);
    await getButton(screen, 'Connect').click();
  });

  const expectNowPlaying = async title => {
    await expect(screen.getByText(title)).toBeVisible();
    await expect(getButton(screen, 'Pause')).toBeVisible();
  };

  test('Acceptance check 12: the car lists three tabs, and steering-wheel next plays the next queue item', async () => {
    await expect(screen.getByRole('tab')).toHaveText([
      'Subscriptions',
      'Queue',
      'Downloads',
    ]);
    await getButton(screen, /^Long Ago Today/).click();
    await getButton(screen, new RegExp(`^${TITLE}`)).click();
    await expectNowPlaying(TITLE);

    await getButton(wheel, 'Next').click();
    await expectNowPlaying(QUEUED_TITLE);
    await pollAudio(device, 'isPlaying').toBe(true);
  });

  test("Acceptance check 4: with skip forward at 45 s, the car's control moves by 45 s", async () => {
    await device.evaluate(({ services }) =>
      services.settings.update({ skipForwardSec: 45 }),
    );
    await device.playEpisode(TITLE, { startSec: 600 });
    await getButton(screen, 'Open now playing').click();
    await getButton(screen, 'Pause').click();
    await expect(getButton(screen, 'Play')).toBeVisible();
    const { positionSec } = await device.getAudio();

    await getButton(screen, 'Skip forward 45 seconds').click();
    await pollAudio(device, 'positionSec').toBeCloseTo(positionSec + 45, 0);
  });

  test('unplugging pauses, and play after reconnecting resumes', async () => {
    await device.playEpisode(TITLE, { startSec: 600 });
    await getButton(device.page, 'Disconnect').click();
    await pollAudio(device, 'isPlaying').toBe(false);

    await getButton(screen, 'Connect').click();
    await getButton(screen, 'Play').click();
    await expectPlayingFrom(device, 598);
  });

  test('an episode that finishes leaves the Queue that the car shows', async () => {
    await device.playEpisode(TITLE);
    await getTab(screen, 'Queue').click();
    const rows = screen.getByRole('listitem');
    await expect(rows).toContainText([TITLE, QUEUED_TITLE]);

    await device.setAudioPosition((await device.getAudio()).durationSec - 1);
    await expect(rows).toHaveText([new RegExp(`^${QUEUED_TITLE}`)]);
  });

  test('saying "play long ago today" plays its newest episode', async () => {
    await wheel.getByLabel('Voice command').fill('play long ago today');
    await getButton(wheel, 'Speak').click();
    await expectNowPlaying(TITLE);
  });

  test('after an offline cold start, an episode without a download shows the error', async () => {
    await device.restart({ screen: 'none', switches: { isOffline: true } });
    await getButton(screen, 'Connect').click();
    await getTab(screen, 'Queue').click();
    await getButton(screen, new RegExp(`^${QUEUED_TITLE}`)).click();
    await expect(screen.getByRole('alert')).toHaveText(
      'Not downloaded and no connection.',
    );
  });
});

test('on a built-in system, a guest adds a podcast, changes settings and manages an account', async ({
  createDevice,
  server,
}) => {
  const device = await createDevice({
    automotive: true,
    contextOptions: { viewport: { width: 1024, height: 600 } },
  });
  const { page } = device;

  await test.step('subscribe, and turn on automatic downloads', async () => {
    await getTab(page, 'Add podcasts').click();
    await page.getByRole('searchbox').fill('long ago');
    await getButton(page, /^Long Ago Today/).click();
    await getButton(page, 'Subscribe').click();
    await getTab(page, 'Podcasts').click();
    const name = 'Auto-download Long Ago Today';
    await page.getByRole('switch', { name }).click();
    await expect(page.getByRole('switch', { name })).toBeChecked();
  });

  await test.step('playback adds no control to the screen', async () => {
    await device.playEpisode(TITLE);
    await expect(getButton(page, /^(Open player|Pause)/)).toHaveCount(0);
  });

  await test.step('change a setting', async () => {
    await getTab(page, 'Settings').click();
    const name = 'Next and previous skip by time';
    await page.getByRole('switch', { name }).click();
    await expect(page.getByRole('switch', { name })).toBeChecked();
  });

  const email = createEmail();
  await test.step('sign in by password, and sign out', async () => {
    await page.request.post(`${server.url}/auth/signup`, {
      data: { email, password: PASSWORD },
    });
    await getTab(page, 'Account').click();
    await submitCredentials(page, { email });
    await expectSynced(page);
    await signOut(page);
  });

  await test.step('sign in by typed code, and delete the account', async () => {
    await getField(page, 'Email').fill(email);
    await getButton(page, 'Email me a one-time link').click();
    await expect(page.getByText('Check your email')).toBeVisible();
    await getField(page, 'Code').fill(await readEmailedCode(server.url, email));
    await getField(page, 'Code').press('Enter');
    // An unconfirmed account also asks for its password.
    await getField(page, 'Password').fill(PASSWORD);
    await getButton(page, 'Keep this account').click();
    await deleteAccount(page);
    await expect(page.getByText('Account deleted')).toBeVisible();
  });
});
