/** Markup that `buildHtml` inserts without escaping. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | Html | readonly Html[] | null;

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

function serializeValue(value: HtmlValue): string {
  if (value === null) return '';
  if (typeof value !== 'object') return escapeHtml(String(value));
  return 'markup' in value ? value.markup : value.map(serializeValue).join('');
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  let markup = '';
  literals.forEach((literal, index) => {
    markup += literal + serializeValue(values[index] ?? null);
  });
  return { markup };
}
