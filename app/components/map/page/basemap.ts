import { toByteArray } from 'base64-js';
import type { Layer, Map as LeafletMap } from 'leaflet';
import { leafletLayer, type LeafletLayerOptions } from 'protomaps-leaflet';
import { tell, whenTold } from './bridge';
import { DARK, labelRules, LIGHT, paintRules } from './style';

const waiting = new Map<number, (base64: string | null) => void>();
let requestCount = 0;

/** The page has no network, so it reads tiles from the app as if from a PMTiles archive. */
const tilesFromApp = {
  async getZxy(z: number, x: number, y: number) {
    const base64 = await new Promise<string | null>(resolve => {
      waiting.set(++requestCount, resolve);
      tell({ kind: 'tileWanted', request: requestCount, tile: { z, x, y } });
    });
    // An aborted tile is left blank and is asked for again when it next comes into view.
    if (base64 === null) throw new DOMException('No tile', 'AbortError');
    return { data: toByteArray(base64).buffer };
  },
};

export function addBasemap(map: LeafletMap): void {
  let layer: Layer | undefined;

  whenTold('tile', ({ request, base64 }) => {
    waiting.get(request)?.(base64);
    waiting.delete(request);
  });

  whenTold('look', ({ dark, still, maxTileZoom }) => {
    const colours = dark ? DARK : LIGHT;
    for (const name of ['land', 'ink', 'paper'] as const) {
      document.body.style.setProperty(`--${name}`, colours[name]);
    }
    document.body.inert = still;
    layer?.remove();
    if (maxTileZoom === null) return;
    layer = leafletLayer({
      url: tilesFromApp as unknown as LeafletLayerOptions['url'],
      maxDataZoom: maxTileZoom,
      backgroundColor: colours.land,
      paintRules: paintRules(colours),
      labelRules: labelRules(colours),
    }) as unknown as Layer;
    layer.addTo(map);
  });
}
