import { render } from '@testing-library/react-native';
import { act, renderRouter } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';
import { Socket } from 'socket.io-client';

import { AppProviders } from '@/components/shared/AppProviders';
import { ServicesContext } from '@/hooks/useServices';
import type { User } from '@/services/api/types';
import { unavailableBilling, type Billing } from '@/services/billing';
import { restoreAuth, signIn } from '@/store/auth';

import { buildUser } from './buildUser';
import { stubApi, type ApiStubs } from './stubApi';

/** Has no server, so the app's socket never connects. */
const STUBBED_API_URL = 'http://api.test';

interface AppOptions {
  /** The signed-in user, or null to start signed out. */
  user?: User | null;
  api?: ApiStubs;
  billing?: Billing;
  /** The server's URL, for tests that connect a socket. */
  apiUrl?: string;
}

/** Stubs the API and signs the user in, without rendering. */
export async function setUpApp({
  user = buildUser(),
  api,
  billing = unavailableBilling,
  apiUrl = STUBBED_API_URL,
}: AppOptions = {}) {
  const connectSpy = jest.spyOn(Socket.prototype, 'connect');
  if (apiUrl === STUBBED_API_URL) connectSpy.mockReturnThis();
  else connectSpy.mockRestore();
  const stubbedApi = stubApi({ ...(user && { 'GET /me': user }), ...api });
  await restoreAuth(apiUrl);
  if (user) await signIn({ token: 'test-token', user });

  const services = { apiUrl, billing };
  function Wrapper({ children }: { children: ReactNode }) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  return { api: stubbedApi, wrapper: Wrapper };
}

/** Renders the whole app at `url`. expo-router turns on fake timers. */
export async function renderRoute(url: string, options?: AppOptions) {
  const { api, wrapper } = await setUpApp(options);
  const { getPathname } = renderRouter('src/app', { initialUrl: url, wrapper });
  await act(async () => {});
  return { api, getPathname };
}

/** Renders one component inside the app's providers, without a navigator. */
export async function renderComponent(element: ReactElement, options?: AppOptions) {
  const { api, wrapper } = await setUpApp(options);
  render(<AppProviders>{element}</AppProviders>, { wrapper });
  await act(async () => {});
  return { api };
}
