export const MAX_SCALE = 5;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the photo's center from the frame's center. */
export interface Zoom extends Point {
  scale: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Limits the offset, so that no edge of the photo moves inside the frame. */
export function clampOffset(zoom: Zoom, frame: Size, photo: Size): Zoom {
  const totalScale =
    zoom.scale *
    Math.min(frame.width / photo.width, frame.height / photo.height);
  const maxX = Math.max(0, (photo.width * totalScale - frame.width) / 2);
  const maxY = Math.max(0, (photo.height * totalScale - frame.height) / 2);
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x, -maxX, maxX),
    y: clampValue(zoom.y, -maxY, maxY),
  };
}

/** Scales by `factor` and keeps the pixel at `focalPoint`, in frame coordinates, stationary. */
export function scaleAroundPoint(
  zoom: Zoom,
  factor: number,
  focalPoint: Point,
  frame: Size,
): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const focalX = focalPoint.x - frame.width / 2;
  const focalY = focalPoint.y - frame.height / 2;
  return {
    scale,
    x: focalX - (focalX - zoom.x) * ratio,
    y: focalY - (focalY - zoom.y) * ratio,
  };
}
