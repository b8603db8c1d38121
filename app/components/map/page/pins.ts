import { CELLS_PER_DEGREE } from '@pestwatch/contract/geo';
import {
  type LatLng,
  latLng,
  type Layer,
  layerGroup,
  type Map as LeafletMap,
  marker,
  rectangle,
} from 'leaflet';
import Supercluster, { type ClusterFeature } from 'supercluster';
import { COUNT_MARK, type DrawnPin } from '../messages';
import { post, onMessage } from './bridge';
import { countIcon, dropIcon, totalOf } from './icons';

type Sums = Pick<DrawnPin, 'counts'>;

/** Any closer, and one pin would cover another's middle. */
const CLUSTER_PX = 42;
const HALF_CELL = 0.5 / CELLS_PER_DEGREE;
const ZOOM_STEP = 2;

const clustersOf = (
  pins: DrawnPin[],
  maxZoom: number,
): Supercluster<DrawnPin, Sums> =>
  new Supercluster<DrawnPin, Sums>({
    radius: CLUSTER_PX,
    extent: 256,
    maxZoom,
    map: ({ counts }) => ({ counts }),
    reduce(sums, { counts }) {
      // The sums start as a shallow copy of a smaller cluster's.
      sums.counts = { ...sums.counts };
      for (const [colour, count] of Object.entries(counts)) {
        sums.counts[colour] = (sums.counts[colour] ?? 0) + count;
      }
    },
  }).load(
    pins.map(pin => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

function cellAround({ lat, lng }: LatLng, colours: string[]): Layer {
  return rectangle(
    [
      [lat - HALF_CELL, lng - HALF_CELL],
      [lat + HALF_CELL, lng + HALF_CELL],
    ],
    {
      color: colours.length === 1 ? colours[0] : '#808080',
      weight: 1,
      opacity: 0.5,
      fillOpacity: 0.14,
      interactive: false,
      className: 'cell',
    },
  );
}

export function addPins(map: LeafletMap): void {
  const drawn = layerGroup().addTo(map);
  let clusters = clustersOf([], map.getMaxZoom());
  let clusterLabel = '';

  function drawPin(pin: DrawnPin, at: LatLng): void {
    const colours = Object.keys(pin.counts);
    const isExact = !pin.cell && !pin.zoomsIn && totalOf(pin.counts) === 1;
    const icon = isExact
      ? dropIcon(pin.label, colours[0] ?? '')
      : countIcon(pin.label, pin.counts);
    if (pin.cell) cellAround(at, colours).addTo(drawn);
    marker(at, { icon, keyboard: false })
      .on('click', () => {
        if (pin.zoomsIn) map.setView(at, map.getZoom() + ZOOM_STEP);
        else post({ kind: 'pinsPressed', ids: [pin.id] });
      })
      .addTo(drawn);
  }

  function drawCluster(
    { cluster_id: id, counts }: ClusterFeature<Sums>['properties'],
    at: LatLng,
  ): void {
    const label = clusterLabel.replace(COUNT_MARK, String(totalOf(counts)));
    marker(at, { icon: countIcon(label, counts), keyboard: false })
      .on('click', () => {
        const splitZoom = clusters.getClusterExpansionZoom(id);
        if (splitZoom <= map.getMaxZoom()) {
          map.setView(at, Math.max(splitZoom, map.getZoom() + ZOOM_STEP));
          return;
        }
        const leaves = clusters.getLeaves(id, Infinity);
        post({
          kind: 'pinsPressed',
          ids: leaves.map(leaf => leaf.properties.id),
        });
      })
      .addTo(drawn);
  }

  function draw(): void {
    const view = map.getBounds().pad(0.5);
    const inView = clusters.getClusters(
      [view.getWest(), view.getSouth(), view.getEast(), view.getNorth()],
      map.getZoom(),
    );
    drawn.clearLayers();
    for (const { properties, geometry } of inView) {
      const [lng = 0, lat = 0] = geometry.coordinates;
      // Across 180° the view shows the next copy of the world.
      const turns = Math.round((map.getCenter().lng - lng) / 360);
      const at = latLng(lat, lng + turns * 360);
      if ('cluster' in properties) drawCluster(properties, at);
      else drawPin(properties, at);
    }
  }

  map.on('moveend', draw);
  onMessage('pins', message => {
    clusters = clustersOf(message.pins, map.getMaxZoom());
    clusterLabel = message.clusterLabel;
    draw();
  });
}
