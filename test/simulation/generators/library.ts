import type { UserContext, WeightedGenerator } from './userContext';

function generateLibraryEdit({ random }: UserContext) {
  return { type: 'editLibrary', input: { changes: { name: random.generateId() } } };
}

export const LIBRARY_GENERATORS: WeightedGenerator[] = [[1, generateLibraryEdit]];
