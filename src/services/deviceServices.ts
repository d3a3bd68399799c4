/** What the app needs from the device. The entry point supplies the implementations. */
import type { LogWarning } from '@/models/apiParsing';
import type { WidgetSnapshot } from '@/models/widgets/widgetSnapshot';

import type { Notifier } from './alerts/notifier';

export interface AppConfig {
  /** The server's address, without a trailing slash. */
  apiBaseUrl: string;
  globeUrl: string;
  version: string;
}

export interface Clock {
  getNowMs(): number;
  /** Returns the device's current IANA time zone. */
  getTimeZone(): string;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface DeviceServices {
  config: AppConfig;
  clock: Clock;
  storage: KeyValueStorage;
  notifier: Notifier;
  /** Redraws every placed widget from snapshot. */
  updateWidgets: (snapshot: WidgetSnapshot) => Promise<void>;
  /** Writes to the device's own log. Nothing is sent anywhere. */
  logWarning: LogWarning;
  openBrowser: (url: string) => Promise<void>;
  playHaptic: () => void;
  generateId: () => string;
  /** Asks before a destructive action, and resolves to whether the user confirmed it. */
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  /** Returns a function that unsubscribes. */
  onReconnect: (listener: () => void) => () => void;
}
