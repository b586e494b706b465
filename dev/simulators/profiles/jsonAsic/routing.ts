import type { HttpHandler, SimulatedHttpReply } from '../../simulatorProfile';

/** Handlers by `METHOD path`. */
export type Routes = Record<string, HttpHandler>;

const NOT_FOUND: SimulatedHttpReply = { status: 404, body: 'Not Found' };

export function createRouter(routes: Routes, fallbackReply = NOT_FOUND): HttpHandler {
  return (request) => {
    const handler = routes[`${request.method} ${request.path}`];
    return handler ? handler(request) : fallbackReply;
  };
}
