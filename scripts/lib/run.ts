import { spawn } from 'node:child_process';

export type Environment = Record<string, string | undefined>;

/** A failure whose one-line message says all that is needed. */
export class Stop extends Error {}

const exiting = new AbortController();
process.once('exit', () => exiting.abort());

/** Runs a command to its end, or to ours. A quiet one shows its output only if it fails. */
export function run(
  command: string,
  args: string[],
  options: { env?: Environment; quiet?: boolean; cwd?: string } = {},
): Promise<void> {
  const child = spawn(command, args, {
    cwd: options.cwd,
    signal: exiting.signal,
    env: { ...process.env, ...options.env },
    stdio: options.quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  const output: Buffer[] = [];
  child.stdout?.on('data', (chunk: Buffer) => output.push(chunk));
  child.stderr?.on('data', (chunk: Buffer) => output.push(chunk));

  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('close', (code) => {
      if (code === 0) return resolve();
      process.stderr.write(Buffer.concat(output));
      reject(new Stop(`Failed: ${command} ${args.join(' ')}`));
    });
  });
}

export function main(script: () => Promise<unknown>): void {
  script().then(
    () => process.exit(0),
    (error: unknown) => {
      console.error(error instanceof Stop ? error.message : error);
      process.exit(1);
    },
  );
}
