import { exportApp } from '@/scripts/lib/export-app';
import { run, Stop } from '@/scripts/lib/run';

import { type EmulatorOptions, installServerCode } from './stack/emulators';
import {
  installChromiumIfMissing,
  isPortFree,
  requireFreePorts,
  requireJava,
} from './stack/requirements';
import { SAMPLE_PROJECT, TEST_PORTS } from './stack/settings';
import { mainWithStack } from './stack/shutdown';
import { buildWebApp, serveWebApp, startBackEnd } from './stack/stack';

const stack: EmulatorOptions = { folder: '.local/test', ports: TEST_PORTS };
const [task = 'all', ...args] = process.argv.slice(2);

const npx = (...command: string[]): Promise<void> => run('npx', command);

async function startStack(): Promise<{ stopped: Promise<never> }> {
  requireJava();
  await requireFreePorts(TEST_PORTS);
  await serveWebApp(stack);
  return startBackEnd(stack);
}

/** Takes the stack that `npm run test:stack` keeps running, if there is one. */
async function ensureStack(): Promise<unknown> {
  return (await isPortFree(TEST_PORTS.hub)) ? startStack() : installServerCode(stack);
}

/** DENGE_BUILD=quick leaves out tree shaking; DENGE_BUILD=skip keeps the last build. */
async function buildForBrowser(): Promise<void> {
  if (process.env.DENGE_BUILD === 'skip') return;
  await buildWebApp(stack, { treeShake: process.env.DENGE_BUILD !== 'quick' });
}

async function inBrowser(...playwrightArgs: string[]): Promise<void> {
  await Promise.all([ensureStack(), installChromiumIfMissing(), buildForBrowser()]);
  await npx('playwright', 'test', ...playwrightArgs, ...args);
}

const emulatorTests = (): Promise<void> =>
  npx('jest', '--runInBand', ...args, '--selectProjects', 'emulators');

async function step(name: string, work: () => Promise<unknown>): Promise<void> {
  console.log(`\n▸ ${name}`);
  const started = Date.now();
  await work();
  console.log(`✓ ${name} (${Math.round((Date.now() - started) / 1000)} s)`);
}

async function checkSource(): Promise<void> {
  await step('Format, lint and types', () =>
    Promise.all([
      npx('prettier', '--check', '.'),
      npx('eslint', '--max-warnings', '0'),
      npx('tsc', '--noEmit'),
    ]),
  );
  await step('Unit and component tests', () =>
    npx('jest', '--selectProjects', 'unit', 'ios', 'android'),
  );
}

async function checkBuilds(): Promise<void> {
  await step('Web build and Chromium', () =>
    Promise.all([buildWebApp(stack, { minify: false }), installChromiumIfMissing()]),
  );
  await step('Emulators', ensureStack);
  await Promise.all([
    step('Rules and server tests', emulatorTests),
    step('iOS and Android bundles', () =>
      exportApp('phone', '.local/test/phone', {
        env: SAMPLE_PROJECT,
        treeShake: false,
        minify: false,
        bytecode: false,
      }),
    ),
  ]);
}

const TASKS: Record<string, () => Promise<unknown>> = {
  async all() {
    // Babel makes much short-lived garbage; with more room it is collected far less often.
    process.env.NODE_OPTIONS ??= '--max-semi-space-size=128';
    await Promise.all([checkSource(), checkBuilds()]);
    await step('Browser tests', () => npx('playwright', 'test', '--project=browser*'));
    await step('Release checks', () => npx('jest', '--runInBand', '--selectProjects', 'release'));
  },
  browser: () => inBrowser('--project=browser*'),
  screens: () => inBrowser('--project=screens-*'),
  bench: () => inBrowser('--project=bench'),
  server: () => ensureStack().then(emulatorTests),
  async stack() {
    const { stopped } = await startStack();
    console.log('The test stack is running. Ctrl-C stops it.');
    await stopped;
  },
};

mainWithStack(TASKS[task] ?? (() => Promise.reject(new Stop(`There is no task named ${task}.`))));
