import { FITTED, gripOf, zoomAfter } from './zoom';

const FRAME = { width: 400, height: 800 };
const fingers = (...xs: number[]) => gripOf(xs.map(x => ({ x, y: 300 })));

test('a pinch scales the picture, between fitted and six times', () => {
  const scaleAfter = (...to: number[]) =>
    zoomAfter(FITTED, fingers(180, 220), fingers(...to), FRAME).scale;
  expect(scaleAfter(160, 240)).toBe(2);
  expect(scaleAfter(195, 205)).toBe(1);
  expect(scaleAfter(0, 400)).toBe(6);
});

test('a drag moves an enlarged picture as far as its edge', () => {
  const enlarged = { scale: 2, x: 0, y: 0 };
  expect(zoomAfter(enlarged, fingers(0), fingers(50), FRAME).x).toBe(50);
  expect(zoomAfter(enlarged, fingers(0), fingers(390), FRAME).x).toBe(200);
  expect(zoomAfter(FITTED, fingers(0), fingers(50), FRAME).x).toBe(0);
});

test('lifting one of two fingers does not jolt the picture', () => {
  const zoom = { scale: 3, x: 20, y: 0 };
  expect(zoomAfter(zoom, fingers(100, 300), fingers(100), FRAME)).toBe(zoom);
});
