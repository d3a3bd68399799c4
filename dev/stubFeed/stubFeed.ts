import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { hashJson, resolveRoute, type StubData } from './stubRoutes';

export const STUB_FAILURES = ['unreachable', 'serverError', 'html'] as const;

/** A loopback server with the API's routes. Assign to its fields to change how it answers. */
export interface StubFeed {
  url: string;
  data: StubData;
  failure: (typeof STUB_FAILURES)[number] | null;
  delayMs: number;
  /** Every request so far. status is null for a failed one. */
  requests: { path: string; status: number | null }[];
  stopServer(): void;
}

interface StubFeedOptions {
  data?: Partial<StubData>;
  getNowMs: () => number;
  port?: number;
}

export async function startStubFeed({
  data,
  getNowMs,
  port = 0,
}: StubFeedOptions): Promise<StubFeed> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');

  const stub: StubFeed = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    data: { events: [], fronts: [], straits: [], retractions: {}, ...data },
    failure: null,
    delayMs: 0,
    requests: [],
    stopServer() {
      server.close();
      server.closeAllConnections();
    },
  };

  function sendRoute(path: string, request: IncomingMessage, response: ServerResponse): void {
    const [status, body] = resolveRoute(path, stub.data, getNowMs());
    const etag = `"${hashJson(body)}"`;
    const headers = { 'Content-Type': 'application/json', 'Cache-Control': 'no-cache', ETag: etag };
    if (request.headers['if-none-match'] === etag) response.writeHead(304, headers).end();
    else response.writeHead(status, headers).end(JSON.stringify(body));
  }

  function sendResponse(request: IncomingMessage, response: ServerResponse): void {
    const path = request.url ?? '/';
    if (stub.failure === 'unreachable') response.destroy();
    else if (stub.failure === 'serverError') response.writeHead(500).end();
    else if (stub.failure === 'html')
      response.end('<!doctype html><h1>Sign in to this network</h1>');
    else sendRoute(path, request, response);
    stub.requests.push({ path, status: stub.failure ? null : response.statusCode });
  }

  server.on('request', (request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', 'If-None-Match');
    response.setHeader('Access-Control-Expose-Headers', 'ETag');
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
      return;
    }
    const timer = setTimeout(() => sendResponse(request, response), stub.delayMs);
    response.on('close', () => clearTimeout(timer));
  });

  return stub;
}
