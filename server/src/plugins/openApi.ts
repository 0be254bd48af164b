import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { apiErrorSchema } from '../errors.js';
// Registers the socket payloads, which no route refers to, as OpenAPI components.
import '../socket/socket.schema.js';
import type { Router } from './router.js';

export async function registerOpenApi(app: Router): Promise<void> {
  app.addHook('onRoute', ({ schema, config }) => {
    if (!schema) return;
    schema.response = Object.assign({ default: apiErrorSchema }, schema.response);
    if (config?.access) schema.security = [];
  });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Shuttleboard API',
        version: '1.0.0',
        description:
          'The Socket.IO payloads are under components.schemas; docs/architecture.md describes the protocol.',
      },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
}
