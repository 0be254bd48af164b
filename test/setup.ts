import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanup } from '@testing-library/react-native';

import '@/locales';
import { reachabilityStore } from '@/services/api/client';
import { queryClient } from '@/services/queryClient';
import { forgetAccount } from '@/store/auth';
import { dismissOverlays, hideToast } from '@/store/overlays';

afterEach(async () => {
  cleanup();
  await forgetAccount();
  await AsyncStorage.clear();
  queryClient.clear();
  dismissOverlays();
  hideToast();
  onlineManager.setOnline(true);
  reachabilityStore.setState({ isServerReachable: true });
  jest.useRealTimers();
});
