import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { EXPO_ENV } from '@/scripts/lib/export-app';

import type { EmulatorOptions } from './stack/emulators';
import { APP_PORT, portsFor } from './stack/ports';
import { requireFreePorts, requireJava } from './stack/requirements';
import { LOCAL_APP_ENV, LOOPBACK } from './stack/settings';
import { mainWithStack, stopOnExit } from './stack/shutdown';
import { buildWebApp, loadDemoStudio, serveWebApp, startBackEnd } from './stack/stack';

const { values: flags } = parseArgs({
  options: { reset: { type: 'boolean' }, watch: { type: 'boolean' }, phone: { type: 'boolean' } },
});

const FOLDER = '.local/studio';
const DATA = `${FOLDER}/data`;
const DEMO_LOADED = `${FOLDER}/demo-loaded`;
const ports = portsFor(APP_PORT);
const stack: EmulatorOptions = {
  folder: FOLDER,
  dataFolder: DATA,
  ports,
  host: flags.phone ? '0.0.0.0' : LOOPBACK,
};

async function startStudio(): Promise<{ stopped: Promise<never> }> {
  const firstRun = !existsSync(DATA) || !existsSync(DEMO_LOADED);
  // A first run that was cut short leaves half a studio.
  if (firstRun)
    await Promise.all(
      [DATA, DEMO_LOADED].map((left) => rm(left, { recursive: true, force: true })),
    );
  const backEnd = await startBackEnd(stack);
  if (firstRun) {
    console.log('Loading the demo studio…');
    await loadDemoStudio(ports);
    await writeFile(DEMO_LOADED, '');
  }
  return backEnd;
}

function runExpoServer(): Promise<unknown> {
  const expo = spawn(
    'npx',
    ['expo', 'start', '--port', String(ports.app), flags.phone ? '--lan' : '--localhost'],
    {
      env: {
        ...process.env,
        ...EXPO_ENV,
        ...LOCAL_APP_ENV,
        NODE_OPTIONS: '--dns-result-order=ipv4first',
      },
      stdio: ['ignore', 'inherit', 'inherit'],
      detached: true,
    },
  );
  stopOnExit(expo);
  return once(expo, 'close');
}

mainWithStack(async () => {
  await requireFreePorts(ports);
  if (flags.reset) {
    await rm(FOLDER, { recursive: true, force: true });
    return console.log('The local studio is erased. `npm start` loads a fresh one.');
  }

  requireJava();
  const prebuilt = !flags.watch && !flags.phone;
  console.log('Starting Denge. The first run takes a few minutes…');
  const [{ stopped }] = await Promise.all([
    startStudio(),
    prebuilt && buildWebApp(stack, { treeShake: false }),
  ]);
  if (prebuilt) await serveWebApp(stack);

  console.log(`
  App                    http://${LOOPBACK}:${ports.app}
  Test logins and codes  http://${LOOPBACK}:${ports.mailbox}

Ctrl-C saves the data and stops everything.`);
  await (prebuilt ? stopped : Promise.race([stopped, runExpoServer()]));
});
