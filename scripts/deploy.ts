import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exportApp } from './lib/export-app';
import { packFunctions, writeSettings } from './lib/pack-functions';
import { firebaseCommand } from './lib/programs';
import { main, run, Stop } from './lib/run';
import { APP_SETTINGS, requireSettings, setting, type SettingName } from './lib/settings';

const FUNCTIONS = 'dist/functions';

function firebase(...args: string[]): Promise<void> {
  return run(...firebaseCommand(...args, '--project', setting('EXPO_PUBLIC_FIREBASE_PROJECT_ID')));
}

/** Through a private file, since other users of the computer can see a command line. */
async function setSecret(name: string, value: string): Promise<void> {
  const folder = await mkdtemp(path.join(tmpdir(), 'denge-'));
  try {
    await writeFile(path.join(folder, name), value);
    await firebase('functions:secrets:set', name, '--data-file', path.join(folder, name));
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** The emulators take no key. */
const KEY: SettingName[] = process.env.FIRESTORE_EMULATOR_HOST
  ? []
  : ['GOOGLE_APPLICATION_CREDENTIALS'];

/** In the order that an empty project needs them. Each is safe to run again. */
const STEPS: Record<string, { needs: SettingName[]; run: () => Promise<void> }> = {
  database: { needs: [], run: () => firebase('deploy', '--only', 'firestore') },
  secrets: {
    needs: ['SMTP_URL'],
    async run() {
      await setSecret('SMTP_URL', setting('SMTP_URL'));
      await setSecret('SIGNING_KEY', randomBytes(32).toString('hex'));
    },
  },
  functions: {
    needs: ['MAIL_FROM'],
    async run() {
      await packFunctions(FUNCTIONS);
      await writeSettings(`${FUNCTIONS}/.env`, { MAIL_FROM: setting('MAIL_FROM') });
      await firebase('deploy', '--only', 'functions');
    },
  },
  admin: {
    needs: [...KEY, 'ADMIN_EMAIL', 'ADMIN_NAME', 'ADMIN_LANGUAGE'],
    async run() {
      const { setUpFirstAdmin } = await import('./setup/first-admin');
      const [email, name] = [setting('ADMIN_EMAIL'), setting('ADMIN_NAME')];
      await setUpFirstAdmin({ email, name, language: setting('ADMIN_LANGUAGE') }, new Date());
    },
  },
  content: {
    needs: KEY,
    async run() {
      await (await import('./setup/load-recipes')).loadStarterRecipes(new Date());
      await (await import('./setup/load-programs')).loadStarterPrograms(new Date());
    },
  },
  web: { needs: APP_SETTINGS, run: () => exportApp('web', 'dist/web') },
  phone: {
    needs: APP_SETTINGS,
    run: () =>
      run('npx', ['expo', 'prebuild', '--clean', '--no-install'], { env: { APP_VARIANT: '' } }),
  },
};

main(async () => {
  const names = Object.keys(STEPS);
  const asked = process.argv.slice(2).flatMap((name) => (name === 'all' ? names : name));
  if (asked.length === 0 || asked.some((name) => !names.includes(name)))
    throw new Stop(`Name the steps to run: all, or any of ${names.join(', ')}.`);

  const steps = Object.entries(STEPS).filter(([name]) => asked.includes(name));
  requireSettings(['EXPO_PUBLIC_FIREBASE_PROJECT_ID', ...steps.flatMap(([, step]) => step.needs)]);
  // The server's code reads this as it loads, which is why the steps import it late.
  process.env.GCLOUD_PROJECT = setting('EXPO_PUBLIC_FIREBASE_PROJECT_ID');
  for (const [name, step] of steps) {
    console.log(`▸ ${name}`);
    await step.run();
  }
});
