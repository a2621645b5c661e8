export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += getValue(item);
  return sum;
}

export function sumValues(values: readonly number[]): number {
  return sumBy(values, (value) => value);
}

export function sumAmounts(entries: readonly { amountPaise: number }[]): number {
  return sumBy(entries, ({ amountPaise }) => amountPaise);
}
