import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds connectivity and foreground changes to TanStack Query's managers. */
export function connectDeviceState() {
  // The default reachability check polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    // iOS reports no connectivity change that happened in the background.
    if (status === 'active') void NetInfo.refresh();
  });
}
