import { expect } from './fixtures';

export const TITLE = 'The night the harbour froze';

export const getPlayer = page => page.getByRole('dialog', { name: 'Player' });
export const getSlider = page => page.getByRole('slider', { name: 'Position' });
export const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true });
export const pressInPlayer = (page, name) =>
  getButton(getPlayer(page), name).click();
export const openPlayer = page => getButton(page, /^Open player/).click();

export const pollAudio = (device, field) =>
  expect.poll(async () => (await device.getAudio())[field]);

/** The position at which the current track was loaded, which playing does not change. */
export const pollStartPosition = device =>
  expect.poll(() =>
    device.evaluate(
      ({ platform }) => platform.player.getSnapshot().track?.startSec,
    ),
  );

/** Allows for the audio that plays while the assertion polls. */
export async function expectPlayingFrom(device, startSec) {
  await expect
    .poll(async () => {
      const { isPlaying, positionSec } = await device.getAudio();
      return (
        isPlaying && positionSec >= startSec && positionSec < startSec + 10
      );
    })
    .toBe(true);
}

export async function addToQueue(device, title) {
  const episodeId = await device.getEpisodeId(title);
  await device.evaluate(
    ({ services }, id) => services.queue.addLast(id),
    episodeId,
  );
}

export async function playInPlayer(device, startSec = 0) {
  await device.subscribe('long-ago-today');
  await device.playEpisode(TITLE, { startSec });
  await openPlayer(device.page);
}

export async function pauseInPlayer(device, positionSec) {
  await playInPlayer(device, positionSec);
  await pressInPlayer(device.page, 'Pause');
  await device.evaluate(
    ({ services }, sec) => services.playback.seekTo(sec),
    positionSec,
  );
}
