import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { packFunctions } from '@/scripts/lib/pack-functions';

const folder = mkdtempSync(`${tmpdir()}/denge-functions-`);

beforeAll(async () => {
  await packFunctions(folder);
  execFileSync('npm', ['install', '--prefer-offline', '--no-audit'], {
    cwd: folder,
    stdio: 'pipe',
  });
}, 300_000);
afterAll(() => rmSync(folder, { recursive: true }));

/** With no secrets. Should it get further than it may, it finds only the emulators. */
function runThere(script) {
  const env = { ...process.env, SMTP_URL: '', SIGNING_KEY: '', MAIL_FROM: '' };
  return execFileSync('node', ['-e', script], { cwd: folder, env, encoding: 'utf8' }).trim();
}

test('the folder installs and loads outside the checkout, with all that it loads later', () => {
  const script = `
    const names = Object.keys(require('./package.json').dependencies).filter((name) => !/fonts/.test(name));
    require.resolve('@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf');
    Promise.all(names.map((name) => import(name))).then(() => console.log(typeof require('.').api));`;
  expect(runThere(script)).toBe('function');
});

test.each(['api', 'requestSignInCode', 'verifySignInCode'])(
  '%s refuses to run without its secrets',
  (name) => {
    const script = `require('.').${name}.run({ data: {} }).catch((error) => console.log(error.message))`;
    expect(runThere(script)).toBe('The setting SIGNING_KEY is missing.');
  },
);

test('it holds no local value to fall back on', () => {
  expect(readFileSync(`${folder}/lib/index.js`, 'utf8')).not.toMatch(
    /denge\.test|demo-denge|for local runs/,
  );
});
