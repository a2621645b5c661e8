import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import firebaseConfig from '../../firebase.json';
import {
  DEMO_PROJECT_ID,
  getConfiguredPorts,
  LOOPBACK_HOST,
  setEmulatorEnvironment,
} from '../localServers';
import {
  BUILD_DIRECTORY,
  ROOT_DIRECTORY,
  runRequiredCommand,
  ScriptError,
  startBackgroundProcess,
  waitUntilStarted,
} from './processes';

const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

/** The CLI takes hosts and ports only from its config file, so each run writes its own. */
function writeEmulatorConfig(directory: string, clientHost: string): void {
  const ports = getConfiguredPorts();
  const config = {
    firestore: { rules: path.join(ROOT_DIRECTORY, firebaseConfig.firestore.rules) },
    functions: {
      source: path.relative(directory, path.join(ROOT_DIRECTORY, firebaseConfig.functions.source)),
    },
    emulators: {
      auth: { host: clientHost, port: ports.auth },
      firestore: {
        host: clientHost,
        port: ports.firestore,
        websocketPort: ports.firestoreWebsocket,
      },
      functions: { host: clientHost, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Rules tests use project ids of their own, to keep their data apart.
      singleProjectMode: false,
    },
  };
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, 'firebase.json'), JSON.stringify(config, null, 2));
}

/**
 * Builds the functions and starts the emulators, which the app reaches on `clientHost`.
 * Resolves with the path of their log.
 */
export async function startEmulators(clientHost = LOOPBACK_HOST): Promise<string> {
  const directory = path.join(BUILD_DIRECTORY, `emulators-${getConfiguredPorts().hub}`);
  const logPath = path.join(directory, 'emulators.log');
  const relativeLogPath = path.relative(ROOT_DIRECTORY, logPath);

  console.log('Starting the Firebase emulators…');
  await runRequiredCommand(['npm', 'run', '--silent', 'build:functions']);
  writeEmulatorConfig(directory, clientHost);
  const cli = startBackgroundProcess(
    [
      'firebase',
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${DEMO_PROJECT_ID}`,
    ],
    {
      cwd: directory,
      logPath,
      env: { FUNCTIONS_DISCOVERY_TIMEOUT: '120', METADATA_SERVER_DETECTION: 'none' },
    },
  );
  await waitUntilStarted('The Firebase emulators', () => {
    const log = readFileSync(logPath, 'utf8');
    if (cli.exitCode !== null || log.includes(LOAD_FAILURE_MESSAGE)) {
      throw new ScriptError(`The Firebase emulators failed to start. See ${relativeLogPath}.`);
    }
    return log.includes(READY_MESSAGE);
  });
  setEmulatorEnvironment();
  return relativeLogPath;
}
