import {
  clampOffset,
  INITIAL_ZOOM,
  MAX_SCALE,
  scaleAroundPoint,
} from './zoomGeometry';

const FRAME = { width: 400, height: 800 };
const LANDSCAPE_PHOTO = { width: 2000, height: 1000 };

it('keeps the focal point stationary while scaling', () => {
  const zoom = scaleAroundPoint(INITIAL_ZOOM, 2, { x: 300, y: 400 }, FRAME);

  expect(zoom).toEqual({ scale: 2, x: -100, y: 0 });
});

it.each([
  [0.2, 1],
  [50, MAX_SCALE],
])('limits a factor of %d to the scale %d', (factor, expectedScale) => {
  expect(
    scaleAroundPoint(INITIAL_ZOOM, factor, { x: 0, y: 0 }, FRAME).scale,
  ).toBe(expectedScale);
});

it("stops panning at the photo's edge", () => {
  expect(
    clampOffset({ scale: 2, x: 999, y: 0 }, FRAME, LANDSCAPE_PHOTO).x,
  ).toBe(200);
});

it('centers the photo on an axis where it is smaller than the frame', () => {
  expect(clampOffset({ scale: 2, x: 0, y: 50 }, FRAME, LANDSCAPE_PHOTO).y).toBe(
    0,
  );
});
