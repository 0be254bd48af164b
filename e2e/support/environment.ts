import path from 'node:path';

/** A run uses E2E_PORT and the next two ports, and a database named after it. */
export const WEB_PORT = Number(process.env.E2E_PORT ?? 4100);
export const API_PORT = WEB_PORT + 1;
export const SMTP_PORT = WEB_PORT + 2;

export const WEB_URL = `http://127.0.0.1:${WEB_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

/** The host compiled into the app. Chromium maps it to API_PORT, so one build suits any port. */
export const API_HOST = 'api.localhost';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const WEB_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/e2e');

export const DATABASE_NAME = `shuttleboard_e2e_${WEB_PORT}`;

/** Returns the URL of `databaseName` on the PostgreSQL server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName = DATABASE_NAME): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://postgres@localhost:5432');
  url.pathname = databaseName;
  return url.href;
}
