import * as v from 'valibot';
import { create } from 'zustand';

import { i18n } from '@/locales';
import { callApi, configureApi } from '@/services/api/client';
import type { User } from '@/services/api/types';
import { persistQueries, queryClient } from '@/services/queryClient';
import { queryKeys } from '@/services/queryKeys';
import { clearAccountStorage, createStoredValue, type AccountDataKind } from '@/services/storage';

import { dismissOverlays, showToast } from './overlays';

const accountSchema = v.object({
  token: v.string(),
  userId: v.string(),
  isProfileComplete: v.boolean(),
});

export type Account = v.InferOutput<typeof accountSchema>;

interface AuthState {
  /** False until the stored account has been read. */
  isRestored: boolean;
  account: Account | null;
}

export const useAuthStore = create<AuthState>(() => ({ isRestored: false, account: null }));

const storedAccount = createStoredValue('auth', { version: 1, schema: accountSchema });
let stopPersistingQueries: (() => void) | undefined;

/** Points the API client at `apiUrl` and resumes the stored account without a request. */
export async function restoreAuth(apiUrl: string) {
  configureApi({
    baseUrl: apiUrl,
    getToken: () => useAuthStore.getState().account?.token,
    onUnauthorized: () => void expireToken(),
  });
  const account = await storedAccount.read();
  if (account) stopPersistingQueries = await persistQueries(account.userId);
  useAuthStore.setState({ isRestored: true, account });
}

export async function signIn({ token, user }: { token: string; user: User }) {
  stopPersistingQueries?.();
  stopPersistingQueries = await persistQueries(user.id);
  queryClient.setQueryData(queryKeys.me, user);
  await saveAccount({ token, userId: user.id, isProfileComplete: user.isProfileComplete });
}

/** Records a fresh copy of the signed-in user. */
export async function updateUser(user: User) {
  const { account } = useAuthStore.getState();
  if (account?.userId !== user.id) return;
  queryClient.setQueryData(queryKeys.me, user);
  if (account.isProfileComplete !== user.isProfileComplete) {
    await saveAccount({ ...account, isProfileComplete: user.isProfileComplete });
  }
}

/** A deliberate sign-out. It revokes the token when the server is reachable, and never waits for it. */
export async function signOut() {
  callApi((api) => api.DELETE('/auth/token')).catch(() => undefined);
  await forgetAccount();
}

/** Signs out on this device only and erases all of the account's data, as after its deletion. */
export function forgetAccount(): Promise<void> {
  return closeAccount();
}

/** Handles a 401 from HTTP or the socket. The unsent queues stay for the account's next sign-in. */
export async function expireToken() {
  if (!useAuthStore.getState().account) return;
  showToast(i18n.t('auth.signedOut'), { tone: 'info' });
  await closeAccount('cache');
}

async function saveAccount(account: Account) {
  await storedAccount.write(account);
  useAuthStore.setState({ account });
}

async function closeAccount(clearedKind?: AccountDataKind) {
  const { account } = useAuthStore.getState();
  if (!account) return;
  useAuthStore.setState({ account: null });
  dismissOverlays();
  stopPersistingQueries?.();
  await Promise.all([storedAccount.remove(), clearAccountStorage(account.userId, clearedKind)]);
}
