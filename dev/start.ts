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
    // Offline mode skips Expo's account and version requests; phones on the LAN still connect.
    { command: 'expo start dev', env: { EXPO_OFFLINE: '1' } },
  ],
  // `raw` leaves the terminal to Expo, for its QR code and key commands.
  { raw: true, killOthersOn: ['success', 'failure'] },
).result.catch(() => {
  process.exitCode = 1;
});
