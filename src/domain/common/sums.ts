export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function sumValues(values: readonly number[]): number {
  return sumBy(values, (value) => value);
}

export function sumAmounts(entries: readonly { amountPaise: number }[]): number {
  return sumBy(entries, ({ amountPaise }) => amountPaise);
}
