import type { Point } from '@pestwatch/contract';

export interface PickedPlace {
  address: string;
  /** Null until the place is known to the street, or the user has confirmed it. */
  point: Point | null;
}

/** How a point was come by, which tells how far it can be trusted. */
export type PointSource =
  | { kind: 'address' | 'street' | 'suburb' | 'coordinates' | 'pin' }
  | { kind: 'position'; accuracyM: number };

export interface SourcedPoint {
  point: Point;
  source: PointSource;
}

/** What a map shows when nothing is known of where the user is. */
export const AUSTRALIA = { centre: { lat: -27, lng: 134 }, spanKm: 4000 };
