import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

import { findProgram } from '@/scripts/lib/programs';
import { run, Stop } from '@/scripts/lib/run';

import type { Ports } from './ports';
import { LOOPBACK } from './settings';

export function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const probe = createServer()
      .once('error', () => resolve(false))
      .listen(port, LOOPBACK, () => probe.close(() => resolve(true)));
  });
}

export async function requireFreePorts(ports: Ports): Promise<void> {
  for (const port of Object.values(ports)) {
    if (!(await isPortFree(port))) {
      throw new Stop(
        `Port ${port} is busy: stop the program that uses it (lsof -i :${port}) and run this again.`,
      );
    }
  }
}

export function requireJava(): void {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Stop(
      'Java is missing: install Java 17 or newer, which the Firestore emulator needs, and run this again.',
    );
  }
}

/** Undefined leaves the choice to Playwright, which then takes its own build. */
export function findChromium(): string | undefined {
  const names = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
  return process.env.CHROMIUM ?? findProgram(...names);
}

export async function installChromiumIfMissing(): Promise<void> {
  if (findChromium()) return;
  if (process.getuid?.() !== 0 || !findProgram('apt-get'))
    return run('npx', ['playwright', 'install', 'chromium']);
  console.log('Installing Chromium…');
  const options = { env: { DEBIAN_FRONTEND: 'noninteractive' }, quiet: true };
  await run('apt-get', ['update'], options);
  await run('apt-get', ['install', '-y', 'chromium-headless-shell'], options);
}
