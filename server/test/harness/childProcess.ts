import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK_ADDRESS = '127.0.0.1';
const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

/** Returns the port that the system assigns. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return port;
}

const isRunning = (child: ChildProcess) => child.exitCode === null && child.signalCode === null;

/** Resolves once `child` prints `readyText`, with a function that returns its output so far. */
export async function waitForOutput(child: ChildProcess, readyText: string) {
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.on('data', (chunk: Buffer) => (output += chunk.toString()));
  }
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!output.includes(readyText)) {
    if (!isRunning(child) || Date.now() > deadline) {
      child.kill('SIGKILL');
      throw new Error(
        `${child.spawnfile} has exitCode=${child.exitCode ?? 'null'} and did not print "${readyText}": ${output}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return () => output;
}

/** Returns the exit code, or null if `signal` ended the process. */
export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals) {
  if (isRunning(child) && child.kill(signal)) await once(child, 'exit');
  return child.exitCode;
}
