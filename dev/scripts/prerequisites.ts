import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { LOOPBACK_HOST } from '../localServers';
import { ScriptError } from './processes';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(command: string): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  return directories.map((directory) => path.join(directory, command)).find(existsSync);
}

export function requireFirebaseCli(): void {
  if (!findExecutable('firebase')) {
    throw new ScriptError(
      'The Firebase CLI is not on PATH. Install it: npm install -g firebase-tools@14',
    );
  }
  // macOS has a `java` command even without Java, so it has to be run.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new ScriptError('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
}

export function requireChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH || CHROMIUM_COMMANDS.map(findExecutable).find(Boolean);
  if (!chromiumPath) {
    throw new ScriptError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return chromiumPath;
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

export async function requireFreePorts(portsByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    if (!(await isPortFree(port))) {
      throw new ScriptError(
        `Port ${port} (${name}) is in use. Free it, or shift every port with BAITHAK_PORT_OFFSET=20.`,
      );
    }
  }
}
