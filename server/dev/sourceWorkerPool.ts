import { createWorkerPool } from '../src/workers/workerPool.js';

/** A worker pool that runs the TypeScript sources, for use without a build. */
export function createSourceWorkerPool() {
  return createWorkerPool(new URL('./sourceWorkerTasks.js', import.meta.url));
}
