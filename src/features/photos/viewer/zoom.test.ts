import { MAX_SCALE, NO_ZOOM, panImage, scaleImage, toggleZoom } from './zoom';

const layout = { viewport: { width: 400, height: 800 }, aspectRatio: 2 };
const centre = { x: 200, y: 400 };

test('keeps the focal point still while scaling', () => {
  expect(scaleImage(NO_ZOOM, 2, { x: 300, y: 400 }, layout)).toEqual({ scale: 2, x: -100, y: 0 });
});

test('stops at the maximum scale', () => {
  expect(scaleImage(NO_ZOOM, 100, centre, layout).scale).toBe(MAX_SCALE);
});

test('centres an image that is pinched below its fitted size', () => {
  expect(scaleImage({ scale: 2, x: 150, y: 0 }, 0.1, centre, layout)).toEqual(NO_ZOOM);
});

test('pans only along an axis that overflows, and only to the edge', () => {
  expect(panImage({ scale: 2, x: 0, y: 0 }, { x: 900, y: 900 }, layout)).toEqual({ scale: 2, x: 200, y: 0 });
});

test.each([
  [1, 2.5],
  [1.2, 1],
])('toggles scale %d to %d', (scale, expectedScale) => {
  expect(toggleZoom({ ...NO_ZOOM, scale }, centre, layout).scale).toBe(expectedScale);
});
