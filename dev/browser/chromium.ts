import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap((name) => directories.map((entry) => path.join(entry, name))).find(
      existsSync,
    );
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // No name but localhost resolves, so the browser's own services reach nothing.
    args: [
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  });
}
