import type { MapBounds } from '@pestwatch/contract';

/** One street within one suburb and postcode. Text that the file lacks is empty, never null. */
export interface StreetRow {
  /** Made from the name and the area, so that importing again finds the same row. */
  id: number;
  /** The name's key without its type: "barkly" for Barkly Street. */
  stem: string;
  name: string;
  city: string;
  cityKey: string;
  region: string;
  postcode: string;
  /** Where one of its houses is, or for a region's street a point on it. */
  lat: number;
  lng: number;
  /** The region whose map it was read from. Null for an imported street. */
  regionId: number | null;
  /** A map has no suburb boundaries: the street is near `city`, but nearer to another suburb's centre. */
  isNearCity: boolean;
}

export interface HouseRow {
  streetId: number;
  /** Without any unit: "12", "12a" or "244-246". */
  number: string;
  firstNumber: number;
  lastNumber: number;
  lat: number;
  lng: number;
}

/** An area of the map that `add-region` has copied. */
export interface RegionRow extends MapBounds {
  id: number;
  name: string;
  /** A hash that changes with the source, so that a resumed download never mixes two builds. */
  sourceVersion: string;
  /** The size of all its tiles. */
  bytes: number;
  /** Null while it is being added or removed. Its tiles are served only once this is set. */
  addedAt: string | null;
}

export interface RegionTileRow {
  regionId: number;
  /** The tile's number in a PMTiles archive. */
  tileId: number;
  gzipped: Buffer;
}

export interface AddressTables {
  regions: RegionRow;
  regionTiles: RegionTileRow;
  streets: StreetRow;
  houses: HouseRow;
}
