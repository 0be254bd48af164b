import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { ServicesContext, type Services } from '@/hooks/useServices';
import { connectDeviceState } from '@/services/deviceState';
import { restoreAuth } from '@/store/auth';
import { restorePendingInvite } from '@/store/pendingInvite';

/** Starts the app with the services that the entry point chose. */
export function registerApp(services: Services) {
  void SplashScreen.preventAutoHideAsync();
  connectDeviceState();
  void restoreAuth(services.apiUrl);
  void restorePendingInvite();

  const routes = require.context('./app');
  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
