import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { main } from '@/scripts/lib/run';

const children = new Set<ChildProcess>();

/** For a child started `detached`: it then gets exactly one Ctrl-C, ours, and can save its data. */
export function stopOnExit(child: ChildProcess): void {
  children.add(child);
  child.once('close', () => children.delete(child));
}

let stopping: Promise<unknown> | undefined;

function stopChildren(): Promise<unknown> {
  stopping ??= Promise.all(
    [...children].map((child) => {
      if (child.pid) process.kill(-child.pid, 'SIGINT');
      return once(child, 'close');
    }),
  );
  return stopping;
}

/** Runs a script, and stops what it started when it ends, fails or is interrupted. */
export function mainWithStack(script: () => Promise<unknown>): void {
  const interrupted = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  void interrupted.then(stopChildren).then(() => process.exit(130));
  main(() => Promise.race([script(), interrupted]).finally(stopChildren));
}
