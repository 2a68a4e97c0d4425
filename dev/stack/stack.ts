import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { exportApp, type ExportOptions } from '@/scripts/lib/export-app';
import { run } from '@/scripts/lib/run';

import { type EmulatorOptions, startEmulators } from './emulators';
import type { Ports } from './ports';
import { LOCAL_APP_ENV, LOOPBACK, serverEnv } from './settings';
import { startMailbox } from '../mailbox/mailbox';

/** The mailbox and the emulators. */
export async function startBackEnd(options: EmulatorOptions): Promise<{ stopped: Promise<never> }> {
  await startMailbox(options.ports);
  return startEmulators(options);
}

export function buildWebApp(
  stackOptions: EmulatorOptions,
  exportOptions: Omit<ExportOptions, 'env'>,
): Promise<void> {
  const outputDirectory = path.join(stackOptions.folder, 'web');
  return exportApp('web', outputDirectory, { ...exportOptions, env: LOCAL_APP_ENV });
}

export async function serveWebApp({ folder, ports }: EmulatorOptions): Promise<void> {
  const files = sirv(path.join(folder, 'web'), { single: true, dev: true, etag: true });
  await once(createServer(files).listen(ports.app, LOOPBACK), 'listening');
}

export function loadDemoStudio(ports: Ports): Promise<void> {
  return run('node', ['--import', 'tsx', 'dev/demo/load.ts'], {
    env: serverEnv(ports),
    quiet: true,
  });
}
