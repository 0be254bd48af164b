import type { Context } from '../context.js';
import { authenticateToken } from '../modules/auth/token.service.js';
import type { Router } from './router.js';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
    token: string;
  }
  interface FastifyContextConfig {
    /** `public` needs no token; `probe` is also exempt from rate limits. Default: `user`. */
    access?: 'user' | 'public' | 'probe';
  }
}

/** Every route requires a bearer token unless its `config.access` says otherwise. */
export function registerAuthentication(app: Router, context: Context): void {
  app.decorateRequest('userId', '');
  app.decorateRequest('token', '');

  app.addHook('onRequest', async (request) => {
    const { access = 'user' } = request.routeOptions.config;
    if (access === 'probe') return;
    if (access === 'public') return context.rateLimiters.anonymous.consume(request.ip);

    request.token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    request.userId = await authenticateToken(context, request.token, request.ip);
  });
}
