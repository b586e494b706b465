import { systemClock } from '../../src/platform/clock';
import { startBridge } from '../bridge/bridgeServer';
import { createDemoLan } from '../demo/createDemoLan';
import { DEV_DIRECTORY, spawnExpo } from '../node/expoCli';

const previewPort = process.env.PORT ?? '8081';

async function startPreview(): Promise<void> {
  const lan = createDemoLan(systemClock);
  const bridge = await startBridge(lan);
  console.log(`${lan.miners.length} simulated miners are running on loopback.`);
  console.log(`Preview: http://localhost:${previewPort} (the first load takes up to a minute)`);

  const expo = spawnExpo(['start', DEV_DIRECTORY, '--localhost', '--port', previewPort], {
    EXPO_PUBLIC_BRIDGE_PORT: String(bridge.port),
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());
}

void startPreview();
