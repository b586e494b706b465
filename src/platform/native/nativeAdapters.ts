import { fetch as streamingFetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';

import type { PlatformAdapters } from '../adapters';
import { systemClock } from '../clock';
import { appLifecycle } from './appLifecycle';
import { backgroundScheduler } from './backgroundTask';
import { openDatabase } from './database';
import { deviceInfo } from './deviceInfo';
import { createDisplay } from './display';
import { fileExchange } from './fileExchange';
import { haptics } from './haptics';
import { createHttpTransport } from './httpTransport';
import { networkMonitor } from './networkMonitor';
import { notifier } from './notifier';
import { secretStore } from './secretStore';
import { createSoundPlayer } from './soundPlayer';
import { createSystemAdapters } from './systemAdapters';
import { createTcpTransport } from './tcpTransport';

export function createNativeAdapters(): PlatformAdapters {
  return {
    http: createHttpTransport(streamingFetch),
    tcp: createTcpTransport(TcpSocket.createConnection, Platform.OS),
    clock: systemClock,
    random: { createUuid: randomUUID },
    openDatabase,
    secrets: secretStore,
    network: networkMonitor,
    lifecycle: appLifecycle,
    notifier,
    files: fileExchange,
    background: backgroundScheduler,
    sound: createSoundPlayer(),
    haptics,
    display: createDisplay(),
    device: deviceInfo,
    ...createSystemAdapters(systemClock),
  };
}
