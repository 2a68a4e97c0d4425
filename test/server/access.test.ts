import { contracts } from '@/domain/contracts';
import * as exported from '@/functions/src';
import { collection } from '@/functions/src/core/store';

import { callAs } from '../support/emulators';
import { addUser } from '../support/people';
import { partsIn } from '../support/tables';

// Who may call what is written out again by hand here, so that a slip in a contract shows.
const parts = partsIn('test/server/access');
const actions = Object.assign({}, ...parts.map((part) => part.actions));
const functions = Object.assign({}, ...parts.map((part) => part.functions));

const callers = { signedOut: undefined };

beforeAll(async () => {
  callers.unregistered = await addUser('member', { registrationComplete: false });
  for (const role of ['member', 'instructor', 'admin']) callers[role] = await addUser(role);
});

test('every exported function has a row that says how it is reached', () => {
  const reachedBy = ({ __endpoint: endpoint }) =>
    ['callable', 'https', 'event', 'schedule'].find((kind) => `${kind}Trigger` in endpoint);
  expect(
    Object.fromEntries(Object.entries(exported).map(([name, fn]) => [name, reachedBy(fn)])),
  ).toEqual(functions);
});

test('every action has a row', () => {
  expect(Object.keys(actions).sort()).toEqual(Object.keys(contracts).sort());
});

// Access is checked before the input, so nonsense gets an allowed caller as far as `invalidInput`.
test.each(Object.entries(actions))(
  '%s is open to %j and to nobody else',
  async (action, allowed) => {
    const admitted = [];
    for (const [name, caller] of Object.entries(callers)) {
      const code = await callAs(caller, action, 'nonsense').catch((error) => error.message);
      expect(['invalidInput', 'signedOut', 'forbidden', 'formsUnsigned']).toContain(code);
      if (code === 'invalidInput') admitted.push(name);
    }
    expect(admitted.sort()).toEqual([...allowed].sort());
  },
);

test('a demoted or deleted user is refused at once, whatever their token says', async () => {
  const admin = await addUser('admin');
  await expect(callAs(admin, 'closeStudio', 'nonsense')).rejects.toThrow('invalidInput');
  await collection('users').doc(admin.id).update({ role: 'member' });
  await expect(callAs(admin, 'closeStudio', 'nonsense')).rejects.toThrow('forbidden');
  await collection('users').doc(admin.id).delete();
  await expect(callAs(admin, 'closeStudio', 'nonsense')).rejects.toThrow('signedOut');
});
