const ROOT_COMPONENT_PATH = '/src/RootApp.tsx';
const DEV_ONLY_PATTERN = /^\/(dev|test|bench|scripts|functions)\/|^\/(app|src)\/.*\.test\.tsx?$/;

/** `bundledFiles` are source map entries, which start with `/` at the repository root. */
export function findBundleProblems(bundledFiles: string[]): string[] {
  // Without this file the paths have another form, and the pattern would match nothing.
  if (!bundledFiles.includes(ROOT_COMPONENT_PATH)) return [`lacks ${ROOT_COMPONENT_PATH}`];
  return bundledFiles
    .filter((file) => DEV_ONLY_PATTERN.test(file))
    .map((file) => `contains ${file}`);
}
