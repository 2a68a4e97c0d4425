import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type BuildContext, context } from 'esbuild';

import manifest from '@/functions/package.json';

/** Bundles the functions, with the domain code that they share, into a folder that stands alone. */
export async function packFunctions(folder: string, nodeVersion: string): Promise<BuildContext> {
  await mkdir(folder, { recursive: true });
  await writeFile(
    path.join(folder, 'package.json'),
    JSON.stringify({ ...manifest, engines: { node: nodeVersion } }, null, 2),
  );
  const build = await context({
    entryPoints: ['functions/src/index.ts'],
    outfile: path.join(folder, manifest.main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
  });
  await build.rebuild();
  return build;
}
