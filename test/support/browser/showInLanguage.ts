import type { Page } from '@playwright/test';

import type { Language } from '../../../src/domain';

/** The parts of React's tree that hold cached text. */
interface Fiber {
  type: unknown;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
  memoizedProps: object;
  memoizedState: Hook | null;
  updateQueue: { memoCache?: unknown } | null;
}

interface Hook {
  memoizedState: unknown;
  baseState: unknown;
  queue?: { dispatch?: unknown } | null;
  next: Hook | null;
}

function invalidateTexts(language: Language): void {
  const translateText = window.devControls.previewLanguage(language);

  // A form's errors are nested like its values. `ref` is the field's element.
  function translateFormErrors(errors: unknown): void {
    if (typeof errors !== 'object' || errors === null) return;
    const container = errors as Record<string, unknown>;
    for (const [key, value] of Object.entries(container)) {
      if (key === 'message' && typeof value === 'string') container[key] = translateText(value);
      else if (key !== 'ref') translateFormErrors(value);
    }
  }

  // The options of a dialog or a snackbar, and the error of a save, are text in a component's state.
  function translateState(value: unknown, depth: number): unknown {
    if (typeof value === 'string') return translateText(value);
    if (depth === 0 || typeof value !== 'object' || value === null) return value;
    const container = value as Record<string, unknown>;
    const keys = Array.isArray(value)
      ? Object.keys(value).filter((index) => typeof container[index] === 'object')
      : ['options', 'actions', 'title', 'message', 'label', 'confirmLabel', 'cancelLabel'];
    translateFormErrors(container.errors);
    // A record's title is the user's own text.
    if ('id' in container) return value;
    for (const key of keys.filter((name) => name in container)) {
      container[key] = translateState(container[key], depth - 1);
    }
    return value;
  }

  function invalidateComponent(fiber: Fiber): void {
    if (fiber.updateQueue) fiber.updateQueue.memoCache = null;
    // React renders a component again when the identity of its props has changed.
    fiber.memoizedProps = { ...fiber.memoizedProps };
    for (let hook = fiber.memoizedState; hook && 'next' in hook; hook = hook.next) {
      if (!hook.queue?.dispatch) continue;
      hook.memoizedState = translateState(hook.memoizedState, 4);
      hook.baseState = translateState(hook.baseState, 0);
    }
  }

  function isThemeProvider(fiber: Fiber | null): boolean {
    return typeof fiber?.type === 'function' && 'colorScheme' in fiber.memoizedProps;
  }

  // Expo Router's root remounts the app whenever it renders, and has no text.
  function invalidateTree(firstFiber: Fiber | null, isParentThemed: boolean): void {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      const isThemed = isParentThemed || isThemeProvider(fiber.child);
      if (isThemed && typeof fiber.type === 'function') {
        invalidateComponent(fiber);
        if (fiber.alternate?.updateQueue) fiber.alternate.updateQueue.memoCache = null;
      }
      invalidateTree(fiber.child, isThemed);
    }
  }

  const rootProperties = Object.entries(document.getElementById('root')!);
  const [, container] = rootProperties.find(([name]) => name.startsWith('__reactContainer'))!;
  invalidateTree(container.stateNode.current, false);
}

/**
 * Puts the current screen into `language` at its next change of colour scheme, which renders every
 * text. The app's own change of language remounts the screen, which would close a sheet and empty a
 * form. This empties React Compiler's caches in place of that, as Fast Refresh does.
 */
export function showInLanguage(page: Page, language: Language): Promise<void> {
  return page.evaluate(invalidateTexts, language);
}
