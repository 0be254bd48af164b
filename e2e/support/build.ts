import { execSync } from 'node:child_process';

import { API_HOST, ROOT_DIRECTORY, SERVER_DIRECTORY } from './environment';

/** Builds the production entries of the server and the app, unless E2E_SKIP_BUILD is set. */
export default function buildProductionEntries() {
  if (process.env.E2E_SKIP_BUILD) return;
  execSync('npm run build', { cwd: SERVER_DIRECTORY, stdio: ['ignore', 'inherit', 'inherit'] });
  execSync('npx expo export --platform web --output-dir dist/e2e', {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: `http://${API_HOST}` },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
