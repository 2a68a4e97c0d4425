import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/stack/requirements';
import { LOOPBACK, serverEnv, TEST_PORTS } from './dev/stack/settings';

Object.assign(process.env, serverEnv(TEST_PORTS));

/** The Firestore emulator can leave a listener stale when a write arrives while it reconnects. */
const BROWSER_TEST_RETRIES = 1;

export default defineConfig({
  // All tests share one studio, and some erase it.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://${LOOPBACK}:${TEST_PORTS.app}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Istanbul',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--font-render-hinting=none',
        '--disable-background-networking',
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`,
      ],
    },
  },
  projects: [
    {
      name: 'browser',
      testDir: 'test/browser',
      testIgnore: '*.alone.spec.ts',
      retries: BROWSER_TEST_RETRIES,
    },
    {
      name: 'browser-alone',
      testDir: 'test/browser',
      testMatch: '*.alone.spec.ts',
      retries: BROWSER_TEST_RETRIES,
    },
    { name: 'bench', testDir: 'test/bench', timeout: 1_200_000 },
    { name: 'screens-light-en-390', testDir: 'test/screens' },
    {
      name: 'screens-dark-tr-320',
      testDir: 'test/screens',
      use: { viewport: { width: 320, height: 640 }, locale: 'tr-TR', colorScheme: 'dark' },
    },
  ],
});
