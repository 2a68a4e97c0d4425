import { File, Paths } from 'expo-file-system';

import type { DeviceFolder } from './device-folder-type';

export function deviceFolder(name: string): DeviceFolder {
  const fileAt = (path: string): File => new File(Paths.document, name, path);
  return {
    async copyIn(path, uri) {
      const file = fileAt(path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(uri).copy(file, { overwrite: true });
    },
    async uriOf(path) {
      const file = fileAt(path);
      return file.exists ? file.uri : undefined;
    },
    async remove(path) {
      const file = fileAt(path);
      if (!file.exists) return;
      file.delete();
      if (file.parentDirectory.list().length === 0) file.parentDirectory.delete();
    },
  };
}
