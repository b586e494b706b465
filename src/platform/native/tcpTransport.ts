import type { TcpTransport } from '../transports';

interface TcpSocket {
  on(event: 'data', listener: (chunk: Uint8Array | string) => void): unknown;
  on(event: 'error', listener: (error: Error) => void): unknown;
  on(event: 'end' | 'close', listener: () => void): unknown;
  write(payload: string): unknown;
  destroy(): unknown;
}

export type ConnectSocket = (
  options: { host: string; port: number; connectTimeout: number },
  onConnect: () => void,
) => TcpSocket;

/** iOS truncates `connectTimeout` to whole seconds, and 0 fails at once. */
function getConnectTimeoutMs(timeoutMs: number, operatingSystem: string): number {
  return operatingSystem === 'ios' ? Math.ceil(timeoutMs / 1000) * 1000 : timeoutMs;
}

/** `connectSocket` is react-native-tcp-socket's on the phone, and Node's in the probe and tests. */
export function createTcpTransport(
  connectSocket: ConnectSocket,
  operatingSystem: string,
): TcpTransport {
  return {
    send: (request) =>
      new Promise((resolve, reject) => {
        let isSettled = false;
        // On Android, a destroy() that overtakes its connect is lost, and the library ignores a
        // second one. The open socket would block a miner that serves one client at a time.
        // A failed connect needs no call: the library destroys the socket after `connectTimeout`.
        let canDestroy = operatingSystem !== 'android';
        const connectTimeout = getConnectTimeoutMs(request.connectTimeoutMs, operatingSystem);
        const options = { host: request.host, port: request.port, connectTimeout };

        const socket = connectSocket(options, () => {
          canDestroy = true;
          if (isSettled) {
            socket.destroy();
            return;
          }
          request.onConnect();
          socket.write(request.payload);
        });

        // end() is never called: on Android it closes both directions.
        function closeSocket(error?: Error) {
          if (isSettled) return;
          isSettled = true;
          if (canDestroy) socket.destroy();
          if (error) reject(error);
          else resolve();
        }

        // Chunks are strings only after setEncoding(), which corrupts a split UTF-8 character.
        socket.on('data', (chunk) => request.onData(chunk as Uint8Array));
        socket.on('error', closeSocket);
        socket.on('end', () => closeSocket());
        socket.on('close', () => closeSocket());
        request.signal.addEventListener('abort', () => closeSocket());
      }),
  };
}
