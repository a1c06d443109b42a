import { readEmailedCode } from '../dev/mailbox';
import {
  createEmail,
  deleteAccount,
  expectSynced,
  getButton,
  getField,
  openAccount,
  PASSWORD,
  signIn,
  signOut,
  signUp,
  submitCredentials,
} from './support/account';
import { expect, test } from './support/fixtures';

let email;
test.beforeEach(() => {
  email = createEmail();
});

async function requestCode(page, buttonName = 'Email me a one-time link') {
  await getField(page, 'Email').fill(email);
  await getButton(page, buttonName).click();
}

async function enterEmailedCode(page, server) {
  await expect(page.getByText('Check your email')).toBeVisible();
  await getField(page, 'Code').fill(await readEmailedCode(server.url, email));
  await getField(page, 'Code').press('Enter');
}

test('an invalid email and a short password show errors beside their fields', async ({
  page,
}) => {
  await openAccount(page);
  await getButton(page, 'Create account').click();
  await submitCredentials(page, { email: 'listener@', password: '1234567' });
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a valid email address.',
    'Use at least 8 characters.',
  ]);
});

test('Back asks before it discards a typed email', async ({ page }) => {
  await openAccount(page);
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Back').click();
  await expect(page.getByText('Discard what you typed?')).toBeVisible();
});

test('the emailed code signs in, and the sign-in survives a restart', async ({
  device,
  page,
  server,
}) => {
  await openAccount(page);
  await requestCode(page);
  await enterEmailedCode(page, server);
  await expectSynced(page);
  await device.restart();
  await openAccount(page);
  await expectSynced(page);
});

test('the emailed link signs in only after the listener confirms', async ({
  device,
  page,
  server,
}) => {
  await page.request.post(`${server.url}/auth/link-request`, {
    data: { email },
  });
  const code = await readEmailedCode(server.url, email);
  await device.openLink(
    `milepost://sign-in?${new URLSearchParams({ email, code })}`,
  );
  await expect(page.getByText(`This link is for ${email}.`)).toBeVisible();
  expect(device.requests).toEqual([]);
  await getButton(page, 'Sign in').click();
  await expectSynced(page);
});

test('the code from sign-up confirms the address', async ({ page, server }) => {
  await signUp(page, email);
  await getButton(page, 'Enter code').click();
  await enterEmailedCode(page, server);
  await expectSynced(page);
  await expect(page.getByText('Confirm your email')).toBeHidden();
});

test.describe('a code for an unconfirmed account', () => {
  test.beforeEach(async ({ page, server }) => {
    const data = { email, password: PASSWORD };
    await page.request.post(`${server.url}/auth/signup`, { data });
    await openAccount(page);
    await requestCode(page);
    await enterEmailedCode(page, server);
  });

  test('signs in with the password', async ({ page }) => {
    await getField(page, 'Password').fill(PASSWORD);
    await getButton(page, 'Keep this account').click();
    await expectSynced(page);
  });

  test('signs in by starting over', async ({ page }) => {
    await getButton(page, 'Start over').click();
    await getButton(page, 'Delete and start over').click();
    await expectSynced(page);
  });
});

test('Forgot password sets a password that then signs in', async ({
  page,
  server,
}) => {
  await openAccount(page);
  await requestCode(page, 'Forgot password?');
  await enterEmailedCode(page, server);
  await getField(page, 'New password').fill(PASSWORD);
  await getButton(page, 'Save password').click();
  await signOut(page);
  await submitCredentials(page, { email });
  await expectSynced(page);
});

test('a new password after an old sign-in is saved with an emailed code', async ({
  page,
  server,
}) => {
  await signUp(page, email);
  // The server answers this way 15 minutes after sign-in.
  const headers = { 'Access-Control-Allow-Origin': '*' };
  const json = { code: 'recent_sign_in_required' };
  await page.route(
    '**/account/password',
    route => route.fulfill({ status: 403, headers, json }),
    { times: 1 },
  );
  await getButton(page, 'Set a new password').click();
  await getField(page, 'New password').fill('another password');
  await getButton(page, 'Save password').click();
  await enterEmailedCode(page, server);
  await expect(page.getByText('Password saved')).toBeVisible();
});

test('a new password on one device visibly signs out the other', async ({
  createDevice,
  page,
}) => {
  await signUp(page, email);
  const other = await createDevice();
  await signIn(other.page, email);
  await other.evaluate(({ services }) =>
    services.account.setPassword('another password'),
  );
  await expect(
    page.getByText('Your library is still on this device'),
  ).toBeVisible();
  await expect(getField(page, 'Email')).toHaveValue(email);
});

test('a different account is asked before it receives the library', async ({
  page,
}) => {
  await signUp(page, createEmail());
  await signOut(page);
  await getButton(page, 'Create account').click();
  await submitCredentials(page, { email });
  await getButton(page, 'Add library and sign in').click();
  await expectSynced(page);
});

test('Delete account stays disabled until DELETE is typed', async ({
  page,
}) => {
  await signUp(page, email);
  await getButton(page, 'Delete account').click();
  await getField(page, 'Type DELETE to confirm').fill('DELET');
  await expect(
    getButton(page.getByRole('alertdialog'), 'Delete account'),
  ).toBeDisabled();
});

test('a failed deletion says so and keeps the sign-in', async ({ page }) => {
  await signUp(page, email);
  await page.route('**/account', route => route.abort());
  await deleteAccount(page);
  await expect(page.getByText("Couldn't delete, try again")).toBeVisible();
  await getButton(page, 'Cancel').click();
  await expectSynced(page);
});
