/** The preview's contract with the side panel and the browser tests. Imports types only. */
import type {
  DeviceInfo,
  LocalNotification,
  PermissionName,
  PermissionStatus,
} from '../../mobile/src/native/services';

/** A JSON-encoded Partial<Switches> under this localStorage key sets the initial values. */
export const SWITCHES_STORAGE_KEY = 'preview:switches';

export const DEFAULT_ACCURACY_M = 10;

export interface SimulatedPosition {
  lat: number;
  lng: number;
  accuracyM?: number;
  ageMs?: number;
}

export interface Switches {
  network: 'wifi' | 'cellular' | 'offline';
  /** Null means that no fix arrives. */
  position: SimulatedPosition | null;
  /** False makes every position watch fail. */
  isLocationEnabled: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  /** What the user answers when the app requests a `requestable` permission. */
  permissionAnswer: 'granted' | 'refused';
  /** `stalled` holds every database operation until the switch changes; `failing` rejects it. */
  database: 'working' | 'stalled' | 'failing';
  /** False rejects every link and share, as on a device with no app that handles them. */
  hasHandlerApps: boolean;
  /** Added to the real time. */
  clockOffsetMs: number;
  textScale: number;
  /** Like `appVersion` and `deviceLanguageTag`, read once at launch. */
  platform: DeviceInfo['platform'];
  appVersion: string;
  deviceLanguageTag: string;
}

export const DEFAULT_SWITCHES: Switches = {
  network: 'wifi',
  position: null,
  isLocationEnabled: true,
  permissions: {
    location: 'requestable',
    camera: 'requestable',
    photos: 'requestable',
    notifications: 'requestable',
  },
  permissionAnswer: 'granted',
  database: 'working',
  hasHandlerApps: true,
  clockOffsetMs: 0,
  textScale: 1,
  platform: 'ios',
  appVersion: '1.0.0',
  deviceLanguageTag: 'en-GB',
};

export type LogEntry =
  | { kind: 'link'; url: string }
  | { kind: 'sharedText'; text: string }
  | { kind: 'sharedFile'; path: string; mimeType: string; uri: string }
  | { kind: 'notification'; notification: LocalNotification }
  | { kind: 'permissionRequest'; name: PermissionName }
  | { kind: 'systemSettings' };

export interface PreviewControl {
  getSwitches(): Switches;
  setSwitches(changes: Partial<Switches>): void;
  /** Returns what the app handed to the system, oldest first. */
  getLog(): LogEntry[];
  pressNotification(notificationId: string): void;
  /** Erases the database, files and settings, then relaunches. The keychain stays, as on iOS. */
  resetInstall(): Promise<void>;
}

declare global {
  interface Window {
    /** Defined in the phone's window once the app has started. */
    vieiroPreview: PreviewControl;
  }
}
