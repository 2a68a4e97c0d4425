import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';
import mapValues from 'lodash/mapValues';

import manifest from '@/functions/package.json';

/** The versions that the tests ran on. */
async function lockedDependencies(): Promise<Record<string, string>> {
  const { packages } = JSON.parse(await readFile('package-lock.json', 'utf8'));
  return mapValues(
    manifest.dependencies,
    (_range, name) =>
      (packages[`functions/node_modules/${name}`] ?? packages[`node_modules/${name}`]).version,
  );
}

/** Bundles the functions, with the domain code that they share, into a folder that stands alone. */
export async function packFunctions(folder: string, node = '24'): Promise<void> {
  await mkdir(folder, { recursive: true });
  const packed = { ...manifest, engines: { node }, dependencies: await lockedDependencies() };
  await writeFile(path.join(folder, 'package.json'), JSON.stringify(packed, null, 2));
  await build({
    entryPoints: ['functions/src/index.ts'],
    outfile: path.join(folder, manifest.main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
  });
}

export function writeSettings(file: string, values: Record<string, string>): Promise<void> {
  const lines = Object.entries(values).map(([name, value]) => `${name}=${JSON.stringify(value)}\n`);
  return writeFile(file, lines.join(''));
}
