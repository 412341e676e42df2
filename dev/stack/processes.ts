import { spawn, spawnSync, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../domain/time';

const TIME_TO_STOP = 20 * SECOND;

export interface Child {
  /** Resolves with the exit code. */
  exited: Promise<number>;
  isRunning(): boolean;
  stop(): Promise<void>;
}

export function requireTool(command: string, description: string): void {
  if (spawnSync('which', [command]).status !== 0) {
    throw new Error(`"${command}" is not on your PATH. Install ${description}, then try again.`);
  }
}

/** The child gets its own process group, so that Ctrl-C reaches only us and we stop it in order. */
export function startChild(command: string, args: string[], options: SpawnOptions): Child {
  const child = spawn(command, args, { ...options, detached: true });
  const exited = once(child, 'exit').then(([code]) => code ?? 1);
  const isRunning = (): boolean => child.exitCode === null && child.signalCode === null;

  // Unlike process.kill, this does not throw once the group has gone.
  const signalGroup = (signal: string): unknown =>
    spawnSync('sh', ['-c', `kill -s ${signal} -- -${child.pid}`]);

  return {
    exited,
    isRunning,
    async stop() {
      signalGroup('INT');
      await Promise.race([exited, sleep(TIME_TO_STOP, undefined, { ref: false })]);
      // Also ends what the child left behind, as Jest does its workers with --bail.
      signalGroup('KILL');
    },
  };
}

export type OnStop = (stop: () => unknown) => void;

/**
 * Runs a script that starts things. However it ends, by its result, an error or a signal, what it
 * has registered is stopped in reverse order.
 */
export async function runScript(script: (onStop: OnStop) => Promise<number>): Promise<void> {
  const stops: (() => unknown)[] = [];
  const signalled = new Promise<number>(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });
  const crashed = new Promise<never>((_, reject) => process.on('uncaughtException', reject));

  const code = await Promise.race([script(stop => stops.push(stop)), signalled, crashed]).catch(
    error => {
      console.error(`\n${error.message}`);
      return 1;
    },
  );
  while (stops.length > 0) await stops.pop()?.();
  process.exit(code);
}
