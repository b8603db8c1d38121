import type { Ref } from 'react';
import type { ACCEPTED_MIMES } from '@pestwatch/contract';

export type AcceptedMime = (typeof ACCEPTED_MIMES)[number];

/** A temporary file that the OS may clear: stage it or discard it. */
export interface PickedFile {
  uri: string;
  name: string;
}

export type PickResult =
  | { outcome: 'picked'; files: PickedFile[] }
  | { outcome: 'cancelled' | 'denied' | 'unavailable' | 'failed' };

/** The name is relative, because an app update can move the documents folder. */
export interface StagedFile {
  name: string;
  sizeBytes: number;
}

export interface StoredTile {
  name: string;
  sizeBytes: number;
  savedAt: number;
}

export type PositionResult =
  | { outcome: 'found'; lat: number; lng: number; accuracyM: number }
  | { outcome: 'denied' | 'unavailable' };

export type NotificationPermission = 'granted' | 'denied' | 'undecided';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export type ShareResult = 'shared' | 'copied' | 'cancelled' | 'failed';

export interface PdfViewProps {
  source: { uri: string } | { bytes: ArrayBuffer };
  label: string;
  onError: () => void;
}

export interface InlineDatePickerProps {
  mode: 'date' | 'datetime';
  value: Date;
  onChange: (date: Date) => void;
  label: string;
  dark: boolean;
  minimumDate?: Date;
  maximumDate?: Date;
}

export interface HtmlViewHandle {
  post: (data: string) => void;
}

/**
 * The page sends with `window.ReactNativeWebView.postMessage`. It listens for
 * `message` on `window` in the capture phase, since Android fires it at `document`.
 */
export interface HtmlViewProps {
  html: string;
  label: string;
  onMessage: (data: string) => void;
  ref?: Ref<HtmlViewHandle>;
}
