import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

export const PASSWORD = 'correct horse';

export const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const getField = (page, name) => page.getByLabel(name, { exact: true });

export async function openAccount(page) {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Account,/).click();
}

export async function submitCredentials(page, { email, password = PASSWORD }) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getField(page, 'Password').press('Enter');
}

export const expectSynced = page =>
  expect(page.getByText('Up to date')).toBeVisible();

export async function signUp(page, email) {
  await openAccount(page);
  await getButton(page, 'Create account').click();
  await submitCredentials(page, { email });
  await expectSynced(page);
}

export async function signIn(page, email) {
  await openAccount(page);
  await submitCredentials(page, { email });
  await expectSynced(page);
}

export async function signOut(page) {
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('alertdialog'), 'Sign out').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
}

export async function deleteAccount(page) {
  await getButton(page, 'Delete account').click();
  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getButton(page.getByRole('alertdialog'), 'Delete account').click();
}
