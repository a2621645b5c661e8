import { parseArgs } from 'node:util';

import { deleteApp, initializeApp } from 'firebase-admin/app';

import { OPERATOR_COMMANDS, UsageError } from './operatorCommands';

const USAGE = `Usage: npm run operator -- <command> --project <id> <options>

  publish-notice   --title <text> --body <text> [--kind notice|update]
  publish-plan     --plan <id> --name <text> --price <rupees> --months <count> [--benefit <text>]...
  set-entitlement  --email <address> --plan <id> --until <YYYY-MM-DD>
  mark-restored    --skip-receipts <count> [--library <id>]`;

const EMULATOR_VARIABLE_NAMES = ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST'];

const textOption = { type: 'string' } as const;
const OPTIONS = {
  project: textOption,
  title: textOption,
  body: textOption,
  kind: textOption,
  plan: textOption,
  name: textOption,
  price: textOption,
  months: textOption,
  benefit: { ...textOption, multiple: true },
  email: textOption,
  until: textOption,
  library: textOption,
  'skip-receipts': textOption,
} as const;

/** The Admin SDK chooses between production and the emulators by these variables alone. */
function checkEnvironment(projectId: string): void {
  const isDemoProject = projectId.startsWith('demo-');
  for (const name of EMULATOR_VARIABLE_NAMES) {
    if (isDemoProject === Boolean(process.env[name])) continue;
    throw new UsageError(`${isDemoProject ? 'Set' : 'Unset'} ${name} for project ${projectId}.`);
  }
}

async function runCommandLine(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const { project: projectId, ...options } = values;
  const runCommand = OPERATOR_COMMANDS.get(positionals.join(' '));
  if (!runCommand || !projectId) throw new UsageError(USAGE);
  checkEnvironment(projectId);

  const app = initializeApp({ projectId });
  try {
    console.log(await runCommand(app, options));
  } finally {
    await deleteApp(app);
  }
}

runCommandLine().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
