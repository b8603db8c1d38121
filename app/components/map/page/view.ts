import { latLng, type Map as LeafletMap, Util } from 'leaflet';
import type { MapView } from '../mapTypes';
import type { MessageOf } from '../messages';
import { post, onMessage } from './bridge';

/** Where a covered point is moved to, as a share of the height above the panel. The legend takes the top. */
const UNCOVERED_DEPTH = 0.6;

const hasSize = (map: LeafletMap): boolean =>
  map.getSize().x > 0 && map.getSize().y > 0;

function viewOf(map: LeafletMap): MapView {
  const bounds = map.getBounds();
  const wholeWorld = bounds.getEast() - bounds.getWest() >= 360;
  const wrapped = (lng: number): number => Util.wrapNum(lng, [-180, 180], true);
  return {
    zoom: map.getZoom(),
    bounds: {
      west: wholeWorld ? -180 : wrapped(bounds.getWest()),
      south: Math.max(-90, bounds.getSouth()),
      east: wholeWorld ? 180 : wrapped(bounds.getEast()),
      north: Math.min(90, bounds.getNorth()),
    },
  };
}

/** Moves the view as the app asks, and tells the app what is in view. */
export function followView(map: LeafletMap): void {
  // A frame that comes while the page has no size waits until it has one.
  let pending: MessageOf<'frame'> | undefined;
  let framed = false;

  function applyFrame(): void {
    if (!pending || !hasSize(map)) return;
    const { centre, spanKm } = pending;
    pending = undefined;
    framed = true;
    const zoom = map.getBoundsZoom(latLng(centre).toBounds(spanKm * 1000));
    map.setView(centre, zoom, { animate: false });
  }

  map.on('resize', applyFrame).on('moveend', () => {
    if (framed && hasSize(map)) {
      post({ kind: 'viewChanged', view: viewOf(map) });
    }
  });
  onMessage('frame', frame => {
    pending = frame;
    map.invalidateSize();
    applyFrame();
  });
  onMessage('uncover', ({ covered: { point, share } }) => {
    const wantedY = map.getSize().y * (1 - share) * UNCOVERED_DEPTH;
    const below = map.latLngToContainerPoint(point).y - wantedY;
    if (below > 0) map.panBy([0, below]);
  });
  onMessage('zoom', ({ by }) => map.setZoom(map.getZoom() + by));
}
