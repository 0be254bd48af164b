import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the display on while the caller is mounted. Releasing a lock that was denied is no error. */
export function useScreenAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
