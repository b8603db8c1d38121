import { control, map as leafletMap } from 'leaflet';
import { addBasemap } from './basemap';
import { post } from './bridge';
import { addCircle, addDraggablePin } from './marks';
import { addPins } from './pins';
import { followView } from './view';

// The app draws the zoom buttons and the attribution, in its own type and language.
const map = leafletMap('map', {
  center: [0, 0],
  zoom: 2,
  minZoom: 2,
  maxZoom: 19,
  zoomControl: false,
  attributionControl: false,
  worldCopyJump: true,
});
control.scale({ imperial: false, maxWidth: 80 }).addTo(map);

followView(map);
addBasemap(map);
addCircle(map);
addPins(map);
addDraggablePin(map);
post({ kind: 'ready' });
