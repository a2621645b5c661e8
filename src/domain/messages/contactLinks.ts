export interface PhoneNumber {
  /** With its plus sign: +91. */
  countryCode: string;
  mobile: string;
}

export interface WhatsAppUrls {
  /** Fails to open when WhatsApp is not installed. */
  appUrl: string;
  /** Opens in any browser, so it cannot reveal whether WhatsApp is installed. */
  webUrl: string;
}

export function buildCallUrl({ countryCode, mobile }: PhoneNumber): string {
  return `tel:${countryCode}${mobile}`;
}

/** An empty `text` opens the chat with no message, and an empty `mobile` the list of chats. */
export function buildWhatsAppUrls(
  { countryCode, mobile }: PhoneNumber,
  text: string,
): WhatsAppUrls {
  const phone = mobile === '' ? '' : `${countryCode.slice(1)}${mobile}`;
  const appUrl = `whatsapp://send?phone=${phone}`;
  const webUrl = `https://wa.me/${phone}`;
  if (text === '') return { appUrl, webUrl };
  const textParameter = `text=${encodeURIComponent(text)}`;
  return {
    appUrl: phone === '' ? `whatsapp://send?${textParameter}` : `${appUrl}&${textParameter}`,
    webUrl: `${webUrl}?${textParameter}`,
  };
}
