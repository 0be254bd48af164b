import { onlineManager } from '@tanstack/react-query';

import { createRequestSender, createSocket } from '@/services/socket';

/** A connection that returns within this time is a blip, and is not shown as offline. */
const OFFLINE_GRACE_MS = 2000;
/**
 * A ping timeout follows 9 s of silence, and also every return from the background, where timers
 * stop. This leaves time for one reconnection, and reports a dead link within 10 s.
 */
const PING_TIMEOUT_GRACE_MS = 900;
const HANDSHAKE_RETRY_MS = 3000;

interface SocketLinkOptions {
  apiUrl: string;
  token: string;
  onConnectedChange: (isConnected: boolean) => void;
  onOfflineChange: (isOffline: boolean) => void;
  onUnauthenticated: () => void;
}

/** A socket that stays connected, and reports when its link is dead. */
export function createSocketLink({
  apiUrl,
  token,
  onConnectedChange,
  onOfflineChange,
  onUnauthenticated,
}: SocketLinkOptions) {
  const socket = createSocket(apiUrl, token);
  let graceTimer: ReturnType<typeof setTimeout> | undefined;
  let handshakeTimer: ReturnType<typeof setTimeout> | undefined;
  let stopWatchingNetwork: (() => void) | undefined;

  function startGracePeriod(durationMs: number) {
    clearTimeout(graceTimer);
    graceTimer = setTimeout(() => onOfflineChange(true), durationMs);
  }

  function reconnectSocket() {
    socket.disconnect().connect();
  }

  socket.on('connect', () => {
    clearTimeout(graceTimer);
    onOfflineChange(false);
    onConnectedChange(true);
  });

  socket.on('disconnect', (reason) => {
    onConnectedChange(false);
    startGracePeriod(reason === 'ping timeout' ? PING_TIMEOUT_GRACE_MS : OFFLINE_GRACE_MS);
    // The server disconnects a user whose access has changed, and the client does not retry that.
    if (reason === 'io server disconnect') socket.connect();
  });

  socket.on('connect_error', (error) => {
    clearTimeout(handshakeTimer);
    if (error.message === 'UNAUTHENTICATED') onUnauthenticated();
    // Nor does it retry a handshake that the server refused, as when its database is down.
    else if (!socket.active)
      handshakeTimer = setTimeout(() => socket.connect(), HANDSHAKE_RETRY_MS);
  });

  return {
    socket,
    sendRequest: createRequestSender(socket, () => {
      onOfflineChange(true);
      reconnectSocket();
    }),

    open() {
      startGracePeriod(OFFLINE_GRACE_MS);
      if (onlineManager.isOnline()) socket.connect();
      stopWatchingNetwork = onlineManager.subscribe((isOnline) =>
        isOnline ? reconnectSocket() : socket.disconnect(),
      );
    },

    close() {
      stopWatchingNetwork?.();
      socket.removeAllListeners().disconnect();
      clearTimeout(graceTimer);
      clearTimeout(handshakeTimer);
    },
  };
}
