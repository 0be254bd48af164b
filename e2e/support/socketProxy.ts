import type { Page } from '@playwright/test';

/** Sits between a device and the server, to record frames and hold them back. Install it before `goto`. */
export async function installSocketProxy(page: Page) {
  const sentFrames: string[] = [];
  const receivedFrames: string[] = [];
  let heldDeliveries: (() => void)[] | null = null;

  function forwardFrame(log: string[], frame: string, send: (frame: string) => void) {
    log.push(frame);
    if (heldDeliveries) heldDeliveries.push(() => send(frame));
    else send(frame);
  }

  await page.routeWebSocket(/socket\.io/, (device) => {
    const server = device.connectToServer();
    device.onMessage((frame) =>
      forwardFrame(sentFrames, String(frame), (text) => server.send(text)),
    );
    server.onMessage((frame) =>
      forwardFrame(receivedFrames, String(frame), (text) => device.send(text)),
    );
  });

  return {
    countSent: (eventName: string) =>
      sentFrames.filter((frame) => frame.includes(`["${eventName}"`)).length,
    countReceived: (eventName: string) =>
      receivedFrames.filter((frame) => frame.includes(`["${eventName}"`)).length,
    /** Stops all traffic without closing the connection, as a dead link does. */
    hold() {
      heldDeliveries = [];
    },
    release() {
      const deliveries = heldDeliveries ?? [];
      heldDeliveries = null;
      for (const deliver of deliveries) deliver();
    },
  };
}
