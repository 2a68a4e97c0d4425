import fc from 'fast-check';

import { Refusal } from '@/domain/refusal';

import { Queue } from './queue';
import { withWrites } from '../live/source';

const collection = 'waterEntries';
const set = (id, fields) => ({ kind: 'set', collection, id, fields });
const update = (id, fields) => ({ kind: 'update', collection, id, fields });
const remove = (id) => ({ kind: 'delete', collection, id });
const apply = (records, ...writes) => withWrites({ collection }, records, writes);
const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** A device's store and a server, with every request held until the test answers it. */
class World {
  disk = new Map();
  diskFails = false;
  online = true;
  server = [];
  requests = [];
  state;
  queue;

  /** Starts the app, as after being killed: only the disk is left. */
  start() {
    this.queue?.close();
    this.requests = [];
    const onDisk = async (work) => {
      if (this.diskFails) throw new Error('database or disk is full');
      return work();
    };
    this.queue = new Queue({
      load: () => onDisk(() => [...this.disk.values()].flatMap((lane) => JSON.parse(lane))),
      store: (key, lane) =>
        onDisk(() =>
          lane.length > 0 ? this.disk.set(key, JSON.stringify(lane)) : this.disk.delete(key),
        ),
      canSend: () => this.online,
      send: (item) =>
        new Promise((resolve, reject) => this.requests.push({ item, resolve, reject })),
      onDelivered: () => {},
      onChange: (state) => (this.state = state),
    });
    return this.queue.flush();
  }

  async answer(outcome, index = 0) {
    const [request] = this.requests.splice(index % this.requests.length, 1);
    if (!request) return;
    if (['taken', 'replyLost'].includes(outcome)) this.server = apply(this.server, request.item);
    if (outcome === 'taken') request.resolve();
    else request.reject(new Refusal(outcome === 'refused' ? 'forbidden' : 'unreachable'));
    await wait();
  }

  async drain() {
    this.online = true;
    await this.queue.flush();
    while (this.requests.length > 0) await this.answer('taken');
  }

  refused() {
    return this.state.items.filter((item) => item.refusal);
  }
}

let world;

beforeEach(() => {
  jest.useFakeTimers();
  world = new World();
  return world.start();
});

test('three glasses offline, one removed, and the queue sent twice make 500 ml', async () => {
  world.online = false;
  for (const id of ['a', 'b', 'c']) await world.queue.add(set(id, { ml: 250 }));
  await world.queue.add(remove('c'));
  const unsent = new Map(world.disk);
  await world.drain();
  world.disk = unsent;
  await world.start();
  await world.drain();

  expect(world.server.map(({ ml }) => ml)).toEqual([250, 250]);
  expect(world.disk.size).toBe(0);
});

test('a write waits for the one under way to its document, and for no other', async () => {
  await world.queue.add(set('a', { ml: 1 }));
  await world.queue.add(set('a', { ml: 2 }));
  await world.queue.add(set('b', { ml: 3 }));
  expect(world.requests.map(({ item }) => item.fields.ml)).toEqual([1, 3]);
  await world.drain();
  expect(world.server.map(({ ml }) => ml)).toEqual([2, 3]);
});

test('a refused write blocks nothing, outlasts a restart, and undoes nothing when retried', async () => {
  world.server = [{ id: 'a' }];
  await world.queue.add(update('a', { name: 'old', phone: '1' }));
  await world.answer('refused');
  await world.queue.add(update('a', { name: 'new' }));
  await world.start();
  await world.drain();
  expect(world.server).toEqual([{ id: 'a', name: 'new' }]);

  await world.queue.retry(world.refused()[0]);
  await world.drain();
  expect(world.server).toEqual([{ id: 'a', name: 'new', phone: '1' }]);
});

test('a reply that comes after sign-out is not shown, and nothing more is sent', async () => {
  await world.queue.add(update('a', { name: 'x' }));
  await world.queue.add(update('a', { phone: '1' }));
  world.queue.close();
  world.state = 'the next account’s';
  await world.answer('taken');

  expect(world.state).toBe('the next account’s');
  expect(world.requests).toEqual([]);
  await expect(world.queue.add(set('b', {}))).rejects.toThrow('signedOut');
});

test('a write that the device cannot store is reported, not shown and not sent', async () => {
  world.diskFails = true;
  await expect(world.queue.add(set('a', { ml: 1 }))).rejects.toThrow('deviceStoreFailed');
  expect(world.state).toEqual({ items: [], storeFailed: true });
  expect(world.requests).toEqual([]);
});

test('what could not be read at the start is read before the next write', async () => {
  await world.queue.add(set('a', { ml: 1 }));
  world.diskFails = true;
  await expect(world.start()).rejects.toThrow('deviceStoreFailed');
  world.diskFails = false;
  await world.queue.add(update('a', { date: 'today' }));
  await world.drain();
  expect(world.server).toEqual([{ id: 'a', ml: 1, date: 'today' }]);
});

test('a held delete can be undone with the photo still to upload, and goes when its time is up', async () => {
  const pictures = ['photo'];
  world.online = false;
  await world.queue.add({ ...set('a', { photoUrl: 'photo' }), pictures });
  await world.queue.add(remove('a'), 10_000);
  await world.queue.add(remove('b'), 10_000);
  await world.drain();
  expect(world.state.items).toHaveLength(2);

  await world.queue.add(set('a', { photoUrl: 'photo' }));
  await wait(10_000);
  expect(world.requests.map(({ item }) => item)).toMatchObject([
    { kind: 'set', id: 'a', pictures },
    { kind: 'delete', id: 'b' },
  ]);
});

const MISHAPS = {
  none: () => {},
  taken: (pick) => world.answer('taken', pick),
  replyLost: (pick) => world.answer('replyLost', pick),
  requestLost: (pick) => world.answer('requestLost', pick),
  refused: (pick) => world.answer('refused', pick),
  retried: () => world.refused()[0] && world.queue.retry(world.refused()[0]),
  cutOff: () => (world.online = false),
  reconnected: () => world.drain(),
  timePasses: (pick) => wait(pick * 100),
  killed: () => world.start(),
  killedBeforeTheReply: () => {
    world.server = apply(world.server, ...world.requests.map(({ item }) => item));
    return world.start();
  },
  diskFullAtTheReply: async (pick) => {
    world.diskFails = true;
    await world.answer('taken', pick);
    world.diskFails = false;
  },
};

test('over 1,000 operations with cuts, lost replies and restarts, none is lost or doubled', () => {
  const step = fc.record({
    operation: fc.constantFrom('add', 'add', 'replace', 'update', 'update', 'delete'),
    mishap: fc.constantFrom(...Object.keys(MISHAPS)),
    pick: fc.nat(99),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 1000, maxLength: 1000 }),
    async (steps) => {
      world = new World();
      await world.start();
      const meant = new Map();

      for (const [index, { operation, mishap, pick }] of steps.entries()) {
        // Edits go to the newest records, which are the likeliest to be still unsent.
        const recent = [...meant.keys()].at(-1 - (pick % 3));
        const id = operation === 'add' || !recent ? `id-${1000 + index}` : recent;
        const fields = { [`field${pick % 2}`]: index, [`field${pick % 5}`]: index };
        if (operation === 'delete') {
          await world.queue.add(remove(id));
          meant.delete(id);
        } else if (operation === 'update' && recent) {
          await world.queue.add(update(id, fields));
          meant.set(id, { ...meant.get(id), ...fields });
        } else {
          await world.queue.add(set(id, fields));
          meant.set(id, { id, ...fields });
        }
        await MISHAPS[mishap](pick);
        if (index % 20 === 0)
          expect(apply(world.server, ...world.state.items)).toEqual([...meant.values()]);
      }

      for (const item of world.refused()) await world.queue.retry(item);
      await world.drain();
      expect(world.server).toEqual([...meant.values()]);
      expect(world.disk.size).toBe(0);
    },
  );
  return fc.assert(property, { seed: 750, numRuns: 5, endOnFailure: true });
});
