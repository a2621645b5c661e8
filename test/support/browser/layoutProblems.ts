import type { Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../../../src/theme/spacing';

const CONTROL_SELECTOR = [
  ...['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role="${role}"]`),
  'button',
  'input',
  'textarea',
].join(', ');

/** Measures layout boxes. `hitSlop` earns nothing: a phone clips it to the parent's bounds. */
export function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll((controls: HTMLElement[], minimumSize) => {
    const problems = controls.flatMap((control) => {
      // A press anywhere in a text field's box focuses its input.
      const target = control.closest<HTMLElement>('[data-testid="text-field-box"]') ?? control;
      const { offsetWidth: width, offsetHeight: height } = target;
      const isLargeEnough = width >= minimumSize && height >= minimumSize;
      if (isLargeEnough || !control.checkVisibility()) return [];
      return `${control.ariaLabel ?? control.textContent}: ${width} × ${height}`;
    });
    return problems.slice(0, 5);
  }, MIN_TOUCH_SIZE);
}

/** A name may end in an ellipsis, but an amount that does reads as a different amount. */
export function findTruncatedAmounts(page: Page): Promise<string[]> {
  return page
    .getByText(/^[−+-]?\s?₹[\d,.]+$/)
    .evaluateAll((amounts) =>
      amounts
        .filter((amount) => amount.scrollWidth > amount.clientWidth)
        .map((amount) => amount.textContent),
    );
}
