import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { Refusal } from '@/domain/refusal';
import { requireConnection } from '@/services/connectivity';
import { mediaStore } from '@/services/media/media-store';
import { onSignOut } from '@/services/session/session';

import { type DeviceFiles, FILE_TYPES, fileName, type NamedFile } from './device-files-type';

const GRANT_READ_URI_PERMISSION = 1;

const downloads = (): Directory => new Directory(Paths.cache, 'documents');

onSignOut(() => downloads().exists && downloads().delete());

function fileAt(...names: string[]): File {
  const file = new File(downloads(), ...names);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** A document that has been opened once opens offline too. */
async function download({ title, fileUrl, fileKind }: NamedFile): Promise<File> {
  const file = fileAt(fileUrl, fileName(title, fileKind));
  if (file.exists) return file;
  requireConnection();
  // Android leaves half a file behind when a download breaks off.
  const arriving = fileAt(fileUrl, 'arriving');
  await File.downloadFileAsync(await mediaStore.getUrl(fileUrl), arriving, {
    idempotent: true,
  }).catch(() => Promise.reject(new Refusal('unreachable')));
  await arriving.move(file);
  return file;
}

function viewOnAndroid({ contentUri }: File, type: string): Promise<unknown> {
  return startActivityAsync('android.intent.action.VIEW', {
    data: contentUri,
    type,
    flags: GRANT_READ_URI_PERMISSION,
  }).catch(() => Promise.reject(new Refusal('noDocumentViewer')));
}

/** iOS shows the pages in its print preview, and reports closing that as a failure. */
function viewOnIos({ uri }: File): Promise<unknown> {
  return printAsync({ uri }).catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export const deviceFiles: DeviceFiles = {
  async view(named) {
    const show = Platform.OS === 'android' ? viewOnAndroid : viewOnIos;
    await show(await download(named), FILE_TYPES[named.fileKind].mimeType);
  },
  async share(named) {
    const { mimeType } = FILE_TYPES[named.fileKind];
    await shareAsync((await download(named)).uri, { mimeType, dialogTitle: named.title });
  },
  async saveJson(title, json) {
    const file = fileAt(fileName(title, 'json'));
    file.write(json);
    await shareAsync(file.uri, { mimeType: FILE_TYPES.json.mimeType, dialogTitle: title });
  },
};
