import type { Alert, AlertType, DevicePlatform } from '@data/api/generated/types.gen';

export type Unsubscribe = () => void;

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** Holds one secret in the platform's keychain or keystore. */
export type SecureStore = {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
};

export type NetworkMonitor = {
  /** Calls `listener` with the current state and after every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
};

type DeviceLocale = {
  /** ISO 639 codes, most preferred first. */
  languageCodes: string[];
  timeZone: string;
  uses24HourClock: boolean;
};

export type Device = {
  platform: DevicePlatform;
  getLocale(): DeviceLocale;
  /** The system's text size, where 1 is the default. */
  getFontScale(): number;
  onFontScaleChange(listener: () => void): Unsubscribe;
  generateUuid(): string;
};

export type Haptics = {
  playSelection(): void;
  playSuccess(): void;
};

export type HornPlayer = {
  /** Plays from the start, also while playing. `volume` ranges from 0 to 1. */
  playHorn(volume: number): Promise<void>;
};

export type ShareSheet = {
  shareText(text: string): Promise<void>;
};

/** An alert is acknowledged once the promise resolves. */
export type AlertHandler = (alert: Alert) => Promise<void>;

export type PushGateway = {
  register(token: string, installId: string): void;
  unregister(): void;
  onMessage(handler: AlertHandler): Unsubscribe;
};

export type MatchNotification = {
  id: string;
  matchId: string;
  channel: { id: Exclude<AlertType, 'goalDisallowed'>; name: string };
  title: string;
  body: string;
};

export type Notifier = {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  displayNotification(notification: MatchNotification): Promise<void>;
  /** Replaces a scheduled notification with the same id. `timestampMs` must be in the future. */
  scheduleNotification(notification: MatchNotification, timestampMs: number): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelScheduledNotification(id: string): Promise<void>;
  /** Also reports the press that launched the app. */
  onPress(handler: (matchId: string) => void): Unsubscribe;
};

/** Everything that the app needs from outside. An entry point chooses the implementations. */
export type AppServices = {
  apiUrl: string;
  fetch: typeof fetch;
  device: Device;
  haptics: Haptics;
  hornPlayer: HornPlayer;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  pushGateway: PushGateway;
  secureStore: SecureStore;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
};
