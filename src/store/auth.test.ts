import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { callApi } from '@/services/api/client';
import { queryClient } from '@/services/queryClient';
import { buildUser } from '@test/buildUser';
import { setUpApp } from '@test/renderRoute';
import { failWithNetworkError, respondWithError } from '@test/stubApi';

import { expireToken, restoreAuth, signIn, signOut, useAuthStore } from './auth';
import { createAccountStore } from './createAccountStore';

const listOptions = { version: 1, schema: v.array(v.string()), initialValue: [] };
const queue = createAccountStore({ ...listOptions, name: 'testQueue', kind: 'queue' });
const cache = createAccountStore({ ...listOptions, name: 'testCache', kind: 'cache' });

const requestUser = () => callApi((api) => api.GET('/me'));
const getAccount = () => useAuthStore.getState().account;

async function signInAs(id = buildUser().id) {
  await signIn({ token: 'next-token', user: buildUser({ id }) });
  await Promise.all([queue.waitUntilLoaded(), cache.waitUntilLoaded()]);
}

beforeEach(() => jest.useFakeTimers());

test('a 401 signs the user out', async () => {
  await setUpApp({ api: { 'GET /me': respondWithError(401, 'UNAUTHENTICATED') } });

  await expect(requestUser()).rejects.toThrow('status=401');

  expect(getAccount()).toBeNull();
});

test.each([
  ['a network failure', failWithNetworkError],
  ['a 403', respondWithError(403, 'FORBIDDEN')],
  ['a 500', respondWithError(500, 'INTERNAL_ERROR')],
])('%s keeps the user signed in', async (_name, handler) => {
  await setUpApp({ api: { 'GET /me': handler } });

  await expect(requestUser()).rejects.toThrow();

  expect(getAccount()).not.toBeNull();
});

test('a cold start resumes the account without a request', async () => {
  const { api } = await setUpApp();
  useAuthStore.setState({ account: null, isRestored: false });

  await restoreAuth('http://api.test');

  expect(getAccount()?.userId).toBe(buildUser().id);
  expect(api.requests).toEqual([]);
});

test('an expired token keeps queues and clears caches', async () => {
  await setUpApp();
  await queue.update(() => ['point']);
  await cache.update(() => ['board']);

  await expireToken();
  await signInAs();

  expect([queue.getValue(), cache.getValue()]).toEqual([['point'], []]);
});

test("another account cannot read an expired account's queue", async () => {
  await setUpApp();
  await queue.update(() => ['point']);

  await expireToken();
  await signInAs('user-omar');

  expect(queue.getValue()).toEqual([]);
});

test('a deliberate sign-out leaves nothing in storage, throttled cache writes included', async () => {
  await setUpApp();
  await queue.update(() => ['point']);
  queryClient.setQueryData(['groups'], ['Tuesday Shuttlers']);

  await signOut();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a deliberate sign-out revokes the token', async () => {
  const { api } = await setUpApp({ api: { 'DELETE /auth/token': {} } });

  await signOut();
  await jest.advanceTimersByTimeAsync(0);

  expect(api.requests.map(({ route }) => route)).toEqual(['DELETE /auth/token']);
});

test('an update made while the store loads applies on top of the stored value', async () => {
  await setUpApp();
  await queue.update(() => ['first']);
  await expireToken();

  useAuthStore.setState({
    account: { token: 'token', userId: buildUser().id, isProfileComplete: true },
  });
  await queue.update((entries) => [...entries, 'second']);

  expect(queue.getValue()).toEqual(['first', 'second']);
});
