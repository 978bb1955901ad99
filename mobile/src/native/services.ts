import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';
import type { Metrics } from 'react-native-safe-area-context';
import type { MapProps } from './mapProps';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs exactly one statement and returns its rows. */
  execute<Row = never>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface SqlBatchStatement {
  sql: string;
  /** The statement runs once per row; an empty list skips it. */
  paramRows: SqlValue[][];
}

export interface Database extends SqlExecutor {
  /** Rolls back and rethrows if `work` rejects. Using the database itself in `work` deadlocks. */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Runs all statements in one transaction. */
  executeBatch(statements: SqlBatchStatement[]): Promise<void>;
}

/** Paths are relative to the app's documents directory, whose location changes between installs. */
export interface FileStore {
  /** Returns null if the file does not exist. */
  getSizeBytes(path: string): Promise<number | null>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Like the other writers, creates missing parent directories. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Copies a file that another component owns, such as the photo picker's cache. */
  copyFromUri(uri: string, path: string): Promise<void>;
  /** Removes a file or a whole directory; a missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Returns the entry names, or an empty list if the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Returns the lower-case hexadecimal digest. */
  computeSha256(path: string): Promise<string>;
  /** Returns a URI that the image view can display. */
  resolveUri(path: string): Promise<string>;
  appendToFormData(form: FormData, field: string, path: string, mimeType: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface PositionFix {
  lat: number;
  lng: number;
  accuracyM: number;
  timestampMs: number;
}

export interface LocationService {
  /** The first fix may be a cached one; check its timestampMs. */
  watchPosition(onFix: (fix: PositionFix) => void, onError: (error: Error) => void): Unsubscribe;
}

export type PermissionName = 'location' | 'camera' | 'photos' | 'notifications';

/** `requestable` can still show the system prompt; `refused` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'refused';

export interface PermissionService {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<'granted' | 'refused'>;
  openSettings(): Promise<void>;
}

export interface NetworkState {
  isConnected: boolean;
  isWifi: boolean;
}

export interface NetworkService {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoPicker {
  /** Both pickers return an empty list when the user cancels. */
  takePhoto(): Promise<PickedPhoto[]>;
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
  /** Returns an upright JPEG without metadata. Never enlarges. */
  resizePhoto(photo: PickedPhoto, maxEdgePx: number): Promise<PickedPhoto>;
}

export interface ImageViewProps {
  uri: string;
  accessibilityLabel: string;
  resizeMode?: 'cover' | 'contain';
  style?: StyleProp<ImageStyle>;
  onError?: () => void;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Shown in Android's notification settings. */
  channelName: string;
}

export interface NotificationService {
  display(notification: LocalNotification): Promise<void>;
  /** Also reports the notification that launched the app. */
  subscribeToPress(listener: (notificationId: string) => void): Unsubscribe;
}

export interface DeviceInfo {
  platform: 'android' | 'ios';
  appVersion: string;
  /** BCP 47 language tags, most preferred first. */
  preferredLanguageTags: string[];
}

export interface LinkService {
  openUrl(url: string): Promise<void>;
}

export interface ShareService {
  shareText(text: string): Promise<void>;
  /** `path` is a FileStore path. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

/** The part of WebSocket that the app uses. */
export interface Socket {
  onopen: (() => void) | null;
  onmessage: ((event: { data?: unknown }) => void) | null;
  onclose: (() => void) | null;
  send(message: string): void;
  close(): void;
}

export interface Clock {
  getTimeMs(): number;
}

/** Everything that the app takes from the device. */
export interface Services {
  apiUrl: string;
  portalUrl: string;
  /** Defaults to axios's own transport. */
  httpAdapter?: AxiosAdapter;
  /** Defaults to the runtime's WebSocket. */
  openSocket?: (url: string) => Socket;
  database: Database;
  files: FileStore;
  settingsStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  location: LocationService;
  permissions: PermissionService;
  network: NetworkService;
  photoPicker: PhotoPicker;
  ImageView: ComponentType<ImageViewProps>;
  /** Removes the copies of photos that the picker, the resizer and the image view keep. */
  clearImageCaches(): Promise<void>;
  notifications: NotificationService;
  /** Null when the build has no Google Maps key. */
  OnlineMap: ComponentType<MapProps> | null;
  device: DeviceInfo;
  links: LinkService;
  share: ShareService;
  clock: Clock;
  safeAreaMetrics: Metrics | null;
}
