export const PHOTO_KINDS = ['before', 'after'] as const;

type PhotoKind = (typeof PHOTO_KINDS)[number];

interface ChecklistEntry {
  required: boolean;
  checkedAt: string | null;
}

export function countPhotos(
  photos: readonly { kind: PhotoKind }[],
  kind: PhotoKind,
): number {
  return photos.filter(photo => photo.kind === kind).length;
}

export function getMissingPhotoKinds(
  photos: readonly { kind: PhotoKind }[],
): PhotoKind[] {
  return PHOTO_KINDS.filter(kind => countPhotos(photos, kind) === 0);
}

export function getUncheckedRequiredItems<Item extends ChecklistEntry>(
  checklist: readonly Item[],
): Item[] {
  return checklist.filter(item => item.required && item.checkedAt === null);
}

export function isCompletionAllowed(task: {
  photos: readonly { kind: PhotoKind }[];
  checklist: readonly ChecklistEntry[];
}): boolean {
  return (
    getMissingPhotoKinds(task.photos).length === 0 &&
    getUncheckedRequiredItems(task.checklist).length === 0
  );
}
