import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { runExpo } from '../node/expoCli';

// Exports the production entry for both phones, and checks which source files each bundle holds.

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test)\/|^\/?src\/.*\.test\.tsx?$/;
const REQUIRED_SOURCE = 'src/platform/native/tcpTransport.ts';
/** The Hermes compiler ships for x86-64 only on Linux. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

function readBundleSources(outputDirectory: string, platform: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .map(
      (name) =>
        JSON.parse(readFileSync(path.join(directory, name), 'utf8')) as { sources: string[] },
    )
    .flatMap(({ sources }) => sources);
}

function checkBundle(platform: string, sources: string[]): void {
  if (!sources.some((source) => source.replace(/^\//, '') === REQUIRED_SOURCE)) {
    throw new Error(`The bundle of platform=${platform} lacks source=${REQUIRED_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The bundle of platform=${platform} holds sources=${forbiddenSources.join()}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

async function checkBundles(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'hashhearth-bundles-'));
  try {
    await runExpo([
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ]);
    for (const platform of PLATFORMS)
      checkBundle(platform, readBundleSources(outputDirectory, platform));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

void checkBundles();
