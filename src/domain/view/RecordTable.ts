const NO_RECORDS: readonly never[] = [];

/** The keys of `Row` that an index can group by. */
export type IndexedField<Row> = {
  [Key in keyof Row]: Row[Key] extends string | null ? Key : never;
}[keyof Row] &
  string;

/**
 * The records of one collection by id, with indexes that are built on first use. A change replaces
 * the arrays that it touches, so an array's identity tells whether its records have changed.
 */
export class RecordTable<Row extends { id: string }> {
  private readonly recordsById = new Map<string, Row>();
  private readonly indexes = new Map<keyof Row, Map<unknown, readonly Row[]>>();
  private allRecords: readonly Row[] | null = null;

  get recordCount(): number {
    return this.recordsById.size;
  }

  getRecord(id: string | null | undefined): Row | undefined {
    return id ? this.recordsById.get(id) : undefined;
  }

  /** In no particular order. */
  listAll(): readonly Row[] {
    this.allRecords ??= Array.from(this.recordsById.values());
    return this.allRecords;
  }

  /** In no particular order. */
  listBy(field: IndexedField<Row>, value: string): readonly Row[] {
    const index = this.indexes.get(field) ?? this.buildIndex(field);
    return index.get(value) ?? NO_RECORDS;
  }

  getIndex<Field extends IndexedField<Row>>(field: Field): ReadonlyMap<Row[Field], readonly Row[]> {
    const index = this.indexes.get(field) ?? this.buildIndex(field);
    return index as ReadonlyMap<Row[Field], readonly Row[]>;
  }

  /** Adds many records at once, and drops the indexes instead of updating them. */
  loadRecords(records: readonly Row[]): void {
    for (const record of records) this.recordsById.set(record.id, record);
    this.indexes.clear();
    this.allRecords = null;
  }

  /** Stores `record` under `id`, or removes the record when `record` is `undefined`. */
  setRecord(id: string, record: Row | undefined): void {
    const previous = this.recordsById.get(id);
    if (record) this.recordsById.set(id, record);
    else this.recordsById.delete(id);
    this.allRecords = null;

    for (const [field, index] of this.indexes) {
      if (previous) {
        const remaining = index.get(previous[field])?.filter((other) => other !== previous) ?? [];
        if (remaining.length > 0) index.set(previous[field], remaining);
        else index.delete(previous[field]);
      }
      if (record) index.set(record[field], (index.get(record[field]) ?? []).concat(record));
    }
  }

  private buildIndex(field: keyof Row): Map<unknown, readonly Row[]> {
    const index = new Map<unknown, Row[]>();
    for (const record of this.listAll()) {
      const group = index.get(record[field]);
      if (group) group.push(record);
      else index.set(record[field], [record]);
    }
    this.indexes.set(field, index);
    return index;
  }
}
