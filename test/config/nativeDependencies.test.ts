import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runExpoTool } from './expoTools';

function readTcpSocketSource(filePath: string) {
  const packageDirectory = path.join(PROJECT_ROOT, 'node_modules/react-native-tcp-socket');
  return readFileSync(path.join(packageDirectory, filePath), 'utf8');
}

function runAutolinking(command: string, platform: string) {
  return JSON.parse(
    runExpoTool('expo-modules-autolinking', [command, '--platform', platform, '--json']),
  );
}

describe('native dependencies', () => {
  it('patches react-native-tcp-socket to connect on a cached thread pool', () => {
    const source = readTcpSocketSource(
      'android/src/main/java/com/asterinet/react/tcpsocket/TcpSocketModule.java',
    );

    expect(source).toContain('executorService = Executors.newCachedThreadPool()');
  });

  it.each(['ios/TcpSockets.m', 'ios/TcpSocketClient.m'])(
    'runs %s on the main queue',
    (filePath) => {
      expect(readTcpSocketSource(filePath)).toMatch(
        /methodQueue \{\s+return dispatch_get_main_queue\(\);/,
      );
    },
  );

  it.each(['apple', 'android'])('links the local module on %s', (platform) => {
    expect(runAutolinking('resolve', platform).modules).toContainEqual(
      expect.objectContaining({ packageName: 'home-network' }),
    );
  });

  it('links react-native-cloud-storage on iOS only', () => {
    const isLinked = (platform: string) =>
      'react-native-cloud-storage' in runAutolinking('react-native-config', platform).dependencies;

    expect({ ios: isLinked('ios'), android: isLinked('android') }).toEqual({
      ios: true,
      android: false,
    });
  });
});
