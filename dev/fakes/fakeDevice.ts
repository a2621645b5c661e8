// In-memory device services. A test sets `next…` to choose the user's answer, and reads the
// arrays for what the app handed over.
import type { ThemePreference } from '../../src/domain';
import type {
  AppearanceService,
  DatePickerService,
  FilePickerService,
  HapticService,
  LinkService,
  PdfService,
  PhotoService,
  PickDateOptions,
  PickPhotoResult,
  SharedFile,
  SharingService,
} from '../../src/services/interfaces';
import { createByteReader, toSharedFile } from './fileContents';

/** The start and end markers of a JPEG file. */
const PICKED_PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

export interface FakePhotos extends PhotoService {
  nextStatus: PickPhotoResult['status'];
  pendingPhotoPath: string | null;
  readonly photoPaths: Set<string>;
}

export function createFakePhotos(generateId: () => string): FakePhotos {
  const writtenBytesByPath = new Map<string, Uint8Array>();
  const photos: FakePhotos = {
    nextStatus: 'picked',
    pendingPhotoPath: null,
    photoPaths: new Set(),
    async pickPhoto() {
      if (photos.nextStatus !== 'picked') return { status: photos.nextStatus };
      const photoPath = `photos/${generateId()}.jpg`;
      photos.photoPaths.add(photoPath);
      return { status: 'picked', photoPath };
    },
    async recoverPendingPhoto() {
      const photoPath = photos.pendingPhotoPath;
      photos.pendingPhotoPath = null;
      if (photoPath) photos.photoPaths.add(photoPath);
      return photoPath;
    },
    getPhotoUri: (photoPath) =>
      photos.photoPaths.has(photoPath) ? `file:///documents/${photoPath}` : null,
    listPhotoPaths: async () => [...photos.photoPaths],
    async readPhoto(photoPath) {
      if (!photos.photoPaths.has(photoPath)) return null;
      return writtenBytesByPath.get(photoPath) ?? PICKED_PHOTO_BYTES;
    },
    async writePhoto(photoPath, jpegBytes) {
      photos.photoPaths.add(photoPath);
      writtenBytesByPath.set(photoPath, jpegBytes);
    },
    async deletePhoto(photoPath) {
      photos.photoPaths.delete(photoPath);
    },
  };
  return photos;
}

export interface FakeDatePicker extends DatePickerService {
  /** `null` dismisses the picker. */
  nextDate: string | null;
  nextTime: string | null;
  readonly dateRequests: PickDateOptions[];
}

export function createFakeDatePicker(): FakeDatePicker {
  const datePicker: FakeDatePicker = {
    nextDate: null,
    nextTime: null,
    dateRequests: [],
    async pickDate(options) {
      datePicker.dateRequests.push(options);
      return datePicker.nextDate;
    },
    pickTime: async () => datePicker.nextTime,
    Host: () => null,
  };
  return datePicker;
}

export interface FakePdf extends PdfService {
  readonly renderedHtml: string[];
}

export function createFakePdf(): FakePdf {
  const renderedHtml: string[] = [];
  return {
    renderedHtml,
    readFontBase64: async () => '',
    async renderPdf(html) {
      renderedHtml.push(html);
      return btoa('%PDF-1.4\n%%EOF\n');
    },
  };
}

export interface FakeSharing extends SharingService {
  readonly sharedFiles: SharedFile[];
  readonly sharedTexts: string[];
}

export function createFakeSharing(): FakeSharing {
  const sharedFiles: SharedFile[] = [];
  const sharedTexts: string[] = [];
  return {
    sharedFiles,
    sharedTexts,
    async shareFile(file) {
      sharedFiles.push(await toSharedFile(file));
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
}

export interface FakeFilePicker extends FilePickerService {
  /** `null` cancels the picker. */
  nextFile: { fileName: string; bytes: Uint8Array } | null;
}

export function createFakeFilePicker(): FakeFilePicker {
  const filePicker: FakeFilePicker = {
    nextFile: null,
    async pickFile() {
      if (!filePicker.nextFile) return null;
      const { fileName, bytes } = filePicker.nextFile;
      return {
        fileName,
        byteCount: bytes.length,
        readBytes: async () => bytes,
        openReader: () => createByteReader(bytes),
      };
    },
  };
  return filePicker;
}

export interface FakeLinks extends LinkService {
  /** Schemes, such as `whatsapp`, that no installed app handles. */
  unhandledSchemes: string[];
  readonly openedUrls: string[];
  settingsOpenCount: number;
}

export function createFakeLinks(): FakeLinks {
  const links: FakeLinks = {
    unhandledSchemes: [],
    openedUrls: [],
    settingsOpenCount: 0,
    async openUrl(url) {
      if (links.unhandledSchemes.some((scheme) => url.startsWith(`${scheme}:`))) return false;
      links.openedUrls.push(url);
      return true;
    },
    openDialer: async (url) => ((await links.openUrl(url)) ? 'opened' : 'unavailable'),
    async openSettings() {
      links.settingsOpenCount += 1;
    },
  };
  return links;
}

export function createFakeWakeLock() {
  const wakeLock = {
    holderCount: 0,
    keepScreenAwake() {
      wakeLock.holderCount += 1;
      return () => {
        wakeLock.holderCount -= 1;
      };
    },
  };
  return wakeLock;
}

export interface FakeHaptics extends HapticService {
  saveFeedbackCount: number;
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    saveFeedbackCount: 0,
    playSaveFeedback() {
      haptics.saveFeedbackCount += 1;
    },
  };
  return haptics;
}

export interface FakeAppearance extends AppearanceService {
  theme: ThemePreference;
  windowColor: string | null;
}

export function createFakeAppearance(): FakeAppearance {
  const appearance: FakeAppearance = {
    theme: 'system',
    windowColor: null,
    setTheme(theme) {
      appearance.theme = theme;
    },
    setWindowColor(color) {
      appearance.windowColor = color;
    },
  };
  return appearance;
}
