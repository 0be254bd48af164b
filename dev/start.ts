import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

if (!existsSync('server/node_modules')) {
  console.error('The server has no packages yet: run `npm ci --prefix server`, then try again.');
  process.exit(1);
}

concurrently(
  [
    // Not in watch mode, which would stay alive after the server fails to start.
    { command: 'tsx dev/index.ts', cwd: 'server' },
    // Offline mode needs no Expo account. Expo Go on an iPhone does, hence `EXPO_OFFLINE=0`.
    { command: 'expo start dev', env: { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1' } },
  ],
  // `raw` leaves the terminal to Expo, for its QR code and key commands.
  { raw: true, killOthersOn: ['success', 'failure'] },
).result.catch(() => {
  process.exitCode = 1;
});
