/** Files carry the worker's id, so that pruning never touches another worker's unsent photos. */
export function getPhotoFileName(workerId: string, photoId: string): string {
  return `${workerId}_${photoId}.jpg`;
}

export function getThumbnailFileName(
  workerId: string,
  photoId: string,
): string {
  return `${workerId}_${photoId}_thumbnail.jpg`;
}

/** Returns null for a file of another worker. */
export function parsePhotoId(
  workerId: string,
  fileName: string,
): string | null {
  const [owner, photoId] = fileName.split(/[_.]/);
  return owner === workerId ? (photoId ?? null) : null;
}
