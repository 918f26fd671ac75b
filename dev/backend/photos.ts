import { randomBytes } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  JPEG_HEIGHT,
  JPEG_WIDTH,
  renderRoomInNode,
} from '../pictures/renderRoomInNode';
import type { Room } from '../pictures/rooms';

export interface StoredPhoto {
  storagePath: string;
  width: number;
  height: number;
}

/** Returns a function that writes a drawn room where the server keeps its photos. */
export function createPhotoWriter(
  photoDirectory: string,
): (room: Room) => Promise<StoredPhoto> {
  const jpegsByRoom = new Map<string, Buffer>();

  return async room => {
    const roomKey = JSON.stringify(room);
    const jpeg = jpegsByRoom.get(roomKey) ?? (await renderRoomInNode(room));
    jpegsByRoom.set(roomKey, jpeg);

    const name = randomBytes(16).toString('hex');
    const stem = `${name.slice(0, 2)}/${name}`;
    const stemPath = path.join(photoDirectory, stem);
    await mkdir(path.dirname(stemPath), { recursive: true });
    await writeFile(`${stemPath}.jpg`, jpeg);
    await writeFile(`${stemPath}.thumbnail.jpg`, jpeg);
    return {
      storagePath: `${stem}.jpg`,
      width: JPEG_WIDTH,
      height: JPEG_HEIGHT,
    };
  };
}
