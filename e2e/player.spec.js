import { expect, test } from './support/fixtures';
import { dragBy } from './support/gestures';
import {
  addToQueue,
  expectPlayingFrom,
  getButton,
  getPlayer,
  getSlider,
  openPlayer,
  pauseInPlayer,
  playInPlayer,
  pollAudio,
  pollStartPosition,
  pressInPlayer,
  TITLE,
} from './support/player';

const DURATION_SEC = 47 * 60;
const SECOND_CHAPTER_SEC = 564;

test('Acceptance check 3: closed at 10:00 and reopened, Play resumes at 9:58', async ({
  device,
  page,
}) => {
  await pauseInPlayer(device, 600);

  await device.restart();
  await openPlayer(page);
  await expect(
    getPlayer(page).getByText('10:00', { exact: true }),
  ).toBeVisible();
  await pressInPlayer(page, 'Play');

  await pollStartPosition(device).toBe(598);
  await expectPlayingFrom(device, 598);
});

test('an app that is killed while playing reopens within 5 s of its position', async ({
  device,
  page,
}) => {
  await playInPlayer(device, 600);
  await pollAudio(device, 'positionSec').toBeGreaterThan(608);

  await device.restart();
  await openPlayer(page);

  const positionSec = await getSlider(page).getAttribute('aria-valuenow');
  expect(Number(positionSec)).toBeGreaterThanOrEqual(603);
});

test('Acceptance check 4: with skip forward set to 45 s, the Player skips 45 s', async ({
  device,
  page,
}) => {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Skip forward, 30 s').click();
  await getButton(page, '45 s').click();
  await getButton(page, 'Done').click();
  await pauseInPlayer(device, 600);

  await pressInPlayer(page, 'Skip forward 45 seconds');

  await pollAudio(device, 'positionSec').toBe(645);
  await expect(getSlider(page)).toHaveAttribute(
    'aria-valuetext',
    '10:45 of 47:00',
  );
});

test('Acceptance check 5: speed 1.5 sets the rate and survives a restart', async ({
  device,
  page,
}) => {
  await playInPlayer(device);

  await pressInPlayer(page, 'Speed, 1.0×');
  await getButton(page, '1.5×').click();
  await pollAudio(device, 'rate').toBe(1.5);
  await device.restart();
  await openPlayer(page);
  await pressInPlayer(page, 'Play');

  await pollAudio(device, 'isPlaying').toBe(true);
  await pollAudio(device, 'rate').toBe(1.5);
  await expect(getButton(page, 'Speed, 1.5×')).toBeVisible();
});

test('the time labels follow a drag, and the audio moves only on release', async ({
  device,
  page,
}) => {
  await pauseInPlayer(device, 750);
  const { width } = await getSlider(page).boundingBox();

  await dragBy(
    getSlider(page),
    { x: width / 4 },
    {
      async beforeRelease() {
        await expect(getPlayer(page).getByText(/^35:1\d$/)).toBeVisible();
        await pollAudio(device, 'positionSec').toBe(750);
      },
    },
  );

  await pollAudio(device, 'positionSec').toBeCloseTo(DURATION_SEC * 0.75, -1);
});

test('after a long seek, "Back to 12:30" undoes it', async ({
  device,
  page,
}) => {
  await pauseInPlayer(device, 750);
  await getSlider(page).click();
  await pollAudio(device, 'positionSec').toBeCloseTo(DURATION_SEC / 2, -1);

  await pressInPlayer(page, 'Back to 12:30');

  await pollAudio(device, 'positionSec').toBe(750);
  await expect(getButton(page, 'Back to 12:30')).toBeHidden();
});

test('dragging the Player down closes it, and the audio continues', async ({
  device,
  page,
}) => {
  await playInPlayer(device);

  await dragBy(getPlayer(page).getByRole('heading', { name: TITLE }), {
    y: 250,
  });

  await expect(getPlayer(page)).toBeHidden();
  await pollAudio(device, 'isPlaying').toBe(true);
});

test('the end-of-episode sleep timer fades out and does not start the queue', async ({
  device,
  page,
}) => {
  await playInPlayer(device);
  await addToQueue(device, 'Sugar for the winter');
  await pressInPlayer(page, 'Sleep timer');
  await getButton(page, 'End of episode').click();
  await expect(getButton(page, 'Sleep timer, End')).toBeVisible();

  await device.setAudioPosition(DURATION_SEC - 7);

  await pollAudio(device, 'volume').toBeLessThan(0.7);
  await expect(getPlayer(page)).toBeHidden();
  expect(await device.getAudio()).toMatchObject({
    isPlaying: false,
    volume: 1,
  });
  await page.getByRole('tab', { name: 'Queue' }).click();
  await expect(page.getByText('Sugar for the winter')).toBeVisible();
});

test('choosing a chapter plays it and names it in the Player', async ({
  device,
  page,
}) => {
  await playInPlayer(device);

  await pressInPlayer(page, 'Chapters');
  await page.getByRole('radio', { name: 'The ice road' }).click();

  await expectPlayingFrom(device, SECOND_CHAPTER_SEC);
  await expect(page.getByText('Chapter 2: The ice road')).toBeVisible();
});

test('the transcript follows playback, and a tapped line plays from its start', async ({
  device,
  page,
}) => {
  await pauseInPlayer(device, 0);
  await pressInPlayer(page, 'Transcript');
  const transcript = page.getByRole('region', { name: 'Transcript' });
  const currentCue = transcript.locator('[aria-selected="true"]');

  await getButton(transcript, /So where did you begin looking/)
    .first()
    .click();
  await expectPlayingFrom(device, 30);

  await device.setAudioPosition(1500);
  await expect(currentCue).toContainText('go back a step');
  await expect(currentCue).toBeInViewport({ ratio: 1 });
});

test('a timestamp in the notes plays from that time', async ({
  device,
  page,
}) => {
  await playInPlayer(device);

  await pressInPlayer(page, 'Notes');
  await page.getByRole('link', { name: '09:24' }).click();

  await expectPlayingFrom(device, SECOND_CHAPTER_SEC);
});

test("a podcast's speed, intro and outro apply to its episodes only", async ({
  device,
  page,
}) => {
  await device.subscribe('long-ago-today', 'paper-boats');
  await getButton(page, /^Long Ago Today/).click();
  await getButton(page, 'Podcast actions').click();
  await getButton(page, 'Podcast settings').click();
  for (const [row, preset] of [
    [/^Speed/, '2.0×'],
    [/^Skip intro/, '30 s'],
    [/^Skip outro/, '60 s'],
  ]) {
    await getButton(page, row).click();
    await getButton(page, preset).click();
    await getButton(page, 'Done').click();
  }
  await addToQueue(device, 'Letters never sent');

  await device.playEpisode(TITLE);
  await pollStartPosition(device).toBe(30);
  await pollAudio(device, 'rate').toBe(2);

  await device.setAudioPosition(DURATION_SEC - 64);
  await expect(
    getButton(page, 'Open player, Letters never sent'),
  ).toBeVisible();
  await pollStartPosition(device).toBe(0);
  await pollAudio(device, 'rate').toBe(1);
});

test('audio bypasses the tracking redirect until the setting is turned off', async ({
  device,
  page,
  publisher,
}) => {
  const listTrackerRequests = () =>
    publisher.requests.filter(({ url }) => url.startsWith('/tracker/'));
  await device.subscribe('the-ledger');

  await device.playEpisode('Who pays for free delivery?');
  expect(listTrackerRequests()).toEqual([]);

  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: /tracking/i }).click();
  await device.playEpisode('The real cost of a cup of coffee');
  expect(listTrackerRequests()).not.toEqual([]);
});

test('Up next shows the first queued episode and can skip to it', async ({
  device,
  page,
}) => {
  await playInPlayer(device);
  await addToQueue(device, 'Sugar for the winter');
  await expect(getButton(page, 'Up next, Sugar for the winter')).toBeVisible();

  await pressInPlayer(page, 'Skip to next episode');

  await expect(getPlayer(page).getByRole('heading')).toHaveText(
    'Sugar for the winter',
  );
  await expect(getButton(page, 'Up next, Queue is empty.')).toBeVisible();
});

test('a stream that loses its connection says so, and resumes after reconnecting', async ({
  device,
  page,
}) => {
  await playInPlayer(device, 600);

  await device.setSwitches({ isOffline: true });
  await expect(getPlayer(page).getByRole('alert')).toContainText(
    'Not downloaded and no connection.',
  );
  const positionSec = await getSlider(page).getAttribute('aria-valuenow');
  await device.setSwitches({ isOffline: false });
  await pressInPlayer(page, 'Play');

  await pollStartPosition(device).toBe(Number(positionSec) - 2);
});
