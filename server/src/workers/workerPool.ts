import { Piscina } from 'piscina';
import type * as tasks from './tasks.js';

type Tasks = typeof tasks;
export type WorkerPool = ReturnType<typeof createWorkerPool>;

const THREAD_IDLE_TIMEOUT_MS = 60_000;

/** `tasksUrl` is the module that the threads load; it exports the functions of `tasks.ts`. */
export function createWorkerPool(tasksUrl = new URL('./tasks.js', import.meta.url)) {
  const piscina = new Piscina({
    filename: tasksUrl.href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
  });
  return {
    run<Name extends keyof Tasks>(name: Name, input: Parameters<Tasks[Name]>[0]) {
      return piscina.run(input, { name }) as Promise<ReturnType<Tasks[Name]>>;
    },
    close: () => piscina.destroy(),
  };
}
