import { readFileSync } from 'node:fs';

import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { ACTORS, OPERATIONS } from './row';
import { partsIn } from '../support/tables';

const rules = readFileSync('firestore.rules', 'utf8');
const rows = partsIn('test/rules/rows').flat();
const ROLES = { owner: 'member', otherMember: 'member', instructor: 'instructor', admin: 'admin' };

let environment;
let server;
let releaseServer;
const clients = {};

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-denge-rules',
    firestore: { rules },
  });
  await environment.clearFirestore();
  clients.signedOut = environment.unauthenticatedContext().firestore();
  for (const [uid, role] of Object.entries(ROLES)) {
    clients[uid] = environment.authenticatedContext(uid, { role }).firestore();
  }
  void environment.withSecurityRulesDisabled((context) => {
    server = context.firestore();
    return new Promise((resolve) => (releaseServer = resolve));
  });
});

beforeEach(() =>
  Promise.all(Object.entries(ROLES).map(([uid, role]) => server.doc(`users/${uid}`).set({ role }))),
);

afterAll(async () => {
  releaseServer();
  await environment.cleanup();
});

const pathOf = (row) => `${row.collection}/${row.id ?? 'sample'}`;
const documentOf = (row) => ({ ...row.record, schemaVersion: 1 });
const fromServer = { source: 'server' };

const ATTEMPTS = {
  get: (db, row) => db.doc(pathOf(row)).get(fromServer),
  list: (db, row) =>
    (row.listBy ?? [])
      .reduce(
        (query, field) => query.where(field, '==', row.record[field]),
        db.collection(row.collection),
      )
      .get(fromServer),
  create: (db, row, fields) => db.doc(pathOf(row)).set({ ...documentOf(row), ...fields }),
  update: (db, row, fields) => db.doc(pathOf(row)).update(fields ?? row.change ?? row.record),
  delete: (db, row) => db.doc(pathOf(row)).delete(),
};

async function isAllowed(actor, operation, row, fields?) {
  const stored = server.doc(pathOf(row));
  await (operation === 'create' ? stored.delete() : stored.set(documentOf(row)));
  try {
    await ATTEMPTS[operation](clients[actor], row, fields);
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

test('every collection in the rules has a row', () => {
  const named = [...rules.matchAll(/match \/([^/\s]+)/g)]
    .map(([, name]) => name)
    .filter((name) => name !== 'databases');
  expect(rows.map((row) => row.collection)).toEqual(expect.arrayContaining(named));
});

describe.each(rows.map((row) => [`${row.collection} ${row.about ?? ''}`.trim(), row]))(
  '%s',
  (_name, row) => {
    test.each(OPERATIONS)('%s', async (operation) => {
      const group = ['get', 'list'].includes(operation) ? 'read' : 'write';
      const expected = row.allow[operation] ?? row.allow[group] ?? [];
      const allowed = [];
      for (const actor of ACTORS) if (await isAllowed(actor, operation, row)) allowed.push(actor);
      expect(allowed).toEqual(ACTORS.filter((actor) => expected.includes(actor)));
    });

    for (const fields of row.forged ?? []) {
      test(`refuses ${JSON.stringify(fields).slice(0, 70)}`, async () => {
        expect(await isAllowed('owner', 'create', row, fields)).toBe(false);
        expect(await isAllowed('owner', 'update', row, fields)).toBe(false);
      });
    }
  },
);

describe('a token that is out of date', () => {
  const booking = 'bookings/stale-token';
  beforeEach(() => server.doc(booking).set({ memberId: 'owner', instructorId: 'instructor' }));

  test.each(['admin', 'instructor'])('a demoted %s loses access at once', async (uid) => {
    await assertSucceeds(clients[uid].doc(booking).get(fromServer));
    await server.doc(`users/${uid}`).update({ role: 'member' });
    await assertFails(clients[uid].doc(booking).get(fromServer));
  });

  test.each(['owner', 'admin'])('a deleted %s loses access at once', async (uid) => {
    await assertSucceeds(clients[uid].doc(booking).get(fromServer));
    await server.doc(`users/${uid}`).delete();
    await assertFails(clients[uid].doc(booking).get(fromServer));
    await assertFails(clients[uid].collection('classSessions').get(fromServer));
  });
});
