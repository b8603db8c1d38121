import type { Point } from '@pestwatch/contract';
import { useProperties } from '../../../api/properties';
import { AUSTRALIA } from '../../../components/place/pickedPlace';
import { useNearby } from '../../../components/place/useNearby';
import { useMe } from '../../../store/session';

export const NEIGHBOURHOOD_KM = 6;

/** Where the map opens: on the service area, the first property or the device, in that order. */
export function useHomeFrame(): { centre: Point; spanKm: number } {
  const { business } = useMe();
  const nearby = useNearby();
  const [property] = useProperties().data ?? [];

  if (business && nearby) {
    return { centre: nearby, spanKm: business.serviceRadiusKm };
  }
  if (property) {
    const spanKm = Math.max(NEIGHBOURHOOD_KM, property.radiusKm * 2);
    return { centre: property, spanKm };
  }
  return nearby ? { centre: nearby, spanKm: NEIGHBOURHOOD_KM } : AUSTRALIA;
}
