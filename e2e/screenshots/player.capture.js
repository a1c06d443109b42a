import { getButton } from '../support/account';
import { test } from '../support/fixtures';
import { openPlayer, pressInPlayer, getPlayer, TITLE } from '../support/player';
import { capture, captureSheet, captureText } from './support/capture';
import { fillLibrary, pauseEpisode } from './support/sampleLibrary';
import { LARGE_TEXT_VARIANTS, MAIN_SCREEN_VARIANTS } from './support/variants';

const getTool = (page, name) => getButton(getPlayer(page), name);

test('the Player and its tools', async ({ device, page }) => {
  await fillLibrary(device);
  await openPlayer(page);
  await pressInPlayer(page, 'Play');
  await captureText(device, 'playing', 'The ice road', {
    variants: MAIN_SCREEN_VARIANTS,
  });
  await pressInPlayer(page, 'Pause');
  await captureSheet(device, 'speed', getTool(page, /^Speed/), {
    variants: LARGE_TEXT_VARIANTS,
  });
  await captureSheet(device, 'sleep-timer', getTool(page, 'Sleep timer'));
  await captureSheet(device, 'chapters', getTool(page, 'Chapters'));
  await captureSheet(device, 'notes', getTool(page, 'Notes'));

  await device.evaluate(async ({ services: { playback } }) => {
    await playback.setSpeed(1.5);
    await playback.startSleepTimer(30);
    await playback.seekTo(1500);
  });
  await capture(device, 'paused-after-jump');
  await pressInPlayer(page, 'Transcript');
  await captureText(device, 'transcript', 'go back a step');
});

test('a right-to-left episode without extras', async ({
  device,
  page,
  publisher,
}) => {
  await device.subscribe('old-city');
  await pauseEpisode(
    device,
    publisher.getShow('old-city').episodes[0].title,
    300,
  );
  await openPlayer(page);
  await capture(device, 'right-to-left');
  await captureSheet(device, 'chapters-empty', getTool(page, 'Chapters'));
  await pressInPlayer(page, 'Transcript');
  await captureText(device, 'transcript-empty', 'No transcript');
});

test('a poor connection', async ({ device, page }) => {
  await device.subscribe('long-ago-today');
  await page.route(/\/(audio\.wav|chapters|transcript)/, () => {});
  await device.evaluate(
    ({ services }, episodeId) => services.playback.playEpisode(episodeId),
    await device.getEpisodeId(TITLE),
  );
  await openPlayer(page);
  await captureText(device, 'buffering', 'Buffering…');
  await pressInPlayer(page, 'Transcript');
  await capture(device, 'transcript-loading');

  await device.setSwitches({ isOffline: true });
  await captureText(device, 'transcript-error', "Couldn't load the transcript");
  await pressInPlayer(page, 'Hide transcript');
  await captureText(device, 'offline', 'Your position is kept.');
  await captureSheet(device, 'chapters-error', getTool(page, 'Chapters'));
  await pressInPlayer(page, 'Close player');
  await capture(device, 'mini-player-error');
});
