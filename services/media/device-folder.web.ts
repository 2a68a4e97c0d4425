import type { DeviceFolder } from './device-folder-type';

export function deviceFolder(name: string): DeviceFolder {
  const open = (): Promise<Cache> => caches.open(`denge-${name}`);
  return {
    async copyIn(path, uri) {
      const blob = await (await fetch(uri)).blob();
      await (await open()).put(`/${path}`, new Response(blob));
    },
    async uriOf(path) {
      const kept = await (await open()).match(`/${path}`);
      return kept && URL.createObjectURL(await kept.blob());
    },
    async remove(path) {
      await (await open()).delete(`/${path}`);
    },
  };
}
