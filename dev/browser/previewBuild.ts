import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { DEV_DIRECTORY, runExpo } from '../node/expoCli';
import { LOOPBACK_HOST } from '../simulators/minerServers';

const BUILD_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.wasm': 'application/wasm',
};

/** Serves a production build of the dev entry, or uses the running preview at `PREVIEW_URL`. */
export async function servePreviewBuild(): Promise<{ url: string; closeServer(): void }> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, closeServer() {} };
  await runExpo(['export', '--platform', 'web', '--output-dir', BUILD_DIRECTORY, DEV_DIRECTORY]);

  const server = http.createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = path.join(BUILD_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    readFile(filePath).then(
      (content) => response.writeHead(200, { 'Content-Type': contentType }).end(content),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://${LOOPBACK_HOST}:${port}`, closeServer: () => void server.close() };
}
