import { readFile } from 'node:fs/promises';

import { mediaStore as deviceStore } from '@/dev/services/device-media-store';
import { studioFolder, userFolder } from '@/domain/media/paths';
import { auth } from '@/services/firebase/app';
import { mediaStore as serverStore } from '@/services/media/media-store';

import { idTokenOf } from '../support/emulators';
import { fileOnDevice, wipeDevice } from '../support/file-system';
import { addUser, uniqueId } from '../support/people';
import { cameraPhoto, cornersOf, UPRIGHT } from '../support/pictures';

// The app's own code runs here against the emulators; only the phone around it is stood in for.
jest.mock('expo-file-system', () => require('../support/file-system'));
jest.mock('expo-image', () => ({}));
jest.mock('@/services/watch-connection', () => ({ watchConnection: () => {} }));
jest.mock('@/services/session/session', () => ({ onSignOut: () => {} }));
jest.mock('@/services/firebase/app', () => ({ auth: { authStateReady: async () => {} } }));
jest.mock('@/services/firebase/backend', () => ({
  backend: { functionsUrl: require('../support/emulators').FUNCTIONS_URL },
}));
jest.mock('@/services/server', () => ({
  callServer: (action, input) => require('../support/emulators').callAs(mockAdmin, action, input),
}));

let mockAdmin;

beforeAll(async () => {
  mockAdmin = await addUser('admin');
  Object.assign(auth, { currentUser: { getIdToken: () => idTokenOf(mockAdmin) } });
});
afterAll(wipeDevice);

const PDF = Buffer.from('%PDF-1.4\nan invoice\n%%EOF');
const documentPath = () => `${userFolder(uniqueId(), 'documents', uniqueId())}/file`;

describe.each([
  ['on the server', serverStore],
  ['in a folder of the device', deviceStore],
])('the MediaStore %s', (_where, store) => {
  async function contentAt(path, size?) {
    const url = await store.getUrl(path, size).catch(() => undefined);
    if (url?.startsWith('file:')) return readFile(new URL(url).pathname);
    const response = url && (await fetch(url));
    return response?.ok ? Buffer.from(await response.arrayBuffer()) : undefined;
  }

  test('gives back what was put, and reports progress up to 1', async () => {
    const [path, onProgress] = [documentPath(), jest.fn()];
    await store.put(path, { uri: fileOnDevice(PDF), kind: 'pdf' }, onProgress);
    expect(await contentAt(path)).toEqual(PDF);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('has a picture in both sizes', async () => {
    const path = `${studioFolder('recipes', uniqueId())}/file`;
    const uri = fileOnDevice(await cameraPhoto({ orientation: 1 }));
    await store.put(path, { uri, kind: 'picture' });
    expect(await cornersOf(await contentAt(path, 'card'))).toEqual(UPRIGHT);
    expect(await cornersOf(await contentAt(path, 'full'))).toEqual(UPRIGHT);
  });

  test('takes a put or a remove twice, and touches no other path', async () => {
    const [path, other] = [documentPath(), documentPath()];
    for (const to of [path, path, other])
      await store.put(to, { uri: fileOnDevice(PDF), kind: 'pdf' });
    await store.remove(path);
    await store.remove(path);
    expect(await contentAt(path)).toBeUndefined();
    expect(await contentAt(other)).toEqual(PDF);
  });

  test('refuses a file that is too large or of the wrong kind', async () => {
    const path = documentPath();
    const huge = fileOnDevice(Buffer.alloc(10 * 1024 * 1024 + 1));
    await expect(store.put(path, { uri: huge, kind: 'pdf' })).rejects.toMatchObject({
      code: 'fileTooLarge',
      values: { megabytes: 10 },
    });
    await expect(store.put(path, { uri: fileOnDevice(PDF), kind: 'video' })).rejects.toMatchObject({
      code: 'fileKindRefused',
    });
    expect(await contentAt(path)).toBeUndefined();
  });
});
