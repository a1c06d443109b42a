import { readEmailedCode } from '../../dev/mailbox';
import {
  createEmail,
  getButton,
  getField,
  openAccount,
  PASSWORD,
  signOut,
  signUp,
  submitCredentials,
} from '../support/account';
import { test } from '../support/fixtures';
import { capture, captureText } from './support/capture';
import { LARGE_TEXT_VARIANTS, MAIN_SCREEN_VARIANTS } from './support/variants';

test('signed out', async ({ device, page, server }) => {
  const email = createEmail();
  await openAccount(page);
  await captureText(device, 'sign-in', 'New to Milepost?', {
    variants: MAIN_SCREEN_VARIANTS,
  });
  await getButton(page, 'Create account').click();
  await submitCredentials(page, { email: 'listener@', password: 'short' });
  await captureText(device, 'sign-up-invalid', 'Enter a valid email address.');

  await device.setSwitches({ isOffline: true });
  await submitCredentials(page, { email });
  await capture(device, 'sign-up-offline');
  await device.setSwitches({ isOffline: false });

  await page.request.post(`${server.url}/auth/signup`, {
    data: { email, password: PASSWORD },
  });
  await getButton(page, 'Email me a one-time link').click();
  await captureText(device, 'code', 'Check your email');
  await getField(page, 'Code').fill(await readEmailedCode(server.url, email));
  await getField(page, 'Code').press('Enter');
  await captureText(device, 'unconfirmed', 'One more step');
  await getButton(page, 'Start over').click();
  await captureText(device, 'start-over', 'Start over?');
});

test('signed in', async ({ device, page }) => {
  await signUp(page, createEmail());
  await capture(device, 'signed-in', { variants: LARGE_TEXT_VARIANTS });
  await getButton(page, 'Set a new password').click();
  await captureText(device, 'new-password', 'Saving signs out');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete account').click();
  await captureText(device, 'delete', 'Delete your account?');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Sign out').click();
  await captureText(device, 'sign-out', 'Sign out?');
  await getButton(page, 'Cancel').click();

  await page.route('**/sync?*', route => route.abort());
  await getButton(page, 'Sync now').click();
  await captureText(device, 'sync-error', "Couldn't sync");
  await device.setSwitches({ isOffline: true });
  await captureText(device, 'offline', 'Offline');
  await device.setSwitches({ isOffline: false });

  await signOut(page);
  await getButton(page, 'Create account').click();
  await submitCredentials(page, { email: createEmail() });
  await captureText(device, 'switch', 'Add this library?');
});

test('expired', async ({ device, page }) => {
  await signUp(page, createEmail());
  await page.route('**/sync?*', route =>
    route.fulfill({
      status: 401,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'invalid_token', message: 'The token is invalid.' },
    }),
  );
  await getButton(page, 'Sync now').click();
  await captureText(device, 'expired', 'You were signed out');
});
