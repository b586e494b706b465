import type { HttpReply, HttpRequest, MinerConnection } from '../../driver';
import { requireCredential } from '../../httpAuth';
import { parseJson, parseJsonReply, attachJsonBody } from '../../httpJson';
import { createInvalidReplyError } from '../../invalidReply';
import { MinerError } from '../../minerError';
import { isRecord, listField, objectField, rawField, textField } from '../../replyFields';
import { createTokenSender } from '../../tokenAuth';
import { createRejection } from '../../writeResults';

const LOGIN_QUERY =
  'query($p:String!){Auth{login(input:{password:$p}){result{accessToken} error{message}}}}';

const errorsSchema = objectField({
  errors: listField(
    objectField({
      message: rawField,
      extensions: objectField({ code: textField }),
    }),
  ),
});

/** Values from users travel only as `variables`, never in the query text. */
export function buildQueryRequest(query: string, variables?: object): HttpRequest {
  return attachJsonBody({ method: 'POST', path: '/api/graphql' }, { query, variables });
}

/** The value at a dotted path under the reply's `data`, or undefined. */
export function selectData(json: unknown, path: string): unknown {
  let value = json;
  for (const key of ['data', ...path.split('.')]) value = isRecord(value) ? value[key] : undefined;
  return value;
}

export async function runQuery(
  connection: MinerConnection,
  query: string,
  variables?: object,
): Promise<unknown> {
  const reply = await connection.sendHttpRequest(buildQueryRequest(query, variables));
  return parseJsonReply(connection, reply);
}

function parseErrors(reply: HttpReply) {
  return errorsSchema.parse(parseJson(reply.body)).errors;
}

export const { sendWithToken } = createTokenSender({
  async requestToken(connection) {
    const { secret } = await requireCredential(connection);
    const json = await runQuery(connection, LOGIN_QUERY, { p: secret });
    const message = selectData(json, 'Auth.login.error.message');
    if (typeof message === 'string' && /password/i.test(message)) {
      throw new MinerError('unauthorized', `host=${connection.host} refused the password`);
    }
    return selectData(json, 'Auth.login.result.accessToken');
  },
  isTokenRefused: (reply) =>
    parseErrors(reply).some((error) => error.extensions.code === 'UNAUTHENTICATED'),
});

export async function runAuthorizedQuery(
  connection: MinerConnection,
  query: string,
): Promise<unknown> {
  return parseJsonReply(connection, await sendWithToken(connection, buildQueryRequest(query)));
}

interface WriteQuery {
  query: string;
  /** The dotted path of the query's `{error{message}}` selection. */
  resultPath: string;
  variables?: object;
  /** The passwords in `variables`. */
  secrets?: (string | null)[];
}

/** Writes are GraphQL queries, not mutations, and a refusal can have status 200. */
export async function runWriteQuery(
  connection: MinerConnection,
  { query, resultPath, variables, secrets }: WriteQuery,
): Promise<void> {
  const reply = await sendWithToken(connection, buildQueryRequest(query, variables));
  const result = selectData(parseJson(reply.body), resultPath);
  const error = parseErrors(reply)[0] ?? (isRecord(result) ? result.error : undefined);
  if (isRecord(error)) throw createRejection(connection.host, error.message, secrets);
  if (error !== null) throw createInvalidReplyError(connection, resultPath);
}
