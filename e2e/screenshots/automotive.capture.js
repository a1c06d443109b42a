import { getButton } from '../support/account';
import { test } from '../support/fixtures';
import { capture, captureText } from './support/capture';
import { CAR_VARIANTS } from './support/variants';

const options = { variants: CAR_VARIANTS };

test('the setup screen', async ({ createDevice }) => {
  const device = await createDevice({
    automotive: true,
    contextOptions: { viewport: CAR_VARIANTS[0].viewport },
  });
  const { page } = device;
  const openPane = name => page.getByRole('tab', { name, exact: true }).click();

  await capture(device, 'account', options);
  await openPane('Podcasts');
  await captureText(device, 'podcasts-empty', 'No podcasts yet', options);
  await device.subscribe('small-kitchens', 'night-shift', 'old-city');
  await captureText(device, 'podcasts', 'Night Shift', options);
  await openPane('Settings');
  await capture(device, 'settings', options);
  await openPane('Add podcasts');
  await page.getByRole('searchbox').fill('history');
  await captureText(device, 'search', 'Long Ago Today', options);
  await getButton(page, /^Long Ago Today/).click();
  await capture(device, 'subscribe', options);
});
