import type { ReactTestInstance } from 'react-test-renderer';

/**
 * Returns a function that counts the host elements in `containers` that have rendered since this
 * call. React gives an element a new props object whenever its parent renders.
 */
export function trackRenders(...containers: ReactTestInstance[]): () => number {
  const elements = containers.flatMap((container) =>
    container.findAll(({ type }) => typeof type === 'string'),
  );
  const initialProps = elements.map(({ props }) => props);
  return () => elements.filter(({ props }, index) => props !== initialProps[index]).length;
}
