import type { UserContext, WeightedGenerator } from './userContext';

function generateLibraryEdit({ random, view }: UserContext) {
  const changes = { name: random.generateId() };
  return { type: 'editLibrary', input: { changes, expectedFields: { name: view.library.name } } };
}

export const LIBRARY_GENERATORS: WeightedGenerator[] = [[1, generateLibraryEdit]];
