import {
  listRoomShapes,
  PICTURE_HEIGHT,
  PICTURE_WIDTH,
  type Room,
} from './rooms';

// 2400 x 1800 px: like a real camera's picture, it needs resizing.
const SCALE = 6;

export function renderRoomInBrowser(room: Room): Promise<Blob> {
  const canvas = new OffscreenCanvas(
    PICTURE_WIDTH * SCALE,
    PICTURE_HEIGHT * SCALE,
  );
  const context = canvas.getContext('2d')!;
  context.scale(SCALE, SCALE);
  for (const [x, y, width, height, radius, color] of listRoomShapes(room)) {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(x, y, width, height, radius);
    context.fill();
  }
  return canvas.convertToBlob({ type: 'image/jpeg' });
}
