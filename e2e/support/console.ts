import type { Page } from '@playwright/test';

import testLogins from '../../dev/server/test-logins.json';
import type { RealServer } from './real-server';

export async function openConsolePage(page: Page, server: RealServer, path: string): Promise<void> {
  await page.goto(`${server.url}/console/${path}`);
}

/** Presses the submit button `name` and waits for the page that follows. */
export async function submitForm(page: Page, name: string): Promise<void> {
  const pageLoaded = page.waitForEvent('load');
  await page.getByRole('button', { name, exact: true }).click();
  await pageLoaded;
}

/** Signs in with the first test login and lands on the console page at `path`. */
export async function signIn(page: Page, server: RealServer, path = ''): Promise<void> {
  const [login] = testLogins;
  if (!login) {
    throw new Error('test-logins.json must list at least one login');
  }
  await openConsolePage(page, server, path);
  await page.getByLabel('Email').fill(login.email);
  await page.getByLabel('Password').fill(login.password);
  await submitForm(page, 'Sign in');
}
