import {
  bounds,
  type Bounds,
  DomUtil,
  type Map as LeafletMap,
  point,
} from 'leaflet';
import {
  type Bbox,
  Labeler,
  type LabelRule,
  type PreparedTile,
  toIndex,
  type View,
} from 'protomaps-leaflet';
import { onMessage } from './bridge';

export interface LabelSource {
  view: View;
  rules: LabelRule[];
}

const COVERING = '.drop, .ring, .leaflet-control-scale';
/** The app draws the attribution over the foot of the page. */
const FOOT_PX = 28;
/** A name or a house number that would lie under a pin is tried this far below and above. */
const SHIFTS_PX: Record<string, number[]> = {
  places: [0, 16, 32, -32],
  buildings: [0, 10],
};

const boundsOf = ({ minX, minY, maxX, maxY }: Bbox): Bounds =>
  bounds([minX, minY], [maxX, maxY]);

/** Tests whether a box, in the map's pixels, is wholly in view and under no pin or button. */
function clearSpace(
  { min, max }: Required<Bounds>,
  buttons: DOMRect,
): (box: Bbox) => boolean {
  const inView = bounds(min, max.subtract([0, FOOT_PX]));
  const covered = [...document.querySelectorAll(COVERING)]
    .map(element => element.getBoundingClientRect())
    .concat(buttons)
    .map(({ left, top, right, bottom }) =>
      bounds(point(left, top).add(min), point(right, bottom).add(min)),
    );
  return box =>
    inView.contains(boundsOf(box)) &&
    !covered.some(pin => pin.intersects(boundsOf(box)));
}

function keptClear(
  rule: LabelRule,
  isClear: (box: Bbox) => boolean,
): LabelRule {
  const shifts = SHIFTS_PX[rule.dataLayer] ?? [0];
  const place: LabelRule['symbolizer']['place'] = (layout, lines, feature) => {
    for (const shift of shifts) {
      const shifted = lines.map(line =>
        line.map(at => Object.assign(at.clone(), { y: at.y + shift })),
      );
      const labels = rule.symbolizer
        .place(layout, shifted, feature)
        ?.filter(label => label.bboxes.every(isClear));
      if (labels?.length) return labels;
    }
    return undefined;
  };
  return { ...rule, symbolizer: { place } };
}

const loadedTiles = (view: View, z: number, box: Bbox): PreparedTile[] =>
  view.dataTilesForBounds(z, box).flatMap(tile => {
    const data = view.tileCache.cache.get(toIndex(tile.dataTile))?.data;
    return data ? [{ ...tile, data, z }] : [];
  });

/**
 * Draws all labels on one canvas over the tiles, so that none is cut at a tile's edge and all can avoid the pins.
 * Returns the function that draws them again.
 */
export function addLabels(
  map: LeafletMap,
  currentSource: () => LabelSource | undefined,
): () => void {
  const pane = map.createPane('labels');
  const canvas = DomUtil.create('canvas', 'leaflet-zoom-hide', pane);
  const context = canvas.getContext('2d')!;
  let frame = 0;
  let buttons = new DOMRect();

  function draw(): void {
    const pixels = map.getPixelBounds() as Required<Bounds>;
    const { min, max } = pixels;
    const size = map.getSize();
    DomUtil.setPosition(canvas, map.containerPointToLayerPoint([0, 0]));
    canvas.style.width = `${size.x}px`;
    canvas.width = size.x * devicePixelRatio;
    canvas.height = size.y * devicePixelRatio;
    const source = currentSource();
    if (!source) return;

    const zoom = Math.round(map.getZoom());
    const box = { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
    const isClear = clearSpace(pixels, buttons);
    const rules = source.rules.map(rule => keptClear(rule, isClear));
    const labeler = new Labeler(zoom, context, rules, Infinity);
    labeler.add(new Map([['', loadedTiles(source.view, zoom, box)]]));

    context.scale(devicePixelRatio, devicePixelRatio);
    context.lineJoin = 'round';
    for (const { anchor, draw } of labeler.index.searchBbox(box, Infinity)) {
      context.save();
      context.translate(anchor.x - min.x, anchor.y - min.y);
      draw(context);
      context.restore();
    }
  }

  function redraw(): void {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(draw);
  }

  map.on('moveend layeradd layerremove pinmove', redraw);
  onMessage('buttons', ({ x, y, width, height }) => {
    buttons = new DOMRect(x, y, width, height);
    redraw();
  });
  // A canvas does not wait for a web font, or draw again when it comes.
  void document.fonts.load('12px Poppins').then(redraw);
  return redraw;
}
