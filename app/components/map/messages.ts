import type { Point, TileAddress } from '@pestwatch/contract';
import type { CoveredPoint, MapView } from './mapTypes';

export interface DrawnPin extends Point {
  id: string;
  label: string;
  /** How many jobs there are of each colour. */
  counts: Record<string, number>;
  cell: boolean;
  zoomsIn: boolean;
}

/** What the app tells the map page. It all travels as JSON, and none of it is ever read as HTML. */
export type ToPage =
  | { kind: 'look'; dark: boolean; still: boolean; maxTileZoom: number | null }
  | { kind: 'frame'; centre: Point; spanKm: number }
  | { kind: 'buttons'; x: number; y: number; width: number; height: number }
  | { kind: 'zoom'; by: number }
  | { kind: 'uncover'; covered: CoveredPoint }
  | { kind: 'pins'; pins: DrawnPin[]; clusterLabel: string }
  | { kind: 'circle'; centre: Point; km: number | null; colour: string }
  | { kind: 'draggable'; point: Point | null; colour: string; label: string }
  | { kind: 'tile'; request: number; base64: string | null };

export type MessageOf<Kind extends ToPage['kind']> = Extract<
  ToPage,
  { kind: Kind }
>;

export type FromPage =
  | { kind: 'ready' }
  | { kind: 'tileWanted'; request: number; tile: TileAddress }
  | { kind: 'viewChanged'; view: MapView }
  | { kind: 'pinsPressed'; ids: string[] }
  | { kind: 'dragged'; point: Point };

/** Stands for the number of jobs in a cluster's label. */
export const COUNT_MARK = '#';
