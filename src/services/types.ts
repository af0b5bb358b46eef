/** Everything that touches the device. `index.ts` passes the Expo adapters to `<App>`. */
import type { AxiosRequestConfig } from 'axios';

export type Unsubscribe = () => void;
export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface SqliteService {
  openDatabase(name: string): Promise<SqlConnection>;
  hasDatabase(name: string): Promise<boolean>;
  deleteDatabase(name: string): Promise<void>;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface NetworkService {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  appendFile(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  openSocket(url: string, handlers: SocketHandlers): Socket;
}

export interface SecureStorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

/** A `path` is relative to the document directory, which moves when iOS updates the app. */
export interface FileService {
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  readBase64(path: string): Promise<string>;
  /** Creates missing directories. The file appears complete or not at all. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates missing directories. The file appears complete or not at all. */
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Does nothing when the file is absent. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing when the directory is absent. */
  deleteDirectory(path: string): Promise<void>;
  /** Returns the URI of a copy in the cache directory, from which other apps may read. */
  copyToCache(sourceUri: string, fileName: string): Promise<string>;
  /** Returns the URI of a new file in the cache directory. */
  writeToCache(fileName: string, bytes: Uint8Array): Promise<string>;
  /** Deletes the files that copyToCache, writeToCache, the pickers and the printer made. */
  clearCache(): Promise<void>;
}

/** Temporary JPEG files: the photo at no more than 1,600 px, and its thumbnail. */
export interface PickedImage {
  uri: string;
  thumbnailUri: string;
}

export type ImagePickerResult =
  | { status: 'picked'; images: PickedImage[] }
  | { status: 'cancelled' }
  | { status: 'denied'; canAskAgain: boolean };

export interface ImagePickerService {
  takePhoto(): Promise<ImagePickerResult>;
  pickPhotos(maxCount: number): Promise<ImagePickerResult>;
  /** Returns a temporary PNG file that keeps its transparency, or null when cancelled. */
  pickLogo(): Promise<LocalFile | null>;
  /** Returns the photos taken while Android had destroyed the activity. */
  getPendingImages(): Promise<PickedImage[]>;
}

export interface DocumentPickerService {
  /** Returns null when cancelled. */
  pickSpreadsheet(): Promise<(LocalFile & { byteCount: number | null }) | null>;
}

export interface DatePickerRequest {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export interface DatePickerService {
  /** Returns null when cancelled. */
  pickDate(request: DatePickerRequest): Promise<Date | null>;
}

export interface PrinterService {
  /** Renders A4 pages and returns the PDF as a file named fileName in the cache directory. */
  printToPdf(html: string, fileName: string): Promise<LocalFile>;
}

export interface SharingService {
  /** True where a file can be attached to one WhatsApp chat: Android, with WhatsApp installed. */
  canShareToWhatsAppChat(): Promise<boolean>;
  /** whatsAppNumber is the country code and the ten digits, without "+". */
  shareToWhatsAppChat(file: LocalFile, whatsAppNumber: string): Promise<void>;
  /** Opens the share sheet. The files must be in the cache directory. */
  shareFiles(files: LocalFile[]): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Resolves to false when no installed app opens the URL. */
  openUrl(url: string): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface ConnectivityService {
  /** Calls the listener with the current state, then on each change. Unknown counts as online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LifecycleService {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  hideSplashScreen(): Promise<void>;
}

export interface ClockService {
  getNow(): Date;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface Services {
  sqlite: SqliteService;
  network: NetworkService;
  secureStorage: SecureStorageService;
  files: FileService;
  imagePicker: ImagePickerService;
  documentPicker: DocumentPickerService;
  datePicker: DatePickerService;
  printer: PrinterService;
  sharing: SharingService;
  connectivity: ConnectivityService;
  lifecycle: LifecycleService;
  clock: ClockService;
  /** Returns a random UUID. */
  createId(): string;
}
