import type { Language } from '../common/languages';

export const TEMPLATE_PLACEHOLDERS = ['name', 'seat', 'due', 'end_date', 'library', 'upi'] as const;
export type TemplatePlaceholder = (typeof TEMPLATE_PLACEHOLDERS)[number];
export type TemplateValues = Partial<Record<TemplatePlaceholder, string>>;

const PLACEHOLDER_PATTERN = /\{([^{}\n]*)\}/g;

function findPlaceholder(text: string): TemplatePlaceholder | undefined {
  const normalizedText = text.trim().toLowerCase();
  return TEMPLATE_PLACEHOLDERS.find((placeholder) => placeholder === normalizedText);
}

/** Replaces placeholders in one pass, so that a value containing braces stays literal. */
export function renderTemplate(templateBody: string, values: TemplateValues): string {
  return templateBody.replace(PLACEHOLDER_PATTERN, (match, text: string) => {
    const placeholder = findPlaceholder(text);
    return (placeholder && values[placeholder]) ?? match;
  });
}

/** Anything in braces, and a word with a brace on one side only. */
const BRACED_TEXT_PATTERN = /\{+[^{}\n]*\}+|\{+\w*|\w*\}+/g;

/** Misspelt names, and malformed placeholders such as `{{seat}}` and `{due`. */
export function listUnknownPlaceholders(templateBody: string): string[] {
  const matches = new Set(templateBody.match(BRACED_TEXT_PATTERN));
  return [...matches].filter(
    (match) => !/^\{.*\}$/.test(match) || !findPlaceholder(match.slice(1, -1)),
  );
}

export function hasPlaceholder(templateBody: string, placeholder: TemplatePlaceholder): boolean {
  return renderTemplate(templateBody, { [placeholder]: '' }) !== templateBody;
}

/** The language in which a template's dates are written: that of the script of most of its words. */
export function getTemplateLanguage(templateBody: string): Language {
  const text = templateBody.replace(PLACEHOLDER_PATTERN, '');
  const devanagariWordCount = text.match(/[\u0900-\u0963]+/g)?.length ?? 0;
  return devanagariWordCount > (text.match(/[a-z]+/gi)?.length ?? 0) ? 'hi' : 'en';
}
