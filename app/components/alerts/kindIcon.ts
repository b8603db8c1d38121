import type { AlertKind } from '@pestwatch/contract';

const ICONS: Record<AlertKind, string> = {
  infestation: 'bug',
  request: 'calendar-check',
  membership: 'user-group',
  moderation: 'eye-slash',
  news: 'newspaper',
};

/** A kind that this app does not know gets a bell. */
export const kindIcon = (kind: AlertKind): string => ICONS[kind] ?? 'bell';
