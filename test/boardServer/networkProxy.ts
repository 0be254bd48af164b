import { once } from 'node:events';
import { connect, createServer, type Server, type Socket } from 'node:net';

const LOOPBACK_HOST = '127.0.0.1';

/** `down` closes every connection. `silent` keeps them open and discards their data. */
type LinkState = 'up' | 'down' | 'silent';

/** Resolves with the free port that the server listens on. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('Expected a TCP address');
  return address.port;
}

/** A TCP proxy to a loopback port, whose link a test can break. */
export async function startNetworkProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  let linkState: LinkState = 'up';
  let activityCount = 0;

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source.setNoDelay());
    source.on('data', (data) => {
      activityCount += 1;
      if (linkState === 'up') destination.write(data);
    });
    // A reset is followed by `close`.
    source.on('error', () => undefined);
    source.on('close', () => {
      activityCount += 1;
      sockets.delete(source);
      if (linkState !== 'silent') destination.end();
    });
  }

  const server = createServer((clientSocket) => {
    activityCount += 1;
    if (linkState === 'down') return clientSocket.destroy();
    const serverSocket = connect(targetPort, LOOPBACK_HOST);
    forwardData(clientSocket, serverSocket);
    forwardData(serverSocket, clientSocket);
  });
  const port = await listenOnLoopback(server);

  /** Connections survive only a change to `silent`: a stream that lost data cannot resume. */
  function setLinkState(nextState: LinkState) {
    linkState = nextState;
    if (nextState !== 'silent') for (const socket of sockets) socket.destroy();
  }

  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    setLinkState,
    getActivityCount: () => activityCount,
    close() {
      setLinkState('down');
      server.close();
    },
  };
}
