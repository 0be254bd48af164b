import type { FastifyInstance } from 'fastify';
import { io, type Socket } from 'socket.io-client';
import { apiErrorSchema, ApiError } from '../../src/errors.js';
import { buildRequest, type OperationInput } from './operations.js';
import type { Broadcast, ResponseOf } from './responses.js';

const BROADCAST_NAMES = ['assign', 'move', 'score', 'finish', 'update'];

function parseApiError(body: unknown): ApiError {
  const { code, message } = apiErrorSchema.parse(body);
  return new ApiError(code, message);
}

/** One device. `call` and `emit` reject with the server's `ApiError`. */
export class TestClient {
  readonly receivedEvents: { name: string; payload: unknown }[] = [];
  private socket: Socket | undefined;
  private connection: Promise<Socket> | undefined;

  constructor(
    private readonly app: Pick<FastifyInstance, 'inject' | 'listeningOrigin'>,
    readonly token: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  get isConnected(): boolean {
    return this.socket?.connected ?? false;
  }

  sendRequest(operationId: string, input: OperationInput = {}) {
    const request = buildRequest(operationId, input);
    return this.app.inject({
      ...request,
      headers: {
        ...request.headers,
        ...this.headers,
        ...(this.token && { authorization: `Bearer ${this.token}` }),
      },
    });
  }

  async call<Id extends string>(operationId: Id, input?: OperationInput): Promise<ResponseOf<Id>> {
    const response = await this.sendRequest(operationId, input);
    if (response.statusCode !== 200) throw parseApiError(response.json());
    return response.json();
  }

  /** Opens a new socket in place of the current one. */
  connect(): Promise<Socket> {
    this.disconnect();
    const socket = io(this.app.listeningOrigin, {
      transports: ['websocket'],
      auth: { token: this.token },
      extraHeaders: this.headers,
      reconnection: false,
      forceNew: true,
    });
    socket.onAny((name: string, payload: unknown) => this.receivedEvents.push({ name, payload }));
    this.socket = socket;
    this.connection = new Promise((resolve, reject) => {
      socket.once('connect', () => resolve(socket));
      socket.once('connect_error', (error) =>
        reject('data' in error && error.data ? parseApiError(error.data) : error),
      );
    });
    return this.connection;
  }

  disconnect(): void {
    this.socket?.disconnect();
    this.connection = undefined;
  }

  /** Connects on first use. */
  async emit<Name extends string>(eventName: Name, request: unknown): Promise<ResponseOf<Name>> {
    const socket = await (this.connection ?? this.connect());
    const response = (await socket.emitWithAck(eventName, request)) as
      { data: ResponseOf<Name> } | { error: unknown };
    if ('error' in response) throw parseApiError(response.error);
    return response.data;
  }

  listPayloads(eventName: string): unknown[] {
    return this.receivedEvents.flatMap(({ name, payload }) =>
      name === eventName ? [payload] : [],
    );
  }

  /** The board events received so far, by `sequenceNumber`. */
  listBroadcasts(): Broadcast[] {
    const broadcasts = BROADCAST_NAMES.flatMap((name) => this.listPayloads(name)) as Broadcast[];
    return broadcasts.sort((a, b) => a.sequenceNumber - b.sequenceNumber);
  }
}

export type TestUser = TestClient & { id: string; email: string };
