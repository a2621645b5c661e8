// Exports the production entry for both phones, and checks the source maps for dev-only files.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { findBundleProblems } from './bundleContents';
import { BUILD_DIRECTORY, runRequiredCommand, runScript, ScriptError } from './processes';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'bundles');
const PLATFORMS = ['android', 'ios'];

function listBundledFiles(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMapText = readFileSync(path.join(bundleDirectory, fileName), 'utf8');
      const sourceMap: { sources: string[] } = JSON.parse(sourceMapText);
      return sourceMap.sources;
    });
}

runScript(async () => {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
  await runRequiredCommand([
    'expo',
    'export',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
  ]);

  for (const platform of PLATFORMS) {
    const bundledFiles = listBundledFiles(platform);
    const problems = findBundleProblems(bundledFiles);
    if (problems.length > 0)
      throw new ScriptError(`The ${platform} bundle ${problems.join(', ')}.`);
    console.log(`The ${platform} bundle has ${bundledFiles.length} files, none of them dev-only.`);
  }
});
