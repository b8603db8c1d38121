import type { MapArea, MapBounds, Page } from '@pestwatch/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';
import { jobKeys } from './jobCache';
import { publicKey } from './search';

/** A business's own jobs at their exact points, or everyone's as the public sees them. */
export type MapSide = 'own' | 'public';

interface MapRequest {
  side: MapSide;
  type: string | null;
  view: { bounds: MapBounds; zoom: number } | null;
}

const SOURCES = {
  own: { key: jobKeys.map, path: '/jobs/map' },
  public: { key: [...publicKey, 'map'], path: '/public/map' },
};
const KEPT_MS = 300_000;

/** Grown to a grid of quarter tiles, so that a small move asks for nothing new. */
function snapped(
  { west, south, east, north }: MapBounds,
  zoom: number,
): string {
  const step = 90 / 2 ** zoom;
  const down = (degrees: number): number => Math.floor(degrees / step) * step;
  const up = (degrees: number): number => Math.ceil(degrees / step) * step;
  const endsMeet = west > east && down(west) <= up(east);
  return endsMeet
    ? [-180, down(south), 180, up(north)].join()
    : [down(west), down(south), up(east), up(north)].join();
}

/** The jobs in view, summed by area. Idle until there is a view. */
export function useMapAreas({
  side,
  type,
  view,
}: MapRequest): UseQueryResult<MapArea[]> {
  const { key, path } = SOURCES[side];
  const params = view && {
    bounds: snapped(view.bounds, view.zoom),
    zoom: view.zoom,
    type: type ?? undefined,
  };
  return useQuery({
    queryKey: [...key, params],
    queryFn: async ({ signal }) =>
      (await api.get<Page<MapArea>>(path, { params: params ?? {}, signal }))
        .items,
    enabled: view !== null,
    gcTime: KEPT_MS,
  });
}
