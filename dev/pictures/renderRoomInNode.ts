import path from 'node:path';
import { runPython } from '../backend/python';
import {
  listRoomShapes,
  PICTURE_HEIGHT,
  PICTURE_WIDTH,
  type Room,
} from './rooms';

const SCALE = 4;

export const JPEG_WIDTH = PICTURE_WIDTH * SCALE;
export const JPEG_HEIGHT = PICTURE_HEIGHT * SCALE;

/** Resolves a JPEG. Node has no canvas, so the server's Pillow draws it. */
export function renderRoomInNode(room: Room): Promise<Buffer> {
  return runPython([
    path.join(__dirname, 'render_shapes.py'),
    JSON.stringify({
      width: PICTURE_WIDTH,
      height: PICTURE_HEIGHT,
      scale: SCALE,
      shapes: listRoomShapes(room),
    }),
  ]);
}
