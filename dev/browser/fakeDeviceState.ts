import type { SharedFile } from '../../src/services/interfaces';

/** What the stand-ins received, and how they answer. Browser tests read and set it on `window`. */
export interface FakeDeviceState {
  openedUrls: string[];
  settingsOpenCount: number;
  sharedTexts: string[];
  sharedFiles: (Omit<SharedFile, 'content'> & { base64: string })[];
  renderedHtml: string[];
  /** Schemes, such as `whatsapp`, that no installed app handles. */
  unhandledSchemes: string[];
  isCameraDenied: boolean;
}

declare global {
  interface Window {
    fakeDevice: FakeDeviceState;
    /** Exposed by the Playwright fixtures: prints `html` and resolves with the PDF in base64. */
    printHtmlToPdf?: (html: string) => Promise<string>;
  }
}

export function createFakeDeviceState(): FakeDeviceState {
  return {
    openedUrls: [],
    settingsOpenCount: 0,
    sharedTexts: [],
    sharedFiles: [],
    renderedHtml: [],
    unhandledSchemes: [],
    isCameraDenied: false,
  };
}
