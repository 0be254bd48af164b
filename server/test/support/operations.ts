import { readFileSync } from 'node:fs';
import type { OpenAPIV3 } from 'openapi-types';
import type { InjectOptions } from 'fastify';
import { z } from 'zod';

const documentSchema = z.object({
  paths: z.record(
    z.string(),
    z.partialRecord(
      z.enum(['get', 'put', 'post', 'patch', 'delete']),
      z.object({
        operationId: z.string(),
        parameters: z.array(z.object({ name: z.string(), in: z.string() })).default([]),
      }),
    ),
  ),
});

export const openApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
) as OpenAPIV3.Document;

export const operations = Object.entries(documentSchema.parse(openApiDocument).paths).flatMap(
  ([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      path,
      method: method as InjectOptions['method'],
    })),
);

/** Path and query parameters by name, and `body`. Names that the operation lacks are ignored. */
export type OperationInput = Record<string, unknown>;

export function getOperation(operationId: string) {
  const operation = operations.find((entry) => entry.operationId === operationId);
  if (!operation) throw new Error(`operationId=${operationId} is not in openapi.json`);
  return operation;
}

function encodeParameter(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value ?? null);
  // The round trip replaces lone surrogates, which a URL cannot hold.
  return encodeURIComponent(Buffer.from(text).toString());
}

export function buildRequest(operationId: string, input: OperationInput): InjectOptions {
  const { method, path, parameters } = getOperation(operationId);
  const pathname = path.replace(/\{(\w+)\}/g, (_, name: string) => encodeParameter(input[name]));
  const query = parameters
    .filter((parameter) => parameter.in === 'query' && input[parameter.name] !== undefined)
    .map(({ name }) => `${name}=${encodeParameter(input[name])}`);
  return {
    method,
    url: `${pathname}?${query.join('&')}`,
    ...(input.body !== undefined && {
      payload: JSON.stringify(input.body),
      headers: { 'content-type': 'application/json' },
    }),
  };
}
