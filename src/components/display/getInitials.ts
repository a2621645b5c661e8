/**
 * Returns the first letter of the first and last words of `name`. Vowel signs and the virama are
 * marks, not letters, so a Devanagari initial is always a whole character.
 */
export function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}/u)?.[0] ?? []);
  return (first + (rest.pop() ?? '')).toUpperCase();
}
