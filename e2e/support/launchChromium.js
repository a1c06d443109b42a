import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const ARGUMENTS = [
  '--autoplay-policy=no-user-gesture-required',
  '--disable-background-networking',
  // Software compositing costs far less CPU time than an emulated GPU.
  '--disable-gpu',
  '--no-proxy-server',
  // The rule also covers IP addresses, so nothing but loopback is reachable.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    process.env.PATH.split(delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

/** A profile on disk gives the preview real OPFS storage, which incognito contexts lack. */
export async function launchChromium(profileDirectory, contextOptions) {
  const context = await chromium.launchPersistentContext(profileDirectory, {
    executablePath: findChromium(),
    args: ARGUMENTS,
    ...contextOptions,
  });
  // A running development preview has a proxy that could reach real hosts.
  await context.route(/\/proxy\?url=/, route => route.abort());
  return context;
}
