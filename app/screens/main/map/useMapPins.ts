import type { MapArea, MapBounds, Point } from '@pestwatch/contract';
import { useMemo, useState } from 'react';
import { useMapAreas, type MapSide } from '../../../api/map';
import type { MapPin, MapView } from '../../../components/map/mapTypes';

export interface MapPins {
  pins: MapPin[];
  loading: boolean;
  isEmpty: boolean;
  /** False also when the only pins are those of a view that was left. */
  hasPinsInView: boolean;
  error: Error | null;
  retry: () => void;
}

function pinOf(
  side: MapSide,
  { lat, lng, byType, extent, jobId }: MapArea,
): MapPin {
  const cell = side === 'public' && extent === 'cell';
  const zoomsIn = !cell && jobId === null;
  return { id: jobId ?? `${lat},${lng}`, lat, lng, byType, cell, zoomsIn };
}

function isInside(
  { lat, lng }: Point,
  { west, south, east, north }: MapBounds,
): boolean {
  const crossesDateLine = west > east;
  return (
    lat >= south &&
    lat <= north &&
    (crossesDateLine ? lng >= west || lng <= east : lng >= west && lng <= east)
  );
}

export function useMapPins(
  side: MapSide,
  type: string | null,
  view: MapView | null,
): MapPins {
  const { data, error, refetch } = useMapAreas({ side, type, view });

  // Pins stay while the next view loads or fails, but never under another filter.
  const filter = `${side} ${type}`;
  const [last, setLast] = useState({ filter, areas: data });
  if (data && data !== last.areas) setLast({ filter, areas: data });
  const areas = data ?? (last.filter === filter ? last.areas : undefined);

  return {
    pins: useMemo(
      () => (areas ?? []).map(area => pinOf(side, area)),
      [areas, side],
    ),
    loading: !areas && !error,
    isEmpty: areas?.length === 0,
    hasPinsInView: !!view && !!areas?.some(area => isInside(area, view.bounds)),
    error,
    retry: () => void refetch(),
  };
}
