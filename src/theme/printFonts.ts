/** CSS font stacks for PDFs. The print view cannot load the app's bundled fonts. */
export const printFonts = {
  display: "Georgia, 'Noto Serif', serif",
  body: "-apple-system, Roboto, 'Noto Sans', 'Helvetica Neue', Arial, sans-serif",
} as const;
