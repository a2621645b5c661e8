import { memo, type ReactNode } from 'react';

/**
 * `memo` for a generic component, whose type parameters `memo` would drop. A bound field subscribes
 * to its own value, so it need not render with the form around it.
 */
export function memoizeField<Field extends (props: never) => ReactNode>(field: Field): Field {
  return memo(field) as unknown as Field;
}
