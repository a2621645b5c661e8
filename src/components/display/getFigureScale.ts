// Advance widths of Fraunces Bold, in em. No digit is wider than its zero.
const DIGIT_WIDTH_EM = 0.7;
const SEPARATOR_WIDTH_EM = 0.32;

/** The factor on `fontSize` at which `text` fills `availableWidth`. */
export function getFigureScale(text: string, fontSize: number, availableWidth: number): number {
  const separatorCount = text.match(/[,. ]/g)?.length ?? 0;
  const widthEm =
    (text.length - separatorCount) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
  return availableWidth / (widthEm * fontSize);
}
