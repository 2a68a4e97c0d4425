import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';

import { PROJECT_ID } from '@/dev/stack/settings';
import { FUNCTIONS_REGION } from '@/domain/region';
import { collection, readAll } from '@/functions/src/core/store';

import { eraseEverything, FUNCTIONS_URL } from '../support/emulators';

// A stand-in for the Firebase CLI, which only notes what it was asked.
const bin = mkdtempSync(`${tmpdir()}/denge-cli-`);
writeFileSync(
  `${bin}/firebase`,
  `#!/bin/sh\necho "$1 $2 $3 $([ "$3" = --data-file ] && cat "$4")" >> ${bin}/calls\n`,
  { mode: 0o755 },
);
beforeEach(() => writeFileSync(`${bin}/calls`, ''));
afterAll(() => rmSync(bin, { recursive: true }));
const calls = () => readFileSync(`${bin}/calls`, 'utf8').split(/ ?\n/).filter(Boolean);

const deploy = (steps, settings = {}) =>
  promisify(execFile)('node', ['--import', 'tsx', 'scripts/deploy.ts', ...steps], {
    env: {
      ...process.env,
      PATH: `${bin}:${process.env.PATH}`,
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
      SMTP_URL: 'smtps://user:secret@mail.example.com:465',
      ADMIN_EMAIL: ' INFO@EXAMPLE.COM ',
      ADMIN_NAME: 'Nazlı Ergin',
      ADMIN_LANGUAGE: 'TR',
      ...settings,
    },
  });

test('an empty project gets its admin, forms and starter content, once', async () => {
  await eraseEverything();
  await deploy(['admin', 'content']);
  await deploy(['admin', 'content']);

  const [users, ...content] = await Promise.all(
    (['users', 'formTemplates', 'recipes', 'movements', 'programs'] as const).map((name) =>
      readAll(collection(name)),
    ),
  );
  expect(users).toMatchObject([{ email: 'info@example.com', role: 'admin', language: 'tr' }]);
  expect(content.map((records) => records.length)).toEqual([3, 16, 18, 6]);
  const picture = await fetch(`${FUNCTIONS_URL}/media/${content[1][0].imageUrl}?size=card`);
  expect(picture.headers.get('content-type')).toBe('image/webp');
});

test('the database and the secrets come before the functions, all in one region', async () => {
  await deploy(['functions', 'secrets', 'database']);
  expect(calls()).toEqual([
    'deploy --only firestore',
    'functions:secrets:set SMTP_URL --data-file smtps://user:secret@mail.example.com:465',
    expect.stringMatching(/^functions:secrets:set SIGNING_KEY --data-file [0-9a-f]{64}$/),
    'deploy --only functions',
  ]);
  expect(require('@/firebase.json').firestore.location).toBe(FUNCTIONS_REGION);
});

test('wrong settings are named before anything is deployed', async () => {
  await expect(
    deploy(['database', 'secrets', 'admin'], { SMTP_URL: 'mail.example.com', ADMIN_EMAIL: '' }),
  ).rejects.toThrow('Set or correct SMTP_URL, ADMIN_EMAIL.');
  expect(calls()).toEqual([]);
});
