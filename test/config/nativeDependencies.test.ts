import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runExpoTool } from './expoTools';

const TCP_MODULE_PATH =
  'node_modules/react-native-tcp-socket/android/src/main/java/com/asterinet/react/tcpsocket/TcpSocketModule.java';

function runAutolinking(command: string, platform: string) {
  return JSON.parse(
    runExpoTool('expo-modules-autolinking', [command, '--platform', platform, '--json']),
  );
}

describe('native dependencies', () => {
  it('patches react-native-tcp-socket to connect on a cached thread pool', () => {
    const source = readFileSync(path.join(PROJECT_ROOT, TCP_MODULE_PATH), 'utf8');

    expect(source).toContain('executorService = Executors.newCachedThreadPool()');
  });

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
