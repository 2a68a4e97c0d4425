import { Refusal } from '@/domain/refusal';
import { requireConnection } from '@/services/connectivity';
import { mediaStore } from '@/services/media/media-store';
import { onSignOut } from '@/services/session/session';

import { type DeviceFiles, FILE_TYPES, fileName, type NamedFile } from './device-files-type';

const addresses: string[] = [];

onSignOut(() => addresses.splice(0).forEach((address) => URL.revokeObjectURL(address)));

/** An address within this page, so that no signed link ends up in the browser's history. */
function addressOf(file: File): string {
  const address = URL.createObjectURL(file);
  addresses.push(address);
  return address;
}

async function download({ title, fileUrl, fileKind }: NamedFile): Promise<File> {
  requireConnection();
  const response = await fetch(await mediaStore.getUrl(fileUrl)).catch(() => undefined);
  if (!response?.ok) throw new Refusal('unreachable');
  const type = FILE_TYPES[fileKind].mimeType;
  return new File([await response.blob()], fileName(title, fileKind), { type });
}

function save(file: File): void {
  Object.assign(document.createElement('a'), {
    href: addressOf(file),
    download: file.name,
  }).click();
}

export const deviceFiles: DeviceFiles = {
  async view(named) {
    requireConnection();
    // Browsers allow a new tab only straight after the tap, not once the file has arrived.
    const tab = window.open();
    try {
      const file = await download(named);
      if (tab) tab.location.href = addressOf(file);
      else save(file);
    } catch (error) {
      tab?.close();
      throw error;
    }
  },
  async share(named) {
    const file = await download(named);
    if (!navigator.canShare?.({ files: [file] })) return save(file);
    await navigator.share({ files: [file] }).catch((error: DOMException) => {
      if (error.name !== 'AbortError') save(file);
    });
  },
  async saveJson(title, json) {
    save(new File([json], fileName(title, 'json'), { type: FILE_TYPES.json.mimeType }));
  },
};
