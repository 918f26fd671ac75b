import type { ReactElement } from 'react';
import type { PhotoView } from '../../sync/tasks/taskView';
import { FailureNote } from './FailureNote';
import { groupItems } from '../../domain/groupItems';

/** One FailureNote for each distinct reason among the failed `photos`. */
export function PhotoFailureNotes({
  photos,
}: {
  photos: readonly PhotoView[];
}): ReactElement {
  return (
    <>
      {[...groupItems(photos, photo => photo.blockReason)].map(
        ([reason, group]) =>
          // The failed report has its own note, which covers its photos.
          reason !== null &&
          reason !== 'report_failed' && (
            <FailureNote
              key={reason}
              subject="photo"
              reason={reason}
              actionIds={group.map(({ id }) => id)}
            />
          ),
      )}
    </>
  );
}
