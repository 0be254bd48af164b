import { create } from 'zustand';

import {
  createStoredValue,
  getAccountKey,
  type AccountDataKind,
  type StoredValueOptions,
} from '@/services/storage';

import { useAuthStore } from './auth';

interface AccountStoreOptions<Value> extends StoredValueOptions<Value> {
  name: string;
  kind: AccountDataKind;
  initialValue: Value;
}

/**
 * Creates a persisted zustand store that follows the signed-in account: it loads that account's
 * value at sign-in and returns to `initialValue` at sign-out.
 */
export function createAccountStore<Value>({
  name,
  kind,
  initialValue,
  ...storedValueOptions
}: AccountStoreOptions<Value>) {
  const useStore = create(() => ({ value: initialValue, isLoaded: false }));
  let storedValue: ReturnType<typeof createStoredValue<Value>> | undefined;
  let loading = Promise.resolve();

  async function loadAccount(accountId: string | undefined) {
    const source = accountId
      ? createStoredValue(getAccountKey(accountId, kind, name), storedValueOptions)
      : undefined;
    storedValue = source;
    useStore.setState({ value: initialValue, isLoaded: false });
    if (!source) return;
    const value = (await source.read()) ?? initialValue;
    if (storedValue === source) useStore.setState({ value, isLoaded: true });
  }

  loading = loadAccount(useAuthStore.getState().account?.userId);
  useAuthStore.subscribe(({ account }, previous) => {
    if (account?.userId !== previous.account?.userId) loading = loadAccount(account?.userId);
  });

  return {
    useStore,
    getValue: () => useStore.getState().value,
    waitUntilLoaded: () => loading,
    /**
     * Changes the value, synchronously once it has loaded, and resolves when it is on disk.
     * Does nothing while signed out.
     */
    async update(getNextValue: (value: Value) => Value): Promise<void> {
      const target = storedValue;
      if (!useStore.getState().isLoaded) await loading;
      if (!target || target !== storedValue) return;
      const value = getNextValue(useStore.getState().value);
      // Starts before subscribers run, so that a write made by one of them is stored last.
      const writing = target.write(value);
      useStore.setState({ value });
      await writing;
    },
  };
}
