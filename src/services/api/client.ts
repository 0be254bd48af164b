import { onlineManager } from '@tanstack/react-query';
import createClient, { type Client } from 'openapi-fetch';
import { createStore } from 'zustand';

import { ApiError, toServerFailure } from './errors';
import type { paths } from './generated';

const REQUEST_TIMEOUT_MS = 10_000;

interface ApiConfig {
  baseUrl: string;
  getToken: () => string | undefined;
  /** Called when the server answers 401 to the token that is still current. */
  onUnauthorized: () => void;
}

let config: ApiConfig | undefined;

export const reachabilityStore = createStore(() => ({ isServerReachable: true }));

export function configureApi(nextConfig: ApiConfig) {
  config = nextConfig;
}

export type Api = Client<paths>;

export type ApiResult<Data> = { data?: Data; error?: unknown; response: Response };

/**
 * Sends one request and resolves with its body: `callApi((api) => api.GET('/me'))`.
 * Every failure rejects with an `ApiError`.
 */
export async function callApi<Data>(
  sendRequest: (api: Api) => Promise<ApiResult<Data>>,
): Promise<Data> {
  if (!config) throw new Error('configureApi must run before callApi');
  if (!onlineManager.isOnline()) throw new ApiError({ kind: 'network' });

  const { baseUrl, getToken, onUnauthorized } = config;
  const token = getToken();
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const api = createClient<paths>({
    baseUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    signal: controller.signal,
  });

  const { data, error, response } = await sendRequest(api)
    .catch(() => {
      reachabilityStore.setState({ isServerReachable: false });
      throw new ApiError({ kind: controller.signal.aborted ? 'timeout' : 'network' });
    })
    .finally(() => clearTimeout(timer));
  reachabilityStore.setState({ isServerReachable: true });

  if (response.status === 401 && token && token === getToken()) onUnauthorized();
  if (!response.ok) throw new ApiError(toServerFailure(response.status, error));
  // openapi-fetch sets `data` for every 2xx response that has a body.
  return data as Data;
}
