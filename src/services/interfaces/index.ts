import type { AuthService } from './auth';
import type { Backend } from './backend';
import type {
  AppearanceService,
  Clock,
  DatePickerService,
  ErrorLogService,
  FilePickerService,
  HapticService,
  KeyValueStorage,
  LinkService,
  LocaleService,
  NetworkService,
  PdfService,
  PhotoService,
  SharingService,
  WakeLockService,
} from './device';
import type { PushService, SubscriptionService } from './operator';

export type * from './auth';
export type * from './backend';
export type * from './device';
export type * from './operator';

/** Everything that the app takes from outside itself. Each entry point builds one. */
export interface Services {
  appVersion: string;
  privacyPolicyUrl: string;
  auth: AuthService;
  backend: Backend;
  storage: KeyValueStorage;
  network: NetworkService;
  clock: Clock;
  generateId(): string;
  /** Receives a failure that the app recovers from and that no screen shows. */
  reportError(operationName: string, error: unknown): void;
  errorLog: ErrorLogService;
  photos: PhotoService;
  datePicker: DatePickerService;
  pdf: PdfService;
  sharing: SharingService;
  filePicker: FilePickerService;
  links: LinkService;
  haptics: HapticService;
  wakeLock: WakeLockService;
  appearance: AppearanceService;
  locale: LocaleService;
  subscriptions: SubscriptionService;
  push: PushService;
}
