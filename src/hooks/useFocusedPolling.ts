import { useIsFocused } from 'expo-router';

const POLL_INTERVAL_MS = 10_000;

/** Query options that refetch when the screen regains focus, and poll only while it has it. */
export function useFocusedPolling() {
  return { subscribed: useIsFocused(), refetchInterval: POLL_INTERVAL_MS };
}
