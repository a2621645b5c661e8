// Usage: npm test [-- <layer> [arguments for Jest or Playwright]]
import { availableParallelism } from 'node:os';

import { seedDemoData } from '../demo/seedDemoData';
import { getConfiguredPorts } from '../localServers';
import { startEmulators } from './emulators';
import { requireChromiumPath, requireFirebaseCli, requireFreePorts } from './prerequisites';
import { runCommand, runScript, ScriptError } from './processes';
import { exportWebBuild, serveWebBuild } from './webBuild';

const DEFAULT_LAYERS = ['unit', 'android', 'ios', 'emulator', 'browser'];
const PLAYWRIGHT_LAYERS = ['browser', 'screenshots'];
const EMULATOR_LAYERS = ['emulator', ...PLAYWRIGHT_LAYERS];
const ALL_LAYERS = [...DEFAULT_LAYERS, 'screenshots'];
const MAX_JEST_WORKER_COUNT = 4;

// The offset lets the tests run beside `npm run dev`, and the demo is dated in the tests' zone.
process.env.BAITHAK_PORT_OFFSET ||= '10';
process.env.TZ = 'Asia/Kolkata';

function selectLayers(requestedLayer: string | undefined): string[] {
  if (requestedLayer === undefined) return DEFAULT_LAYERS;
  if (ALL_LAYERS.includes(requestedLayer)) return [requestedLayer];
  throw new ScriptError(
    `Unknown layer "${requestedLayer}". Choose from: ${ALL_LAYERS.join(', ')}.`,
  );
}

function runJest(layer: string, runnerArgs: string[]): Promise<boolean> {
  const workerCount = Math.min(availableParallelism(), MAX_JEST_WORKER_COUNT);
  return runCommand([
    'jest',
    ...runnerArgs,
    `--maxWorkers=${workerCount}`,
    `--selectProjects=${layer}`,
  ]);
}

async function runPlaywright(layer: string, runnerArgs: string[]): Promise<boolean> {
  await Promise.all([exportWebBuild(), seedDemoData()]);
  await serveWebBuild();
  return runCommand(['playwright', 'test', ...runnerArgs, `--project=${layer}`]);
}

runScript(async () => {
  const [requestedLayer, ...runnerArgs] = process.argv.slice(2);
  const layers = selectLayers(requestedLayer);
  const firstEmulatorLayer = layers.find((layer) => EMULATOR_LAYERS.includes(layer));

  if (layers.some((layer) => PLAYWRIGHT_LAYERS.includes(layer))) requireChromiumPath();
  if (firstEmulatorLayer) {
    requireFirebaseCli();
    await requireFreePorts(getConfiguredPorts());
  }

  const failedLayers: string[] = [];
  for (const layer of layers) {
    console.log(`\n== ${layer} ==`);
    if (layer === firstEmulatorLayer) await startEmulators();
    const runLayer = PLAYWRIGHT_LAYERS.includes(layer) ? runPlaywright : runJest;
    if (!(await runLayer(layer, runnerArgs))) failedLayers.push(layer);
  }

  if (failedLayers.length > 0) throw new ScriptError(`\nFailed: ${failedLayers.join(', ')}`);
  console.log(`\nPassed: ${layers.join(', ')}`);
});
