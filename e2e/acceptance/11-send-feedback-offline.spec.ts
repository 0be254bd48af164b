import type { Page } from '@playwright/test';

import { API_HOST } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { getData, type TestUser } from '../support/users';

const MESSAGE = 'Please add a ladder!';

async function sendSuggestion(page: Page) {
  await page.getByRole('radio', { name: 'Suggestion' }).tap();
  await page.getByRole('textbox', { name: 'Message' }).fill(MESSAGE);
  await expect(page.getByText('20/2000')).toBeVisible();
  await page.getByRole('button', { name: 'Send message' }).tap();
}

const listStoredFeedback = async (user: TestUser) =>
  (await getData(user.api.GET('/feedback'))).items;

test('a suggestion sent offline shows as queued and is sent on reconnect', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser('Elena');
  const page = await openDevice(user, '/settings');
  await page.getByRole('button', { name: 'Contact us' }).tap();
  await expect(page.getByText('Messages you send will be listed here.')).toBeVisible();
  await page.context().setOffline(true);

  await sendSuggestion(page);

  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  expect(await listStoredFeedback(user)).toEqual([]);

  await page.context().setOffline(false);

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await expect(page.getByText('Queued', { exact: true })).toBeHidden();
  expect(await listStoredFeedback(user)).toMatchObject([
    { category: 'suggestion', message: MESSAGE },
  ]);
});

test('a queued suggestion is sent at the next launch, from another screen', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser('Elena');
  const page = await openDevice(user, '/contact');
  await page.route(`http://${API_HOST}/feedback`, (route) => route.abort());
  await sendSuggestion(page);
  await expect(page.getByText('Message saved.')).toBeVisible();
  await page.goto('about:blank');
  await page.unrouteAll();

  await page.goto('/');

  await expect.poll(() => listStoredFeedback(user)).toMatchObject([{ message: MESSAGE }]);
});

test('a suggestion whose response is lost is stored once', async ({ createUser, openDevice }) => {
  const user = await createUser('Elena');
  const page = await openDevice(user, '/contact');
  await page.route(
    `http://${API_HOST}/feedback`,
    async (route) => {
      await user.api.POST('/feedback', { body: route.request().postDataJSON() });
      await route.abort();
    },
    { times: 1 },
  );
  await sendSuggestion(page);
  await expect(page.getByText('Message saved.')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Your message has been sent.')).toBeVisible();
  expect(await listStoredFeedback(user)).toHaveLength(1);
});
