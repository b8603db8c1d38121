import type { Point } from '@pestwatch/contract';

export interface PickedPlace {
  address: string;
  /** Null until the place is known to the street, or the user has confirmed it. */
  point: Point | null;
}

/** A place that the user has been to before, offered with its pin. */
export interface EarlierPlace {
  address: string;
  point: Point;
  detail: string;
}

/** Where a point came from, which tells how far it can be trusted. */
export type PointSource =
  | { kind: 'address' | 'street' | 'suburb' | 'earlier' }
  | { kind: 'coordinates' | 'pin' }
  | { kind: 'position'; accuracyM: number };

export interface SourcedPoint {
  point: Point;
  source: PointSource;
}

/** What a map shows when nothing is known of where the user is. */
export const AUSTRALIA = { centre: { lat: -27, lng: 134 }, spanKm: 4000 };
