interface RecordedRequest {
  /** Such as `POST /groups`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
}

type Handler = (request: RecordedRequest) => unknown;

/** Response bodies, or handlers that return a body or a `Response`, by `METHOD /path`. */
export type ApiStubs = Record<string, Handler | object>;

export function respondWithError(status: number, code: string): Handler {
  return () => new Response(JSON.stringify({ code, message: code }), { status });
}

export function failWithNetworkError(): never {
  throw new TypeError('Network request failed');
}

/**
 * Replaces `fetch`. A route without a stub answers 404. The result holds the requests received and
 * the stubs, which a test may replace.
 */
export function stubApi(stubs: ApiStubs) {
  const requests: RecordedRequest[] = [];

  globalThis.fetch = async (input) => {
    const request = input instanceof Request ? input : new Request(input);
    const url = new URL(request.url);
    const text = await request.text();
    const recorded = {
      route: `${request.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: text ? JSON.parse(text) : undefined,
    };
    requests.push(recorded);

    const stub = stubs[recorded.route] ?? respondWithError(404, 'NOT_FOUND');
    const result =
      typeof stub === 'function'
        ? await Promise.race([stub(recorded), waitForAbort(request.signal)])
        : stub;
    return result instanceof Response ? result : new Response(JSON.stringify(result));
  };

  return {
    stubs,
    requests,
    getBodies: (route: string) =>
      requests.filter((request) => request.route === route).map(({ body }) => body),
  };
}

function waitForAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Request aborted')));
  });
}
