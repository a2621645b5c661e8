import type { ComponentType } from 'react';

import type { ThemePreference } from '../../domain';

export type Unsubscribe = () => void;

/** A write rejects when the storage is full. `setItems` is not atomic across keys. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Resolves with one value for each key, in the order of `keys`. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  setItem(key: string, value: string): Promise<void>;
  setItems(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

export interface NetworkService {
  /** Calls `listener` with the current state, then on every change. */
  watchConnection(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Clock {
  getNowMs(): number;
}

export interface ErrorLogService {
  /** It never rejects. */
  addError(operationName: string, error: unknown): Promise<void>;
  /** The newest first. */
  listLines(): Promise<string[]>;
}

export type PhotoSource = 'camera' | 'gallery';

export type PickPhotoResult =
  { status: 'picked'; photoPath: string } | { status: 'cancelled' } | { status: 'denied' };

/** A `photoPath` is `photos/<uuid>.jpg`, relative to the app's document directory. */
export interface PhotoService {
  /** Stores a square 512 px JPEG. */
  pickPhoto(source: PhotoSource): Promise<PickPhotoResult>;
  /** Stores the photo of a pick that Android interrupted by killing the app, if there is one. */
  recoverPendingPhoto(): Promise<string | null>;
  /** Returns `null` when the file is not on this device. */
  getPhotoUri(photoPath: string): string | null;
  listPhotoPaths(): Promise<string[]>;
  /** Resolves with `null` when the file is not on this device. */
  readPhoto(photoPath: string): Promise<Uint8Array | null>;
  writePhoto(photoPath: string, jpegBytes: Uint8Array): Promise<void>;
  deletePhoto(photoPath: string): Promise<void>;
}

export interface PickDateOptions {
  title: string;
  initialDate: string;
  minimumDate?: string;
  maximumDate?: string;
}

/** Dates are `YYYY-MM-DD` and times `HH:mm`. A dismissed picker resolves with `null`. */
export interface DatePickerService {
  pickDate(options: PickDateOptions): Promise<string | null>;
  pickTime(options: { title: string; initialTime: string }): Promise<string | null>;
  /** Mounted once at the root, for platforms whose picker is a view and not a system dialog. */
  Host: ComponentType;
}

export interface PdfService {
  /** Renders `html` on A4 pages and resolves with the PDF in base64. */
  renderPdf(html: string): Promise<string>;
  /** Reads a bundled font, for a document to embed. `fontAsset` is the font's imported module. */
  readFontBase64(fontAsset: number): Promise<string>;
}

export interface SharedFile {
  fileName: string;
  fileType: 'pdf' | 'xlsx' | 'tar';
  /** Bytes, or the bytes in base64. */
  content: Uint8Array | string;
}

export type WriteChunk = (chunk: Uint8Array) => void;

/** A file that is too large for memory, and is written in chunks. */
export interface StreamedFile extends Omit<SharedFile, 'content'> {
  writeContent(writeChunk: WriteChunk): Promise<void>;
}

/** Each method resolves when the share sheet closes, whether or not the user sent anything. */
export interface SharingService {
  shareFile(file: SharedFile | StreamedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface PickedFile {
  fileName: string;
  byteCount: number;
  /** Call it once: it removes the app's copy of the file. */
  readBytes(): Promise<Uint8Array>;
}

/** Reads a file from its start. */
export interface SequentialReader {
  /** Resolves with fewer than `byteCount` bytes only at the end of the file. */
  readNext(byteCount: number): Promise<Uint8Array>;
  close(): void;
}

export interface FilePickerService {
  /** Resolves with `null` when the user cancels. */
  pickFile(): Promise<(PickedFile & { openReader(): SequentialReader }) | null>;
}

export interface LinkService {
  /** Resolves with `false` when no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  /** `url` is a `tel:` link. An iPhone asks before it calls, and the user can cancel. */
  openDialer(url: string): Promise<'opened' | 'cancelled' | 'unavailable'>;
  openSettings(): Promise<void>;
}

export interface HapticService {
  playSaveFeedback(): void;
}

export interface WakeLockService {
  /** Returns the function that releases the lock. */
  keepScreenAwake(): () => void;
}

/** The parts that the phone draws itself. */
export interface AppearanceService {
  /** Themes the keyboard, the pickers and the system bars, and overrides `useColorScheme`. */
  setTheme(theme: ThemePreference): void;
  /** The window shows behind screen transitions and the keyboard. */
  setWindowColor(color: string): void;
}

export interface LocaleService {
  /**
   * Calls `listener` at once with the phone's language codes, such as `hi`, most preferred first,
   * and again whenever they may have changed.
   */
  watchLanguageCodes(listener: (languageCodes: readonly string[]) => void): Unsubscribe;
}
