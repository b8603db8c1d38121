import { toByteArray } from 'base64-js';
import type { Layer, Map as LeafletMap } from 'leaflet';
import {
  leafletLayer,
  type LeafletLayerOptions,
  type View,
} from 'protomaps-leaflet';
import { post, onMessage } from './bridge';
import { addLabels, type LabelSource } from './labels';
import { DARK, labelRules, LIGHT, paintRules } from './style';

const waiting = new Map<number, (base64: string | null) => void>();
let requestCount = 0;

/** The page has no network, so it reads tiles from the app as if from a PMTiles archive. */
const tilesFromApp = {
  async getZxy(z: number, x: number, y: number) {
    const base64 = await new Promise<string | null>(resolve => {
      waiting.set(++requestCount, resolve);
      post({ kind: 'tileWanted', request: requestCount, tile: { z, x, y } });
    });
    // An aborted tile is left blank and is asked for again when it next comes into view.
    if (base64 === null) throw new DOMException('No tile', 'AbortError');
    return { data: toByteArray(base64).buffer };
  },
};

export function addBasemap(map: LeafletMap): void {
  let layer: (Layer & { views: Map<string, View> }) | undefined;
  let labelSource: LabelSource | undefined;
  const redrawLabels = addLabels(map, () => labelSource);

  onMessage('tile', ({ request, base64 }) => {
    waiting.get(request)?.(base64);
    waiting.delete(request);
  });

  onMessage('look', ({ dark, still, maxTileZoom }) => {
    const colours = dark ? DARK : LIGHT;
    for (const name of ['land', 'ink', 'paper'] as const) {
      document.body.style.setProperty(`--${name}`, colours[name]);
    }
    document.body.inert = still;
    layer?.remove();
    labelSource = undefined;
    if (maxTileZoom === null) return;
    layer = leafletLayer({
      url: tilesFromApp as unknown as LeafletLayerOptions['url'],
      maxDataZoom: maxTileZoom,
      backgroundColor: colours.land,
      paintRules: paintRules(colours),
    }) as unknown as NonNullable<typeof layer>;
    labelSource = { view: layer.views.get('')!, rules: labelRules(colours) };
    layer.on('tileload', redrawLabels).addTo(map);
  });
}
