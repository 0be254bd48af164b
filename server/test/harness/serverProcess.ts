import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { findFreePort, LOOPBACK_ADDRESS, stopProcess, waitForOutput } from './childProcess.js';

export interface EntryPoint {
  /** Relative to the server's directory. */
  path: string;
  /** Modules for Node's `--import`. */
  preloads: string[];
}

const SOURCE_ENTRY_POINT: EntryPoint = { path: 'src/index.ts', preloads: ['tsx'] };
const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the production entry point in its own process, on a free loopback port unless PORT is set. */
export async function startServerProcess(
  environment: Record<string, string>,
  { path, preloads } = SOURCE_ENTRY_POINT,
) {
  const port = environment.PORT ?? String(await findFreePort());
  const child = fork(path, {
    cwd: SERVER_DIRECTORY,
    execArgv: preloads.flatMap((preload) => ['--import', preload]),
    silent: true,
    env: {
      HOST: LOOPBACK_ADDRESS,
      PORT: port,
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'sign-in@shuttleboard.test',
      ...environment,
    },
  });
  return {
    child,
    port,
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    getOutput: await waitForOutput(child, 'Server listening'),
    stop: (signal: NodeJS.Signals) => stopProcess(child, signal),
  };
}
