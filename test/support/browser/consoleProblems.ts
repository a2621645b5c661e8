import type { BrowserContext } from '@playwright/test';

import { RECOVERED_ERROR_PREFIX } from '../../../src/services/device/errors/reportError';

const IGNORED_MESSAGE_PARTS = [
  // Going offline and being refused are behaviours under test.
  RECOVERED_ERROR_PREFIX,
  'Failed to load resource',
  '@firebase/firestore',
  // Libraries written for phones, running in a browser.
  'props.pointerEvents is deprecated',
  'style props are deprecated',
  '`useNativeDriver` is not supported',
  'Reduced motion setting is enabled',
  'Blocked aria-hidden on an element',
];

/** Appends every uncaught exception, console error and console warning to `problems`. */
export function recordConsoleProblems(context: BrowserContext, problems: string[]): void {
  context.on('weberror', (webError) => problems.push(`uncaught: ${webError.error().stack}`));
  context.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    const isIgnored = IGNORED_MESSAGE_PARTS.some((part) => message.text().includes(part));
    if (isProblem && !isIgnored) problems.push(`${message.type()}: ${message.text()}`);
  });
}
