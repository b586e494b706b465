import type { SimulatedMiner } from '../../simulatedMiner';
import { replyWithJson, type HttpHandler, type SimulatedHttpReply } from '../../simulatorProfile';

/** By `METHOD path`, without `/api/v1`. A handler gets the parsed body, and returns the reply's. */
export type RestRoutes = Record<string, (body: never) => unknown>;

interface RestApi {
  loginRoute: string;
  isLoginValid(body: Record<string, unknown>): boolean;
  loginRefusalStatus: number;
  /** What precedes the token in the Authorization header. */
  tokenPrefix: string;
  openRoutes: RestRoutes;
  protectedRoutes: RestRoutes;
}

/** A JSON API with a login token, which a reboot invalidates. */
export function createRestHandler(miner: SimulatedMiner, api: RestApi): HttpHandler {
  return ({ method, path, headers, body: bodyText }): SimulatedHttpReply => {
    const route = `${method} ${path.replace('/api/v1', '')}`;
    const body = JSON.parse(bodyText || '{}') as Record<string, unknown>;
    const token = `token-${miner.bootedAt}`;

    if (route === api.loginRoute) {
      return miner.secret === null || api.isLoginValid(body)
        ? replyWithJson({ token })
        : replyWithJson({ message: 'Wrong password' }, api.loginRefusalStatus);
    }
    const protectedHandler = api.protectedRoutes[route];
    const handler = api.openRoutes[route] ?? protectedHandler;
    if (!handler) return { status: 404, body: 'Not found' };
    if (protectedHandler && headers.authorization !== `${api.tokenPrefix}${token}`) {
      return replyWithJson({ message: 'Unauthorized' }, 401);
    }
    if (method !== 'GET' && miner.faults.refusesWrites) {
      return replyWithJson({ message: 'The miner is busy' }, 500);
    }
    return replyWithJson(handler(body as never) ?? {});
  };
}
