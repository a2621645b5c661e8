import type { TemplateFields } from './records';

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

export function listUnknownPlaceholders(templateBody: string): string[] {
  const matches = templateBody.match(PLACEHOLDER_PATTERN) ?? [];
  return [...new Set(matches.filter((match) => !findPlaceholder(match.slice(1, -1))))];
}

/** The templates of a new library. */
export const STARTER_TEMPLATES: readonly TemplateFields[] = [
  {
    purpose: 'welcome',
    title: 'Welcome',
    body: 'Welcome to {library}, {name}! Your seat is {seat} and your membership runs until {end_date}. Happy studying.',
  },
  {
    purpose: 'feeDue',
    title: 'Fee due',
    body: 'Hello {name}, {due} of your fee at {library} is still due. Please pay at the desk on your next visit. Thank you.',
  },
  {
    purpose: 'feeDue',
    title: 'Fee due (Hindi)',
    body: 'नमस्ते {name}, {library} में आपकी {due} फ़ीस बाकी है। कृपया जल्द जमा कर दें। धन्यवाद।',
  },
  {
    purpose: 'expiring',
    title: 'Expiring soon',
    body: 'Hello {name}, your membership at {library} ends on {end_date}. Please renew by then to keep seat {seat}.',
  },
  {
    purpose: 'expiring',
    title: 'Expiring soon (Hindi)',
    body: 'नमस्ते {name}, {library} में आपकी सदस्यता {end_date} को खत्म हो रही है। सीट {seat} बनाए रखने के लिए कृपया समय पर रिन्यू करा लें।',
  },
  {
    purpose: 'expired',
    title: 'Expired',
    body: 'Hello {name}, your membership at {library} ended on {end_date}. Please let us know if you would like to continue on seat {seat}.',
  },
  {
    purpose: 'expired',
    title: 'Expired (Hindi)',
    body: 'नमस्ते {name}, {library} में आपकी सदस्यता {end_date} को खत्म हो गई है। सीट {seat} पर पढ़ाई जारी रखनी हो तो कृपया हमें बताएँ।',
  },
  {
    purpose: 'paymentReceived',
    title: 'Payment received',
    body: 'Thank you, {name}. {library} has received your payment. Balance due: {due}. Your membership runs until {end_date}.',
  },
];
