import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { seedDemoData } from '../demo/seedDemoData';
import { TEST_LOGINS } from '../demo/testLogins';
import { getConfiguredPorts, LOOPBACK_HOST } from '../localServers';
import { startEmulators } from './emulators';
import { requireFirebaseCli, requireFreePorts } from './prerequisites';
import {
  BUILD_DIRECTORY,
  runRequiredCommand,
  runScript,
  ScriptError,
  startBackgroundProcess,
  waitUntilStarted,
} from './processes';

const ALL_INTERFACES_HOST = '0.0.0.0';

function parseLanFlag(args: string[]): boolean {
  const unknownArgument = args.find((argument) => argument !== '--lan');
  if (unknownArgument)
    throw new ScriptError(`Unknown argument "${unknownArgument}". The only option is --lan.`);
  return args.length > 0;
}

function serveApp(port: number, isLan: boolean): Promise<void> {
  // Expo binds to the first address of "localhost", which can be the IPv6 one.
  const nodeOptions = `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first`;
  return runRequiredCommand(
    ['expo', 'start', 'dev', `--port=${port}`, ...(isLan ? ['--lan', '--go'] : ['--localhost'])],
    {
      // Headless mode omits Expo's terminal menu, whose QR code only a phone needs.
      env: { NODE_OPTIONS: nodeOptions, ...(isLan ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }) },
    },
  );
}

function isServing(url: string): Promise<boolean> {
  return fetch(`${url}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

function getPhoneUrls(port: number): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `exp://${address}:${port}`);
}

async function printSummary(port: number, isLan: boolean, emulatorLogPath: string): Promise<void> {
  const appUrl = `http://${LOOPBACK_HOST}:${port}`;
  await waitUntilStarted('The Expo dev server', () => isServing(appUrl));

  console.log(`\nBaithak is running at ${appUrl}`);
  if (isLan) console.log(`In Expo Go, open ${getPhoneUrls(port).join(' or ')}`);
  console.log('\nTest logins:');
  for (const [role, { email, password }] of Object.entries(TEST_LOGINS)) {
    console.log(`  ${role.padEnd(8)} ${email}  ${password}`);
  }
  console.log(`\nVerification and password reset links appear in ${emulatorLogPath}.`);
  console.log('Press Ctrl-C to stop. The emulators keep no data between runs.\n');
}

runScript(async () => {
  const isLan = parseLanFlag(process.argv.slice(2));
  const ports = getConfiguredPorts();
  requireFirebaseCli();
  await requireFreePorts(ports);

  const emulatorLogPath = await startEmulators(isLan ? ALL_INTERFACES_HOST : LOOPBACK_HOST);
  console.log('Seeding the demo data…');
  await seedDemoData();
  startBackgroundProcess(['npm', 'run', 'build:functions', '--', '--watch=forever'], {
    logPath: path.join(BUILD_DIRECTORY, 'functions-watch.log'),
  });
  await Promise.all([serveApp(ports.web, isLan), printSummary(ports.web, isLan, emulatorLogPath)]);
});
