import { useState } from 'react';
import { useMapAreas } from '../../../api/map';
import { useProperties } from '../../../api/properties';
import { AUSTRALIA } from '../../../components/place/pickedPlace';
import { useNearby } from '../../../components/place/useNearby';
import { useMe } from '../../../store/session';
import {
  boundsOf,
  NEIGHBOURHOOD_KM,
  openingFrame,
  wholeFrame,
  type Frame,
} from './frames';

/** The server answers at the closest zoom that suits the bounds. */
const CLOSE_ZOOM = 14;

interface HomeFrames {
  opening: Frame;
  /** A business's whole service area and its jobs. */
  whole?: Frame;
}

/** Where the map opens: on the service area and its jobs, the first property or the device, in that order. */
export function useHomeFrame(): HomeFrames {
  const { business } = useMe();
  const nearby = useNearby();
  const [property] = useProperties().data ?? [];
  const area = business &&
    nearby && { centre: nearby, spanKm: business.serviceRadiusKm * 2 };

  // A job more than twice the radius away would shrink the rest to a dot, so it is left out.
  const { data } = useMapAreas({
    side: 'own',
    type: null,
    view: area
      ? {
          bounds: boundsOf({ ...area, spanKm: area.spanKm * 2 }),
          zoom: CLOSE_ZOOM,
        }
      : null,
  });
  // Only the first answer counts, so that a new job never moves a map that is in use.
  const [firstJobs, setFirstJobs] = useState(data);
  if (data && !firstJobs) setFirstJobs(data);

  if (area) {
    return {
      opening: openingFrame(area, firstJobs ?? []),
      whole: wholeFrame(area, data ?? []),
    };
  }
  if (property) {
    const spanKm = Math.max(NEIGHBOURHOOD_KM, property.radiusKm * 2);
    return { opening: { centre: property, spanKm } };
  }
  return {
    opening: nearby ? { centre: nearby, spanKm: NEIGHBOURHOOD_KM } : AUSTRALIA,
  };
}
