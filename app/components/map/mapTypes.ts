import type { MapBounds, Point } from '@pestwatch/contract';

export interface MapPin extends Point {
  id: string;
  /** The report type of a pin that stands for one job. */
  type?: string | null;
  /** The count of each report type, for a pin that stands for several. */
  byType?: Record<string, number>;
  /** A public grid point, drawn over its faint cell so that it is not read as one house. */
  cell?: boolean;
  /** Sums a wider area, so that a tap looks closer. */
  zoomsIn?: boolean;
}

export interface MapView {
  bounds: MapBounds;
  zoom: number;
}

/** A point to keep in sight while a panel lies over the foot of the map. */
export interface CoveredPoint {
  point: Point;
  /** How much of the map's height the panel can take, from 0 to 1. */
  share: number;
}
