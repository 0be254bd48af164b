import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

export interface StoredValueOptions<Value> {
  /** Raise it when `schema` changes meaning: a value stored under another version is ignored. */
  version: number;
  schema: v.GenericSchema<unknown, Value>;
}

/** A `queue` holds unsent work and survives an expired token; a `cache` does not. */
export type AccountDataKind = 'cache' | 'queue';

export function getAccountKey(accountId: string, kind: AccountDataKind, name: string): string {
  return `account/${accountId}/${kind}/${name}`;
}

/** Removes the account's data of one `kind`, or all of it. */
export async function clearAccountStorage(accountId: string, kind?: AccountDataKind) {
  const prefix = kind ? getAccountKey(accountId, kind, '') : `account/${accountId}/`;
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys.filter((key) => key.startsWith(prefix)).map((key) => AsyncStorage.removeItem(key)),
  );
}

/** A versioned JSON value in AsyncStorage. */
export function createStoredValue<Value>(
  key: string,
  { version, schema }: StoredValueOptions<Value>,
) {
  const envelopeSchema = v.object({ version: v.literal(version), value: schema });
  return {
    /** Resolves with null when the value is missing, unreadable, invalid or of another version. */
    async read(): Promise<Value | null> {
      try {
        const json = await AsyncStorage.getItem(key);
        return json === null ? null : v.parse(envelopeSchema, JSON.parse(json)).value;
      } catch {
        return null;
      }
    },
    write: (value: Value) => AsyncStorage.setItem(key, JSON.stringify({ version, value })),
    remove: () => AsyncStorage.removeItem(key),
  };
}
