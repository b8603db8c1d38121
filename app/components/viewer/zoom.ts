export interface Offset {
  x: number;
  y: number;
}

export interface Zoom extends Offset {
  scale: number;
}

export interface Frame {
  width: number;
  height: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };
export const ENLARGED: Zoom = { scale: 2.5, x: 0, y: 0 };
const MAX_SCALE = 6;

/** Where the fingers are: their middle, and how far apart. One finger has a spread of 0. */
export interface Grip extends Offset {
  spread: number;
}

export function gripOf(touches: readonly Offset[]): Grip {
  const [first = FITTED, second = first] = touches;
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    spread: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

/** The zoom after the fingers move. The picture never leaves its frame. */
export function zoomAfter(
  zoom: Zoom,
  from: Grip,
  to: Grip,
  frame: Frame,
): Zoom {
  // A finger that lands or lifts makes the middle jump, which is not a move.
  if (from.spread > 0 !== to.spread > 0) return zoom;
  const pinch = from.spread > 0 ? to.spread / from.spread : 1;
  const scale = clamp(zoom.scale * pinch, 1, MAX_SCALE);
  const shifted = (axis: keyof Offset, length: number): number => {
    const slack = (length * (scale - 1)) / 2;
    const moved = (zoom[axis] * scale) / zoom.scale + to[axis] - from[axis];
    return clamp(moved, -slack, slack);
  };
  return { scale, x: shifted('x', frame.width), y: shifted('y', frame.height) };
}
