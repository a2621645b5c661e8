interface UpiPaymentRequest {
  /** Validated by `libraryProfileSchema`, so it needs no encoding. Some apps refuse `%40`. */
  upiId: string;
  payeeName: string;
  amountPaise: number;
  note: string;
}

/** An encoded Devanagari letter takes 9 bytes, and a long URL makes the QR code hard to scan. */
const MAX_PARAMETER_LENGTH = 25;

function encodeParameter(text: string): string {
  return encodeURIComponent(Array.from(text).slice(0, MAX_PARAMETER_LENGTH).join('').trim());
}

export function buildUpiUrl({ upiId, payeeName, amountPaise, note }: UpiPaymentRequest): string {
  const amountText = (amountPaise / 100).toFixed(2);
  return `upi://pay?pa=${upiId}&pn=${encodeParameter(payeeName)}&am=${amountText}&cu=INR&tn=${encodeParameter(note)}`;
}
