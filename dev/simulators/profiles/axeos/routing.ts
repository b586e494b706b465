import type { SimulatedMiner } from '../../simulatedMiner';
import type {
  SimulatedHttpReply,
  SimulatedHttpRequest,
  SimulatedServers,
} from '../../simulatorProfile';

export type RouteHandler = (
  request: SimulatedHttpRequest,
  query: URLSearchParams,
) => SimulatedHttpReply | null;
/** Handlers by `METHOD path`. */
export type Routes = Record<string, RouteHandler>;
export type JsonObject = Record<string, unknown>;

export const EMPTY_REPLY: SimulatedHttpReply = { status: 200, body: '' };
const CAPTIVE_PORTAL_REDIRECT: SimulatedHttpReply = {
  status: 302,
  headers: { location: '/' },
  body: 'Redirect to the captive portal',
};

export function replyWithText(body: string, status = 200): SimulatedHttpReply {
  return { status, headers: { 'content-type': 'text/html' }, body };
}

export function serveRoutes(
  routes: Routes,
  handleUnknownRoute: RouteHandler = () => CAPTIVE_PORTAL_REDIRECT,
  checkAccess?: (request: SimulatedHttpRequest) => SimulatedHttpReply | null,
): SimulatedServers {
  function handleRequest(request: SimulatedHttpRequest) {
    const [path = '', query] = request.path.split('?');
    const handler = routes[`${request.method} ${path}`] ?? handleUnknownRoute;
    return checkAccess?.(request) ?? handler(request, new URLSearchParams(query));
  }
  return { http: { 80: handleRequest } };
}

/** A route with a JSON object as its body, which honours the miner's write faults. */
export function handleSettingsWrite(
  miner: SimulatedMiner,
  refusal: SimulatedHttpReply,
  applyBody: (body: JsonObject) => SimulatedHttpReply,
): RouteHandler {
  return (request) => {
    let body: JsonObject;
    try {
      body = JSON.parse(request.body) as JsonObject;
    } catch {
      return replyWithText('Invalid JSON', 400);
    }
    if (miner.faults.refusesWrites) return refusal;
    return miner.faults.ignoresWrites ? EMPTY_REPLY : applyBody(body);
  };
}

export function handleAction(
  miner: SimulatedMiner,
  reply: SimulatedHttpReply,
  performAction: () => void,
): RouteHandler {
  return () => {
    if (miner.faults.refusesWrites) return replyWithText('Internal Server Error', 500);
    performAction();
    return reply;
  };
}

export function handleRestart(miner: SimulatedMiner): RouteHandler {
  return handleAction(miner, replyWithText('System will restart shortly.'), () => miner.reboot());
}
