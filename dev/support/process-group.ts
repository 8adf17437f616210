import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!hasExited(child)) {
    child.kill();
    await once(child, 'exit');
  }
}

/** Child processes that end together: when one of them exits, or when this process is signalled. */
export class ProcessGroup {
  private readonly children: ChildProcess[] = [];
  private isStopping = false;

  constructor() {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => void this.stop(0));
    }
  }

  add(child: ChildProcess): void {
    this.children.push(child);
    child.on('exit', (exitCode) => void this.stop(exitCode ?? 0));
  }

  /** Stops every child, then exits this process with `exitCode`. */
  private async stop(exitCode: number): Promise<void> {
    if (!this.isStopping) {
      this.isStopping = true;
      await Promise.all(this.children.map(stopProcess));
      process.exit(exitCode);
    }
  }
}
