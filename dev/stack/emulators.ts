import { spawn } from 'node:child_process';
import { createWriteStream, existsSync } from 'node:fs';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { packFunctions, writeSettings } from '@/scripts/lib/pack-functions';
import { firebaseCommand } from '@/scripts/lib/programs';
import { Stop } from '@/scripts/lib/run';

import type { Ports } from './ports';
import { LOCAL_PARAMS, localSecrets, LOOPBACK, PROJECT_ID } from './settings';
import { stopOnExit } from './shutdown';

export interface EmulatorOptions {
  /** Holds the packed functions, the settings and the logs. */
  folder: string;
  ports: Ports;
  /** Where data is kept between runs; without it every run starts empty. */
  dataFolder?: string;
  /** The address that Auth, Firestore and Functions listen on. */
  host?: string;
}

/** A running emulator notices these files change, and loads them again. */
export async function installServerCode({ folder, ports }: EmulatorOptions): Promise<void> {
  const functions = path.join(folder, 'functions');
  await packFunctions(functions, '20');
  await writeSettings(path.join(functions, '.secret.local'), localSecrets(ports));
  await writeSettings(path.join(functions, '.env.local'), LOCAL_PARAMS);
  await copyFile('firestore.rules', path.join(folder, 'firestore.rules'));
}

function firebaseConfig({ ports, host = LOOPBACK }: EmulatorOptions): object {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Resolves when the emulators are ready. `stopped` rejects if they later end by themselves. */
export async function startEmulators(
  options: EmulatorOptions,
): Promise<{ stopped: Promise<never> }> {
  const { folder, dataFolder } = options;
  // The CLI finds a project's running emulators through a file in TMPDIR; each stack needs its own.
  const temporary = path.resolve(folder, 'tmp');
  await mkdir(temporary, { recursive: true });
  await installServerCode(options);
  await writeFile(path.join(folder, 'firebase.json'), JSON.stringify(firebaseConfig(options)));

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (dataFolder) args.push('--export-on-exit', path.resolve(dataFolder));
  if (dataFolder && existsSync(dataFolder)) args.push('--import', path.resolve(dataFolder));

  const child = spawn(...firebaseCommand(...args), {
    cwd: folder,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      TMPDIR: temporary,
      // Keeps the CLI from asking the internet for updates and announcements.
      CI: 'true',
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    },
  });
  stopOnExit(child);

  const logFile = path.join(folder, 'emulators.log');
  const log = createWriteStream(logFile);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });

  const stopped = new Promise<never>((_, reject) => {
    child.once('close', () => reject(new Stop(`The emulators stopped. See ${logFile}`)));
  });
  const ready = new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('Failed to load function definition'))
        reject(new Stop(`The functions did not load. See ${logFile}`));
      if (line.includes('All emulators ready')) resolve();
    });
  });
  await Promise.race([ready, stopped]);
  return { stopped };
}
