import { type Environment, run } from './run';

export const EXPO_ENV: Environment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const TREE_SHAKING: Environment = {
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
};

// Hermes ships no compiler for Linux on Arm.
const BYTECODE = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const TARGETS = { web: ['-p', 'web'], phone: ['-p', 'ios', '-p', 'android', ...BYTECODE] };

export type AppTarget = keyof typeof TARGETS;

export function exportApp(target: AppTarget, folder: string, env: Environment = {}): Promise<void> {
  return run('npx', ['expo', 'export', ...TARGETS[target], '--output-dir', folder], {
    env: { ...EXPO_ENV, ...TREE_SHAKING, ...env },
    quiet: true,
  });
}
