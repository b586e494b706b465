import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

import type { Credential } from '../domain/miner';
import type { HttpReply, HttpRequest, MinerConnection } from './driver';
import { isMinerError, MinerError } from './minerError';
import { createSessionValue } from './session';

interface Challenge {
  header: string;
  useCount: number;
}

const lastChallenge = createSessionValue<Challenge>();
const refusedCredential = createSessionValue<Credential>();

/** Throws `unauthorized` when no usable credential is stored. */
export async function requireCredential(connection: MinerConnection): Promise<Credential> {
  const credential = await connection.getCredential();
  if (!credential)
    throw new MinerError('unauthorized', `No credential for host=${connection.host}`);
  return credential;
}

/**
 * For the pause state of a miner that is not hashing, the only value for which a poll uses a
 * credential that is otherwise needed for writes only. Null when none is stored or the read fails.
 * A refused credential is not sent again in this session.
 */
export async function readWithStoredCredential<Value>(
  connection: MinerConnection,
  readValue: (connection: MinerConnection) => Promise<Value>,
): Promise<Value | null> {
  let credential: Credential | null = null;
  try {
    credential = await connection.getCredential();
    const refused = refusedCredential.get(connection);
    const isRefused =
      refused?.secret === credential?.secret && refused?.username === credential?.username;
    return credential && !isRefused ? await readValue(connection) : null;
  } catch (error) {
    if (!isMinerError(error) || error.kind === 'aborted') throw error;
    if (credential && error.kind === 'unauthorized') refusedCredential.set(connection, credential);
    return null;
  }
}

function hashFields(...fields: string[]): string {
  return bytesToHex(md5(utf8ToBytes(fields.join(':'))));
}

function getChallengeParameter(header: string, name: string): string | undefined {
  const match = new RegExp(`\\b${name}=(?:"([^"]*)"|([^\\s,]+))`, 'i').exec(header);
  return match?.[1] ?? match?.[2];
}

function quoteParameter(value: string): string {
  return `"${value.replace(/[\\"]/g, '\\$&').replace(/[^ -~]/g, '')}"`;
}

function buildDigestHeader(
  { header, useCount }: Challenge,
  request: HttpRequest,
  login: { username: string; secret: string; clientNonce: string },
): string {
  const realm = getChallengeParameter(header, 'realm') ?? '';
  const nonce = getChallengeParameter(header, 'nonce') ?? '';
  const opaque = getChallengeParameter(header, 'opaque');
  const nonceCount = useCount.toString(16).padStart(8, '0');
  const response = hashFields(
    hashFields(login.username, realm, login.secret),
    nonce,
    nonceCount,
    login.clientNonce,
    'auth',
    hashFields(request.method ?? 'GET', request.path),
  );
  const quoted = {
    username: login.username,
    realm,
    nonce,
    uri: request.path,
    cnonce: login.clientNonce,
    response,
    ...(opaque !== undefined && { opaque }),
  };
  const parameters = Object.entries(quoted).map(([key, text]) => `${key}=${quoteParameter(text)}`);
  return `Digest ${parameters.join(', ')}, qop=auth, nc=${nonceCount}`;
}

/**
 * Answers a Basic or Digest challenge, whichever the device names. A request that got 401 was not
 * executed, so repeating it with the credential does not repeat a write.
 */
export async function sendWithHttpAuth(
  connection: MinerConnection,
  request: HttpRequest,
  defaultUsername: string,
): Promise<HttpReply> {
  async function answerChallenge(challenge: Challenge): Promise<HttpReply> {
    const { secret, ...credential } = await requireCredential(connection);
    const username = credential.username ?? defaultUsername;
    challenge.useCount += 1;
    const login = { username, secret, clientNonce: connection.createNonce() };
    const authorization = /^\s*digest/i.test(challenge.header)
      ? buildDigestHeader(challenge, request, login)
      : `Basic ${base64.encode(utf8ToBytes(`${username}:${secret}`))}`;
    const headers = { ...request.headers, Authorization: authorization };
    return connection.sendHttpRequest({ ...request, headers });
  }

  const cachedChallenge = lastChallenge.get(connection);
  const firstReply = await (cachedChallenge
    ? answerChallenge(cachedChallenge)
    : connection.sendHttpRequest(request));
  const header = firstReply.headers['www-authenticate'];
  if (firstReply.status !== 401 || header === undefined) return firstReply;

  const challenge = { header, useCount: 0 };
  const reply = await answerChallenge(challenge);
  if (reply.status === 401) {
    lastChallenge.clear(connection);
    throw new MinerError('unauthorized', `host=${connection.host} refused the credential`);
  }
  lastChallenge.set(connection, challenge);
  return reply;
}
