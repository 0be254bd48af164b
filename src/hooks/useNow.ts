import { useSyncExternalStore } from 'react';

type Subscribe = (onTick: () => void) => () => void;

const tickersByInterval = new Map<number, Subscribe>();

function createTicker(intervalMs: number): Subscribe {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setInterval> | undefined;
  return (onTick) => {
    if (listeners.size === 0)
      timer = setInterval(() => listeners.forEach((listener) => listener()), intervalMs);
    listeners.add(onTick);
    return () => {
      listeners.delete(onTick);
      if (listeners.size === 0) clearInterval(timer);
    };
  };
}

/** Callers with the same interval share one timer, so twenty game timers cause one commit. */
function getTicker(intervalMs: number): Subscribe {
  const ticker = tickersByInterval.get(intervalMs) ?? createTicker(intervalMs);
  tickersByInterval.set(intervalMs, ticker);
  return ticker;
}

function getCurrentSecond(): number {
  return Math.floor(Date.now() / 1000) * 1000;
}

/** The current time in epoch milliseconds, to the second, refreshed every `intervalMs`. */
export function useNow(intervalMs: number): number {
  return useSyncExternalStore(getTicker(intervalMs), getCurrentSecond);
}
