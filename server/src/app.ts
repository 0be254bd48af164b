import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyServerOptions } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Redis } from 'ioredis';
import type { Context, Dependencies } from './context.js';
import { MAX_BODY_BYTES } from './limits.js';
import { createBoardCache } from './modules/board/board.cache.js';
import { registerAuthentication } from './plugins/authentication.js';
import { registerErrorHandlers, replyWithError } from './plugins/errorHandlers.js';
import { registerOpenApi } from './plugins/openApi.js';
import { createRateLimiters, DEFAULT_RATE_LIMITS, type RateLimits } from './rateLimiter.js';
import { registerRoutes } from './routes.js';
import { registerSocketHandlers } from './socket/handlers.js';
import { createRealtime, createSocketServer } from './socket/realtime.js';

export interface AppOptions {
  logger?: FastifyServerOptions['logger'];
  /** Connects this process to the other server processes. */
  redis?: Redis;
  /** Browser origins; `true` allows any. Phones need none. */
  corsOrigins?: string[] | true;
  /** Addresses whose `X-Forwarded-For` header is believed. */
  trustedProxies?: string[];
  rateLimits?: Partial<RateLimits>;
}

const CORS_PREFLIGHT_CACHE_SECONDS = 7_200;

export async function createApp(dependencies: Dependencies, options: AppOptions = {}) {
  const app = Fastify({
    logger: options.logger,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: options.trustedProxies,
    frameworkErrors: replyWithError,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  const socketServer = createSocketServer(app.server, options.redis);
  const context: Context = {
    ...dependencies,
    logger: app.log,
    realtime: createRealtime(socketServer, options.redis),
    rateLimiters: createRateLimiters(
      { ...DEFAULT_RATE_LIMITS, ...options.rateLimits },
      options.redis,
    ),
    boardCache: createBoardCache(),
  };

  await app.register(helmet);
  await app.register(cors, {
    origin: options.corsOrigins ?? false,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: CORS_PREFLIGHT_CACHE_SECONDS,
  });
  await registerOpenApi(app);
  registerErrorHandlers(app);
  registerAuthentication(app, context);
  registerRoutes(app, context);
  registerSocketHandlers(socketServer, context, options.trustedProxies ?? []);
  app.addHook('preClose', () => socketServer.close());

  return { app, context };
}
