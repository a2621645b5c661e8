/** The families that a document with Devanagari embeds. They hold no Latin letters. */
export const PRINT_FAMILIES = { display: 'Devanagari Display', body: 'Devanagari Body' } as const;

/** CSS font stacks for PDFs. Latin text is set in the phone's own fonts. */
export const printFonts = {
  display: `'${PRINT_FAMILIES.display}', Georgia, 'Noto Serif', serif`,
  body: `'${PRINT_FAMILIES.body}', -apple-system, Roboto, 'Noto Sans', 'Helvetica Neue', Arial, sans-serif`,
} as const;
