import { type Environment, run } from './run';

export const EXPO_ENV: Environment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const TREE_SHAKING: Environment = {
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
};

// Hermes ships no compiler for Linux on Arm.
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const TARGETS = {
  web: ['-p', 'web'],
  // With source maps beside it, the bytecode need not carry the debug tables itself.
  phone: ['-p', 'ios', '-p', 'android', '--source-maps', ...BYTECODE],
};

export type AppTarget = keyof typeof TARGETS;

/** Whatever the shell holds, a build takes nothing from dev/ unless its caller says so. */
const PRODUCTION: Environment = {
  APP_VARIANT: '',
  DENGE_BACKEND: '',
  DENGE_MEDIA_STORE: '',
  DENGE_PUSH_SERVICE: '',
};

export function exportApp(target: AppTarget, folder: string, env: Environment = {}): Promise<void> {
  return run('npx', ['expo', 'export', ...TARGETS[target], '--output-dir', folder], {
    env: { ...EXPO_ENV, ...TREE_SHAKING, ...PRODUCTION, ...env },
    quiet: true,
  });
}
