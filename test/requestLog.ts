import { parseCommand } from '../dev/simulators/profiles/cgminer/envelope';
import type { SimulatedMiner } from '../dev/simulators/simulatedMiner';

export function listRequestLines(miner: SimulatedMiner): string[] {
  return miner.requests.map(({ line }) => line);
}

/** The HTTP requests other than GET that a simulator has received. */
export function listHttpWrites({ requests }: SimulatedMiner) {
  return requests.filter(({ line }) => /^(POST|PUT|PATCH|DELETE) /.test(line));
}

/** Each request other than a GET, as its request line followed by its parsed body, if any. */
export function listWrites(miner: SimulatedMiner): unknown[][] {
  return miner.requests
    .filter(({ line }) => !line.startsWith('GET '))
    .map(({ line, body }) => (body ? [line, JSON.parse(body) as unknown] : [line]));
}

/** The parsed bodies of the requests with this `METHOD path`. */
export function listJsonBodies(miner: SimulatedMiner, requestLine: string) {
  return miner.requests
    .filter(({ line }) => line === requestLine)
    .map(({ body }) => JSON.parse(body) as Record<string, unknown>);
}

/** The authenticated requests that `miner` received for `line`, such as `POST /api/v1/settings`. */
export function listAuthorizedBodies(miner: SimulatedMiner, line: string): string[] {
  return miner.requests
    .filter((request) => request.line === line && 'authorization' in request.headers)
    .map(({ body }) => body);
}

/** The commands that `miner` received, each as `command` or `command|parameter`. */
export function listCommands(miner: SimulatedMiner, pattern = /(?:)/): string[] {
  return miner.requests
    .flatMap(({ line }) => parseCommand(line) ?? [])
    .map(({ command, parameter }) => (parameter ? `${command}|${parameter}` : command))
    .filter((text) => pattern.test(text));
}
