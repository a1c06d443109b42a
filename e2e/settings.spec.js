import { getButton } from './support/account';
import { expect, test } from './support/fixtures';

test('Skip silence reaches a player that supports it', async ({
  device,
  page,
}) => {
  await device.evaluate(({ platform }) => {
    platform.player.supportsSkipSilence = true;
  });
  await getButton(page, 'Settings').click();

  await page.getByRole('switch', { name: 'Skip silence' }).click();

  await expect
    .poll(() =>
      device.evaluate(({ platform }) => platform.player.getSnapshot().options),
    )
    .toMatchObject({ skipSilence: true });
});
