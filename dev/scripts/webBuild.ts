import path from 'node:path';

import { context } from 'esbuild';

import { getConfiguredPorts, LOOPBACK_HOST } from '../localServers';
import { BUILD_DIRECTORY, ROOT_DIRECTORY, runRequiredCommand } from './processes';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'web');

export function exportWebBuild(outputDirectory = OUTPUT_DIRECTORY): Promise<void> {
  return runRequiredCommand(
    ['expo', 'export', '--platform=web', `--output-dir=${outputDirectory}`],
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
    },
  );
}

/** Serves the export until this process exits, with `index.html` for every route. */
export async function serveWebBuild(outputDirectory = OUTPUT_DIRECTORY): Promise<void> {
  const staticServer = await context({});
  await staticServer.serve({
    host: LOOPBACK_HOST,
    port: getConfiguredPorts().web,
    servedir: outputDirectory,
    fallback: path.join(outputDirectory, 'index.html'),
  });
}
