import { availableParallelism } from 'node:os';

import { type Environment, run } from './run';

export const EXPO_ENV: Environment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export interface ExportOptions {
  env?: Environment;
  /** Tree shaking takes minutes on one core, and Metro cannot cache it. */
  treeShake?: boolean;
  minify?: boolean;
  /** Compiles the `phone` target to Hermes bytecode. */
  bytecode?: boolean;
}

// Hermes ships no compiler for Linux on Arm.
const LACKS_HERMES = process.platform === 'linux' && process.arch === 'arm64';

const TARGETS = {
  web: ['-p', 'web'],
  // With source maps beside it, the bytecode need not carry the debug tables itself.
  phone: ['-p', 'ios', '-p', 'android', '--source-maps'],
};

export type AppTarget = keyof typeof TARGETS;

/** Whatever the shell holds, a build takes nothing from dev/ unless its caller says so. */
const PRODUCTION: Environment = {
  APP_VARIANT: '',
  DENGE_BACKEND: '',
  DENGE_MEDIA_STORE: '',
  DENGE_PUSH_SERVICE: '',
};

export function exportApp(
  target: AppTarget,
  outputDirectory: string,
  { env, treeShake = true, minify = true, bytecode = true }: ExportOptions = {},
): Promise<void> {
  const args = [...TARGETS[target], '--max-workers', String(availableParallelism())];
  if (!minify) args.push('--no-minify');
  if (!bytecode || LACKS_HERMES) args.push('--no-bytecode');
  const treeShakingEnv = {
    EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: String(treeShake),
    EXPO_UNSTABLE_TREE_SHAKING: String(treeShake),
  };
  return run('npx', ['expo', 'export', ...args, '--output-dir', outputDirectory], {
    env: { ...EXPO_ENV, ...treeShakingEnv, ...PRODUCTION, ...env },
    quiet: true,
  });
}
