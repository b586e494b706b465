import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createTcpTransport } from './tcpTransport';

// The library's own JavaScript runs here; only its native module is a mock.
const nativeSockets = {
  connect: jest.fn(),
  write: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.TcpSockets = nativeSockets;
const { createConnection } = jest.requireActual('react-native-tcp-socket');

function startRequest(operatingSystem: string = Platform.OS) {
  jest.clearAllMocks();
  const controller = new AbortController();
  const receivedBytes: number[] = [];
  const completion = createTcpTransport(createConnection, operatingSystem).send({
    host: '127.0.0.1',
    port: 4028,
    payload: 'summary',
    connectTimeoutMs: 800,
    signal: controller.signal,
    onConnect() {},
    onData: (chunk) => receivedBytes.push(...chunk),
  });
  const [id] = nativeSockets.connect.mock.lastCall;
  const emitNativeEvent = (name: string, fields = {}) =>
    DeviceEventEmitter.emit(name, { id, connection: {}, ...fields });
  return { controller, receivedBytes, completion, emitNativeEvent };
}

describe('tcpTransport on react-native-tcp-socket', () => {
  it.each(['end', 'close'])('exchanges bytes until the %s event', async (eventName) => {
    const { receivedBytes, completion, emitNativeEvent } = startRequest();

    emitNativeEvent('connect');
    emitNativeEvent('data', { data: btoa('\x01\x02') });
    emitNativeEvent(eventName);
    await completion;

    expect(nativeSockets.write.mock.calls.map(([, data]) => atob(data))).toEqual(['summary']);
    expect(receivedBytes).toEqual([1, 2]);
    expect(nativeSockets.destroy).toHaveBeenCalledTimes(1);
  });

  it('rejects and destroys the socket when the connect fails', async () => {
    const { completion, emitNativeEvent } = startRequest();

    emitNativeEvent('error', { error: 'Connection refused' });

    await expect(completion).rejects.toThrow('Connection refused');
    expect(nativeSockets.destroy).toHaveBeenCalledTimes(1);
  });

  it('destroys a connecting socket at the abort on iOS', () => {
    startRequest('ios').controller.abort();

    expect(nativeSockets.destroy).toHaveBeenCalledTimes(1);
  });

  it.each(['connect', 'error'])(
    'destroys an aborted socket only after the %s event on Android',
    async (eventName) => {
      const { controller, completion, emitNativeEvent } = startRequest('android');

      controller.abort();
      await completion;
      expect(nativeSockets.destroy).not.toHaveBeenCalled();
      emitNativeEvent(eventName);

      expect(nativeSockets.destroy).toHaveBeenCalledTimes(1);
      expect(nativeSockets.write).not.toHaveBeenCalled();
    },
  );
});
