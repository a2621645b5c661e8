import type { MutationType } from '../../../domain';

type JsonObject = Record<string, unknown>;

/** An entry as an earlier release stored it. Its `input` has that release's shape. */
export interface StoredEntry<Input = JsonObject> {
  mutationId: string;
  protocolVersion: number;
  type: string;
  input: Input;
  localDate: string;
  createdAtMs: number;
}

export interface StoredItem {
  entry: StoredEntry;
  rejection?: { code: string };
}

/**
 * What one area changed in one version. A migration can run again at each start, so it must be a
 * pure function of its argument.
 */
export interface AreaMigrations {
  /** By the stored mutation type. Each declares its `StoredEntry<Input>`, and returns the new input. */
  inputs?: Record<string, (entry: StoredEntry<never>) => { type?: MutationType; input: object }>;
  /** By the stored rejection code, for the entries under "Not saved". */
  rejections?: Record<string, (rejection: never) => { code: string }>;
}
