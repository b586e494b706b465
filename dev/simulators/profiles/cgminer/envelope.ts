import type { SimulatedMiner } from '../../simulatedMiner';
import type { TcpHandler } from '../../simulatorProfile';

interface RpcRequest {
  command: string;
  /** Empty when the request has none. */
  parameter: string;
}

export interface RpcAnswer {
  /** Defaults to `S`. */
  status?: 'S' | 'I' | 'W' | 'E';
  code: number;
  message: string;
  sections?: Record<string, unknown>;
}

/** A string is sent as it is, and null drops the connection. */
export type CommandHandler = (parameter: string) => RpcAnswer | string | null;
export type CommandHandlers = Record<string, CommandHandler>;

export const INVALID_COMMAND: RpcAnswer = { status: 'E', code: 14, message: 'Invalid command' };
const INVALID_JSON: RpcAnswer = { status: 'E', code: 23, message: 'Invalid JSON' };

export function denyAccess(command: string): RpcAnswer {
  return { status: 'E', code: 45, message: `Access denied to '${command}' command` };
}

/** Null when `payload` is not a JSON command. */
export function parseCommand(payload: string): RpcRequest | null {
  try {
    const { command, parameter } = JSON.parse(payload) as Record<string, unknown>;
    if (typeof command !== 'string') return null;
    return { command, parameter: typeof parameter === 'string' ? parameter : '' };
  } catch {
    return null;
  }
}

/** The standard envelope with its terminating NUL. */
export function buildEnvelope(
  miner: SimulatedMiner,
  description: string,
  { status = 'S', code, message, sections }: RpcAnswer,
): string {
  const header = {
    STATUS: status,
    When: Math.floor(miner.clock.getTimeMs() / 1000),
    Code: code,
    Msg: message,
    Description: description,
  };
  return `${JSON.stringify({ STATUS: [header], ...sections, id: 1 })}\0`;
}

/** Dispatches each request to its command's handler. */
export function createRpcHandler(
  miner: SimulatedMiner,
  description: string,
  handlers: CommandHandlers,
  answerUnknownCommand: CommandHandler = () => INVALID_COMMAND,
): TcpHandler {
  return (payload) => {
    const request = parseCommand(payload);
    if (!request) return buildEnvelope(miner, description, INVALID_JSON);
    const handler = Object.hasOwn(handlers, request.command) ? handlers[request.command] : null;
    const answer = handler ? handler(request.parameter) : answerUnknownCommand(request.command);
    if (answer === null || typeof answer === 'string') return answer;
    return buildEnvelope(miner, description, answer);
  };
}
