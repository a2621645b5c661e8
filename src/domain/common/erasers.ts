/** For each personal field of `Value`: a function that gives its erased value, or its own erasers. */
export type Erasers<Value> = {
  [Key in keyof Value]?:
    ((value: NonNullable<Value[Key]>) => Value[Key]) | NestedErasers<NonNullable<Value[Key]>>;
};

type NestedErasers<Value> = Value extends readonly (infer Element)[]
  ? Erasers<Element>
  : Value extends object
    ? Erasers<Value>
    : never;

export const clearText = () => '';
export const clearValue = () => null;
export const clearFields = () => ({});

/** A field that is missing or `null` stays so. The erasers of a list apply to each element. */
export function eraseFields<Value extends object>(value: Value, erasers: Erasers<Value>): Value {
  if (Array.isArray(value)) return value.map((element) => eraseFields(element, erasers)) as Value;
  const erased = { ...value };
  for (const [field, eraser] of Object.entries<object | undefined>(erasers)) {
    const fieldValue: unknown = Reflect.get(value, field);
    if (!eraser || fieldValue === null || fieldValue === undefined) continue;
    const erasedValue: unknown =
      typeof eraser === 'function' ? eraser(fieldValue) : eraseFields(fieldValue, eraser);
    Reflect.set(erased, field, erasedValue);
  }
  return erased;
}
