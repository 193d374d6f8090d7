import type {Language} from '../models/language';
import type {UnitSystem} from '../models/units';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;
export type Statement = readonly [sql: string, params?: readonly SqlValue[]];

/**
 * SQL must run on SQLite 3.28 without JSON functions, with at most 999
 * parameters. On Android a query binds every parameter as text, and null as
 * `''`: compare parameters with typed columns, or CAST them. It also reads no
 * row over 2 MB.
 */
export interface SqlDriver {
  query<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs every statement or none. */
  batch(statements: readonly Statement[]): Promise<void>;
}

export interface DatabaseFiles {
  /** Creates the database if it is new. Opening a name twice gives the same database. */
  open(name: string): Promise<SqlDriver>;
  /** Closes and erases it. A missing database is not an error. */
  remove(name: string): Promise<void>;
}

export interface SecretStore {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Network {
  /** Reports the current state, then every change. */
  watch(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type FontName =
  'SourceSans3-Regular' | 'SourceSans3-Semibold' | 'SourceSans3-Bold';

/** The app's private files. Paths are relative, as iOS moves the folder on each update. */
export interface FileStore {
  /** Copies a picked file out of the picker's cache, creating folders as needed. */
  copyIn(sourceUri: string, path: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  exists(path: string): Promise<boolean>;
  /** Removes a file or a whole folder. A missing one is not an error. */
  remove(path: string): Promise<void>;
  /** An address that `Image` can show. */
  uriOf(path: string): Promise<string>;
  /** The bytes of a TrueType font that ships with the app. */
  readFont(name: FontName): Promise<Uint8Array>;
}

export interface TransferRequest {
  url: string;
  accessToken: string;
  /** A path in the `FileStore`. */
  path: string;
}

export interface TransferAnswer {
  status: number;
  contentType: string | null;
  /** The answer's text. Empty for a download. */
  body: string;
}

/** Both calls reject only when no whole answer came, and follow no redirect. */
export interface FileTransfer {
  /** Posts `fields`, then the file as `fileField`, in multipart form. */
  upload(
    request: TransferRequest & {
      fields: Record<string, string>;
      fileField: string;
    },
  ): Promise<TransferAnswer>;
  /** Leaves a file at `path` only for a whole 200 answer with an image type. */
  download(request: TransferRequest): Promise<TransferAnswer>;
}

export type PhotoSource = 'camera' | 'library';

/** A JPEG or PNG without location data, in a cache that may be emptied at any time. */
export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoPick {
  /** Empty when the diver cancelled. */
  photos: PickedPhoto[];
  /** `unreadable` can come beside the photos that could be read. */
  problem: 'denied' | 'noCamera' | 'unreadable' | null;
}

export interface PhotoPicker {
  pick(options: {
    source: PhotoSource;
    maxSidePx: number;
    limit: number;
  }): Promise<PhotoPick>;
}

export type DocumentPick =
  | {outcome: 'picked'; name: string; text: string}
  | {outcome: 'tooLarge'; name: string}
  | {outcome: 'cancelled'};

export interface DocumentPicker {
  /** Reads the file as UTF-8, where bytes that are not become U+FFFD. */
  pickText(options: {maxBytes: number}): Promise<DocumentPick>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface ShareSheet {
  /** Android may say `cancelled` although an app took the files. */
  share(files: readonly SharedFile[]): Promise<'shared' | 'cancelled'>;
}

export type NotificationPermission = 'granted' | 'denied' | 'unasked';

export interface Reminder {
  id: string;
  title: string;
  body: string;
  atEpochMs: number;
}

export interface Notifier {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Makes these the only scheduled reminders. `channelName` is shown in Android's settings. */
  replaceAll(
    reminders: readonly Reminder[],
    channelName: string,
  ): Promise<void>;
  /** Drops scheduled reminders and those already shown. */
  cancelAll(): Promise<void>;
}

export interface Haptics {
  tick(): void;
}

/** The phone's own settings, used until the diver chooses. */
export interface PhoneLocale {
  language: Language;
  units: UnitSystem;
}

export interface AssistantPass {
  transactionId: string;
  purchasedAt: string;
  expiresAt: string;
}

export interface PassStore {
  /** The pass that runs longest, if any was bought. */
  getStatus(): Promise<AssistantPass | null>;
  /** Buys one pass, which never renews. Null when the diver cancels. */
  purchase(): Promise<AssistantPass | null>;
  restore(): Promise<AssistantPass[]>;
}

/** Everything that an entry point hands to the app. */
export interface Adapters {
  apiUrl: string;
  databases: DatabaseFiles;
  secrets: SecretStore;
  network: Network;
  files: FileStore;
  transfer: FileTransfer;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  notifier: Notifier;
  haptics: Haptics;
  locale: PhoneLocale;
  passStore?: PassStore;
}
