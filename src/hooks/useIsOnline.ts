import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { reachabilityStore } from '@/services/api/client';

/** Whether the device has a network connection. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Whether the latest HTTP request received a response. */
export function useIsServerReachable(): boolean {
  return useStore(reachabilityStore, (state) => state.isServerReachable);
}
