import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs a command-line tool of this project's dependencies offline, and returns its output. */
export function runExpoTool(toolName: string, toolArguments: string[], cwd = PROJECT_ROOT): string {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', toolName), toolArguments, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}
