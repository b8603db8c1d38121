import {
  circle,
  circleMarker,
  type LatLng,
  layerGroup,
  type LeafletKeyboardEvent,
  type Map as LeafletMap,
  marker,
} from 'leaflet';
import { post, onMessage } from './bridge';
import { dropIcon } from './icons';

const NUDGES: Record<string, [number, number]> = {
  ArrowLeft: [-8, 0],
  ArrowRight: [8, 0],
  ArrowUp: [0, -8],
  ArrowDown: [0, 8],
};

export function addCircle(map: LeafletMap): void {
  const drawn = layerGroup().addTo(map);
  onMessage('circle', ({ centre, km, colour }) => {
    drawn.clearLayers();
    if (km === null) return;
    circle(centre, {
      radius: km * 1000,
      color: colour,
      weight: 1.5,
      fillOpacity: 0.08,
      interactive: false,
    }).addTo(drawn);
    circleMarker(centre, {
      radius: 5,
      color: '#ffffff',
      weight: 2,
      fillColor: colour,
      fillOpacity: 1,
      interactive: false,
      className: 'centre',
    }).addTo(drawn);
  });
}

/** A pin that is dragged, or moved by a tap on the map or by the arrow keys. */
export function addDraggablePin(map: LeafletMap): void {
  const pin = marker([0, 0], {
    draggable: true,
    autoPan: true,
    keyboard: false,
  });
  let look = '';

  function moveTo(to: LatLng): void {
    if (!look) return;
    const { lat, lng } = to.wrap();
    const rounded = (degrees: number): number => Number(degrees.toFixed(6));
    post({ kind: 'dragged', point: { lat: rounded(lat), lng: rounded(lng) } });
  }

  function nudge({ originalEvent: event }: LeafletKeyboardEvent): void {
    const step = NUDGES[event.key];
    if (!step) return;
    moveTo(map.unproject(map.project(pin.getLatLng()).add(step)));
  }

  map.on('click', event => moveTo(event.latlng));
  pin.on('move', () => map.fire('pinmove'));
  pin.on('dragend', () => moveTo(pin.getLatLng())).on('keydown', nudge);

  onMessage('draggable', ({ point, colour, label }) => {
    // A new icon would take the keyboard's focus away.
    if (look !== colour + label) {
      look = colour + label;
      pin.setIcon(dropIcon(label, colour, 'draggable'));
    }
    if (point) pin.setLatLng(point).addTo(map);
    else pin.remove();
  });
}
