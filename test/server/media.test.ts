import { randomBytes } from 'node:crypto';
import { request } from 'node:http';

import { Query } from 'firebase-admin/firestore';
import sharp from 'sharp';

import { MAX_CARD_BYTES } from '@/domain/media/limits';
import { studioFolder, userFolder } from '@/domain/media/paths';
import { db } from '@/functions/src/core/firebase';
import { CHUNK_BYTES } from '@/functions/src/media/chunks';
import { filesIn, GRACE_MS, removeFolder, storeFile } from '@/functions/src/media/files';
import { sweepMedia } from '@/functions/src/media/functions';
import { issuePass } from '@/functions/src/media/passes';

import { callAs, FUNCTIONS_URL, idTokenOf } from '../support/emulators';
import { addUser, uniqueId } from '../support/people';
import { cameraPhoto, cornersOf, noise, UPRIGHT } from '../support/pictures';

const address = (path, query = {}) =>
  `${FUNCTIONS_URL}/media/${path}?${new URLSearchParams(query)}`;
const get = (path, query = {}, headers = {}) => fetch(address(path, query), { headers });
const bytesOf = async (response) => Buffer.from(await (await response).arrayBuffer());
const studioPath = (shelf) => `${studioFolder(shelf, uniqueId())}/file`;
const userPath = (user, shelf) => `${userFolder(user.id, shelf, uniqueId())}/file`;

/** Resolves with `stored`, or with the refusal's code. */
async function put(user, path, kind, body, length = body.length) {
  const response = await fetch(address(path, { kind, length }), {
    method: 'PUT',
    headers: {
      'content-type': 'application/octet-stream',
      ...(user && { authorization: `Bearer ${await idTokenOf(user)}` }),
    },
    body,
  });
  return response.ok ? 'stored' : (await response.json()).code;
}

function box(type, ...contents) {
  const bytes = Buffer.concat([`size${type}`, ...contents].map((part) => Buffer.from(part)));
  bytes.writeUInt32BE(bytes.length);
  return bytes;
}

const video = (frames, ...extras) =>
  Buffer.concat([
    box('ftyp', 'isom'),
    box('moov', box('trak', box('mdia', box('hdlr', Buffer.alloc(8), 'vide'))), ...extras),
    box('mdat', frames),
  ]);
const pdf = (length = 10) => Buffer.from(`%PDF-1.4\n${' '.repeat(length)}\n%%EOF`);

async function chunksLeftOf(file) {
  const chunks = await db.collection('mediaChunks').select().get();
  return chunks.docs.filter(({ id }) => id.startsWith(file.id)).length;
}

const sweepIn = (ms) => sweepMedia.run({ scheduleTime: new Date(Date.now() + ms).toISOString() });

const people: Record<string, any> = { signedOut: undefined };
let photo;

beforeAll(async () => {
  const roles = { owner: 'member', other: 'member', instructor: 'instructor', admin: 'admin' };
  for (const [name, role] of Object.entries(roles)) people[name] = await addUser(role);
  photo = await cameraPhoto();
});

async function whoSucceeds(attempt) {
  const names = [];
  for (const [name, user] of Object.entries(people)) if (await attempt(user)) names.push(name);
  return names;
}

describe('pictures', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'EXIF orientation %d comes out upright, and without its position',
    async (orientation) => {
      const original = await cameraPhoto({ orientation });
      expect(await sharp(original).metadata()).toMatchObject({
        orientation,
        exif: expect.anything(),
      });
      const path = studioPath('recipes');
      await put(people.admin, path, 'picture', original);

      for (const size of ['full', 'card']) {
        const served = await bytesOf(get(path, { size }));
        expect(await cornersOf(served)).toEqual(UPRIGHT);
        expect((await sharp(served).metadata()).exif).toBeUndefined();
      }
    },
  );

  test('a large picture is resized, and even noise fits the card budget', async () => {
    const [large, busy] = [studioPath('recipes'), studioPath('recipes')];
    await put(people.admin, large, 'picture', await cameraPhoto({ width: 2400 }));
    await put(people.admin, busy, 'picture', await noise(600));

    const full = await get(large);
    expect(full.headers.get('cache-control')).toContain('immutable');
    expect(await sharp(await bytesOf(full)).metadata()).toMatchObject({
      width: 1600,
      height: 1200,
    });
    const card = await bytesOf(get(busy, { size: 'card' }));
    expect((await sharp(card).metadata()).format).toBe('webp');
    expect(card.length).toBeLessThanOrEqual(MAX_CARD_BYTES);
  });

  test.each(['b-w', 'cmyk', 'rgb16'])('a picture in %s is taken', async (space) => {
    const picture = sharp(photo)
      .toColourspace(space)
      .toFormat(space === 'cmyk' ? 'jpeg' : 'png');
    const bytes = await picture.toBuffer();
    expect(await put(people.admin, studioPath('recipes'), 'picture', bytes)).toBe('stored');
  });
});

test('a file that is too large, or is not what it claims to be, is refused by name', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const [document, movement] = [userPath(people.other, 'documents'), studioPath('movements')];
  for (const [path, kind, bytes, code] of [
    [movement, 'picture', svg, 'pictureUnreadable'],
    [movement, 'picture', Buffer.alloc(0), 'pictureUnreadable'],
    [movement, 'picture', photo.subarray(0, -400), 'pictureUnreadable'],
    [movement, 'video', photo, 'videoUnreadable'],
    [movement, 'video', video('frames').subarray(0, -2), 'videoUnreadable'],
    [movement, 'pdf', pdf(), 'fileKindRefused'],
    [document, 'pdf', photo, 'pdfUnreadable'],
    [document, 'pdf', pdf(10 * 1024 * 1024), 'fileTooLarge'],
    ['studio/recipes/no-file-name', 'picture', photo, 'forbidden'],
  ]) {
    expect(await put(people.admin, path, kind, bytes)).toBe(code);
  }
  expect((await get(movement)).status).toBe(404);
});

test('a video loses the position where it was filmed, and keeps its length', async () => {
  const path = studioPath('movements');
  const filmed = video('frames', box('udta', '+41.0082+028.9784/'));
  await put(people.admin, path, 'video', filmed);
  const served = await bytesOf(get(path));
  expect(served).toHaveLength(filmed.length);
  expect(served.includes('41.0082')).toBe(false);
});

test('ranges are served exactly, across chunks and to the very end', async () => {
  const path = studioPath('movements');
  const bytes = video(randomBytes(4.5 * CHUNK_BYTES));
  const last = bytes.length - 1;
  await put(people.admin, path, 'video', bytes);

  for (const [range, start, end] of [
    ['0-1', 0, 1],
    [`${CHUNK_BYTES - 5}-${CHUNK_BYTES + 5}`, CHUNK_BYTES - 5, CHUNK_BYTES + 5],
    ['100-', 100, last],
    ['-10', last - 9, last],
  ] as const) {
    const response = await get(path, {}, { range: `bytes=${range}` });
    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe(`bytes ${start}-${end}/${bytes.length}`);
    expect(response.headers.get('content-length')).toBe(String(end + 1 - start));
    expect((await bytesOf(response)).equals(bytes.subarray(start, end + 1))).toBe(true);
  }
  expect((await get(path, {}, { range: `bytes=${bytes.length}-` })).status).toBe(416);
  await callAs(people.admin, 'removeMedia', { path });
});

describe('who may do what', () => {
  test.each([
    ['recipes', ['admin'], ['owner', 'other', 'instructor', 'admin']],
    ['meals', ['owner'], ['owner']],
    ['forms', [], ['owner', 'admin']],
    ['documents', ['admin'], ['owner', 'admin']],
  ])('%s: written by %j, read by %j', async (shelf, writers, readers) => {
    const path = shelf === 'recipes' ? studioPath(shelf) : userPath(people.owner, shelf);
    const may = (action) => (user) =>
      callAs(user, action, { path }).then(
        () => true,
        () => false,
      );
    const mayPut = async (user) => (await put(user, path, 'picture', photo)) === 'stored';
    expect(await whoSucceeds(mayPut)).toEqual(writers);
    expect(await whoSucceeds(may('getMediaPass'))).toEqual(readers);
    expect(await whoSucceeds(may('removeMedia'))).toEqual(writers);
  });

  test('a private file opens only with its own pass, unaltered and in time', async () => {
    const path = userPath(people.owner, 'meals');
    await put(people.owner, path, 'picture', photo);
    const pass = await callAs(people.owner, 'getMediaPass', { path });
    const opened = await get(path, pass);
    expect(opened.status).toBe(200);
    expect(opened.headers.get('cache-control')).toBe('private, no-store');

    for (const wrong of [
      {},
      { ...pass, expires: pass.expires + 1 },
      { ...pass, signature: pass.signature.slice(1) },
      issuePass(userPath(people.owner, 'meals'), new Date()),
      issuePass(path, new Date(Date.now() - 16 * 60_000)),
    ]) {
      expect((await get(path, wrong)).status).toBe(403);
    }
  });
});

describe('nothing is left behind', () => {
  test('an upload that is cut, or arrives short, stores nothing', async () => {
    const folder = studioFolder('recipes', uniqueId());
    const upload = request(address(`${folder}/cut`, { kind: 'picture', length: photo.length }), {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${await idTokenOf(people.admin)}`,
        'content-type': 'application/octet-stream',
        'content-length': photo.length,
      },
    });
    upload.write(photo.subarray(0, 500), () => upload.destroy());
    await new Promise((resolve) => upload.on('error', resolve));

    const short = await put(people.admin, `${folder}/short`, 'picture', photo, photo.length + 1);
    expect(short).toBe('unreachable');
    expect(await filesIn(folder)).toEqual([]);
  });

  test('a write that fails after its chunks is never served, and is swept', async () => {
    const folder = studioFolder('recipes', uniqueId());
    jest.spyOn(Query.prototype, 'get').mockRejectedValueOnce(new Error('cut'));
    await expect(storeFile(`${folder}/file`, 'picture', photo)).rejects.toThrow('cut');
    const [file] = await filesIn(folder);
    expect(await chunksLeftOf(file)).toBe(2);
    expect((await get(file.path)).status).toBe(404);

    await sweepIn(GRACE_MS);
    expect(await chunksLeftOf(file)).toBe(0);
  });

  test('the sweep waits, then removes only the uploads that no record names', async () => {
    const id = uniqueId();
    const folder = userFolder(people.owner.id, 'meals', id);
    for (const name of ['saved', 'abandoned'])
      await put(people.owner, `${folder}/${name}`, 'picture', photo);
    await db.doc(`meals/${id}`).set({ memberId: people.owner.id, photoUrl: `${folder}/saved` });

    await sweepIn(GRACE_MS / 2);
    expect(await filesIn(folder)).toHaveLength(2);
    await sweepIn(GRACE_MS);
    expect(await filesIn(folder)).toMatchObject([{ path: `${folder}/saved`, reviewAt: null }]);
  });

  test('replacing a file, and removing a folder, take the chunks along', async () => {
    const member = await addUser();
    const path = userPath(member, 'forms');
    const first = await storeFile(path, 'pdf', pdf(CHUNK_BYTES));
    const second = await storeFile(path, 'pdf', pdf());
    expect([await chunksLeftOf(first), await chunksLeftOf(second)]).toEqual([0, 1]);

    await removeFolder(`users/${member.id}`);
    expect(await chunksLeftOf(second)).toBe(0);
  });
});
