import type { Point } from '@pestwatch/contract';
import { useQuery } from '@tanstack/react-query';
import { currentPosition, hasLocationPermission } from '../../device/position';
import { useMe } from '../../store/session';

const FRESH_MS = 600_000;

/** Rounded to about a kilometre, which is all that the server needs to know. */
const rough = (degrees: number): number => Number(degrees.toFixed(2));

async function roughPosition(): Promise<Point | null> {
  if (!(await hasLocationPermission())) return null;
  const position = await currentPosition();
  return position.outcome === 'found'
    ? { lat: rough(position.lat), lng: rough(position.lng) }
    : null;
}

/**
 * Where to look first: the business, or else the device if it has already been allowed to tell.
 * It orders suggestions and opens maps, and is never a job's or a property's point.
 */
export function useNearby(): Point | undefined {
  const { business } = useMe();
  const { data: position } = useQuery({
    queryKey: ['nearby'],
    queryFn: roughPosition,
    enabled: !business,
    staleTime: FRESH_MS,
  });
  return business
    ? { lat: business.centerLat, lng: business.centerLng }
    : (position ?? undefined);
}
