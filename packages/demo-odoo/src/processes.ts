import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {closeSync, openSync, readFileSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';
import {promisify} from 'node:util';

export type Command = [program: string, ...args: string[]];

const START_TIMEOUT_MS = 120_000;

/** Runs a program to its end and gives what it printed. */
export async function run(
  [program, ...args]: Command,
  options: {cwd?: string; env?: NodeJS.ProcessEnv} = {},
) {
  const {stdout} = await promisify(execFile)(program, args, {
    cwd: '/',
    maxBuffer: Infinity,
    ...options,
  });
  return stdout;
}

/** Has the kernel signal a program when this process ends, however it ends. */
export const untilWeExit = (
  signal: string,
  command: Command,
  ...flags: string[]
): Command => ['setpriv', ...flags, `--pdeathsig=${signal}`, ...command];

interface Service {
  name: string;
  command: Command;
  env: NodeJS.ProcessEnv;
  logFile: string;
  /** Rejects until the service answers. */
  probe: () => Promise<unknown>;
  stopSignal: NodeJS.Signals;
}

/** Starts a server, waits until it answers, and gives the function that stops it. */
export async function startService(service: Service) {
  const [program, ...args] = service.command;
  const log = openSync(service.logFile, 'a');
  const child = spawn(program, args, {
    cwd: '/',
    env: service.env,
    stdio: ['ignore', log, log],
  });
  closeSync(log);
  await once(child, 'spawn');
  const exited = once(child, 'exit');
  const stop = async () => {
    child.kill(service.stopSignal);
    await exited;
  };
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (
    child.exitCode === null &&
    !child.signalCode &&
    Date.now() < deadline
  ) {
    try {
      await service.probe();
      return stop;
    } catch {
      await sleep(100);
    }
  }
  await stop();
  const lastLines = readFileSync(service.logFile, 'utf8').slice(-2000);
  throw new Error(`${service.name} did not start.\n${lastLines}`);
}
