import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** Without these, Expo contacts its servers and advertises itself on the local network. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function spawnExpo(expoArguments: string[], environment = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    // NativeWind's Tailwind process finds its configuration only in the working directory.
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function runExpo(expoArguments: string[]): Promise<void> {
  const [exitCode] = (await once(spawnExpo(expoArguments), 'exit')) as [number | null];
  if (exitCode !== 0)
    throw new Error(`expo ${expoArguments.join(' ')} failed: exitCode=${exitCode}`);
}
