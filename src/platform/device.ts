import type { ComponentType } from 'react';
import type { ThemeMode } from '../domain/settings';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface DeviceLocale {
  /** ISO 639-1 codes in the user's order of preference. */
  languageCodes: string[];
  regionCode: string | null;
  currencyCode: string | null;
}

export interface Device {
  appVersion: string;
  getLocale: () => DeviceLocale;
  isOnline: () => Promise<boolean>;
  hideSplashScreen: () => void;
  /** Applies the app's theme to system UI, such as dialogs and the share sheet. */
  setThemeMode: (themeMode: ThemeMode) => void;
}

export interface Links {
  openUrl: (url: string) => Promise<void>;
  getInitialUrl: () => Promise<string | null>;
  /** Returns the function that unsubscribes. */
  subscribeToUrls: (listener: (url: string) => void) => () => void;
}

export interface Haptics {
  playFeedback: (kind: 'selection' | 'success' | 'warning') => void;
}

export interface DatePickerProps {
  /** All dates are local calendar dates, `YYYY-MM-DD`. */
  date: string;
  maxDate: string;
  language: string;
  isDark: boolean;
  accentColor: string;
  onChange: (date: string) => void;
  /** Fires when a dialog closes without a choice. An inline picker never fires it. */
  onDismiss: () => void;
}

export interface DatePicker {
  /** `dialog` opens a system dialog on mount and draws nothing; `inline` draws a calendar. */
  presentation: 'dialog' | 'inline';
  Calendar: ComponentType<DatePickerProps>;
}

export interface LocalNotice {
  id: string;
  title: string;
  body: string;
}

export interface NoticeService {
  /** Shows a local notification. Does nothing without the notifications permission. */
  schedule: (notice: LocalNotice) => Promise<void>;
  /** Cancels a pending notification and dismisses a delivered one. */
  cancel: (id: string) => Promise<void>;
  /** Fires when the user taps a notification, including one that launched the app. Returns the unsubscriber. */
  subscribeToTaps: (listener: () => void) => () => void;
}
