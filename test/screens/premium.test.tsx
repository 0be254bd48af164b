import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '@test/buildUser';
import { createFakeBilling, createFakeEntitlement } from '@test/fakeBilling';
import { pressControl } from '@test/pressControl';
import { renderRoute } from '@test/renderRoute';
import { failWithNetworkError, respondWithError } from '@test/stubApi';

const PREMIUM_UNTIL = '2099-06-15T12:00:00.000Z';
const premiumUser = buildUser({ isPremium: true, premiumUntil: PREMIUM_UNTIL });
const entitlement = createFakeEntitlement(new Date(PREMIUM_UNTIL));

test('an active subscription shows its end date and no purchase button', async () => {
  await renderRoute('/premium', { user: premiumUser });

  expect(await screen.findByText(/Active until .*2099/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Get Premium' })).toBeNull();
});

test('an expired subscription offers a renewal', async () => {
  await renderRoute('/premium', { user: buildUser({ premiumUntil: '2020-06-15T12:00:00.000Z' }) });

  expect(await screen.findByText('Your Premium has ended')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Renew Premium' })).toBeEnabled();
});

test('a purchase becomes active once the server accepts its receipt', async () => {
  const billing = createFakeBilling();
  const { api } = await renderRoute('/premium', {
    billing,
    api: { 'POST /me/receipts': premiumUser },
  });

  await pressControl('Get Premium');

  expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
  expect(api.getBodies('POST /me/receipts')).toEqual([await billing.getEntitlement()]);
});

test.each([
  { purchaseStatus: 'pending', message: /waiting for approval/ },
  { purchaseStatus: 'cancelled', message: /Purchase cancelled/ },
  { purchaseStatus: 'failed', message: /couldn’t complete the purchase/ },
  { purchaseStatus: 'unavailable', message: /aren’t available/ },
] as const)('explains a purchase with status=$purchaseStatus', async (testCase) => {
  await renderRoute('/premium', { billing: createFakeBilling(testCase) });

  await pressControl('Get Premium');

  expect(await screen.findByText(testCase.message)).toBeOnTheScreen();
});

test('a refused receipt grants nothing', async () => {
  await renderRoute('/premium', {
    billing: createFakeBilling(),
    api: { 'POST /me/receipts': respondWithError(409, 'RECEIPT_IN_USE') },
  });

  await pressControl('Get Premium');

  expect(await screen.findByText(/belongs to another account/)).toBeOnTheScreen();
  expect(screen.queryByText('You have Premium')).toBeNull();
});

test('a purchase that the server missed completes without user action', async () => {
  const { api } = await renderRoute('/premium', {
    billing: createFakeBilling(),
    api: { 'POST /me/receipts': failWithNetworkError },
  });
  await pressControl('Get Premium');
  await screen.findByText(/Your purchase is safe/);

  api.stubs['POST /me/receipts'] = premiumUser;
  await act(() => jest.advanceTimersByTimeAsync(6000));

  expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
});

test('purchasing is disabled with a reason while offline', async () => {
  await renderRoute('/premium');

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Get Premium' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to buy Premium.')).toBeOnTheScreen();
});

test('the entitlement on the device is sent to the server at launch', async () => {
  const { api } = await renderRoute('/your-data', {
    billing: createFakeBilling({ entitlement }),
    api: { 'POST /me/receipts': premiumUser },
  });

  await waitFor(() => expect(api.getBodies('POST /me/receipts')).toEqual([entitlement]));
});

test('restoring without a store subscription rereads the server', async () => {
  const { api } = await renderRoute('/premium');
  api.stubs['GET /me'] = premiumUser;

  await pressControl('Restore purchases');

  expect(await screen.findByText('Premium is active on this account')).toBeOnTheScreen();
});

test('restoring says so when there is no subscription', async () => {
  await renderRoute('/premium');

  await pressControl('Restore purchases');

  expect(await screen.findByText(/No active subscription/)).toBeOnTheScreen();
});
