import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');

const POLL_INTERVAL_MS = 250;
const START_TIMEOUT_MS = 180_000;
const SIGNAL_EXIT_CODE = 130;

/** Local servers need no account and no internet connection. */
const TOOL_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', NO_UPDATE_NOTIFIER: '1' };

/** An expected failure, printed as one line without a stack trace. */
export class ScriptError extends Error {}

interface CommandOptions {
  cwd?: string;
  env?: Record<string, string>;
}

const runningProcesses = new Map<ChildProcess, { isGroupLeader: boolean }>();
let stopPromise: Promise<never> | null = null;

function spawnProcess(
  [command, ...args]: [string, ...string[]],
  options: CommandOptions,
  logDescriptor?: number,
): ChildProcess {
  if (stopPromise) throw new ScriptError('Stopped.');
  const isGroupLeader = logDescriptor !== undefined;
  const child = spawn(command, args, {
    cwd: options.cwd ?? ROOT_DIRECTORY,
    env: { ...process.env, ...TOOL_ENVIRONMENT, ...options.env },
    stdio: isGroupLeader ? ['ignore', logDescriptor, logDescriptor] : 'inherit',
    detached: isGroupLeader,
  });
  runningProcesses.set(child, { isGroupLeader });
  child.on('close', () => runningProcesses.delete(child));
  return child;
}

/** Runs `commandLine` in this terminal and resolves with whether it exited with code 0. */
export async function runCommand(
  commandLine: [string, ...string[]],
  options: CommandOptions = {},
): Promise<boolean> {
  const [exitCode] = await once(spawnProcess(commandLine, options), 'close');
  return exitCode === 0;
}

export async function runRequiredCommand(
  commandLine: [string, ...string[]],
  options: CommandOptions = {},
): Promise<void> {
  if (!(await runCommand(commandLine, options))) {
    throw new ScriptError(`"${commandLine.join(' ')}" failed.`);
  }
}

/**
 * Runs `commandLine` in its own process group, so that it receives exactly one SIGINT: a second
 * makes the Firebase CLI exit without stopping the Firestore emulator.
 */
export function startBackgroundProcess(
  commandLine: [string, ...string[]],
  options: CommandOptions & { logPath: string },
): ChildProcess {
  mkdirSync(path.dirname(options.logPath), { recursive: true });
  return spawnProcess(commandLine, options, openSync(options.logPath, 'w'));
}

export async function waitUntilStarted(
  serverName: string,
  isStarted: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!(await isStarted())) {
    if (Date.now() > deadlineMs) {
      throw new ScriptError(`${serverName} did not start in ${START_TIMEOUT_MS / 1000} s.`);
    }
    await waitForTimeout(POLL_INTERVAL_MS);
  }
}

async function stopProcessesAndExit(exitCode: number): Promise<never> {
  const closeEvents = [...runningProcesses].map(([child, { isGroupLeader }]) => {
    if (child.pid !== undefined && child.exitCode === null && child.signalCode === null) {
      process.kill(isGroupLeader ? -child.pid : child.pid, 'SIGINT');
    }
    return once(child, 'close');
  });
  await Promise.all(closeEvents);
  process.exit(exitCode);
}

function stopScript(exitCode: number): void {
  stopPromise ??= stopProcessesAndExit(exitCode);
}

/** Runs `script`, then stops every process that it started, also after a failure or Ctrl-C. */
export function runScript(script: () => Promise<void>): void {
  function handleFailure(error: unknown) {
    if (!stopPromise) console.error(error instanceof ScriptError ? error.message : error);
    stopScript(1);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopScript(SIGNAL_EXIT_CODE));
  }
  process.on('uncaughtException', handleFailure);
  script().then(() => stopScript(0), handleFailure);
}
