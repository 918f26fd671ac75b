import type { PhotoKind } from '../../api/generated';
import { countPhotos } from '../../domain/completion';
import { MAX_PHOTOS_PER_KIND } from '../../domain/limits';
import type { PhotoSource } from '../../services/PhotoPickerService';
import type { SessionCore } from '../sessionCore';
import type { TaskView } from '../tasks/taskView';
import type { CaptureResult } from './photoCapture';

/** Opens the camera or gallery and queues the uploads. Never rejects. */
export function addTaskPhotos(
  { capture, queue, tasks }: SessionCore,
  task: TaskView,
  kind: PhotoKind,
  source: PhotoSource,
): Promise<CaptureResult> {
  return capture.capturePhotos({
    target: { taskId: task.id, kind },
    source,
    // The photos are kept even when the task leaves the list while the camera is open.
    getRemainingCount: () =>
      MAX_PHOTOS_PER_KIND -
      countPhotos(
        (tasks.getState().tasksById.get(task.id) ?? task).photos,
        kind,
      ),
    savePhoto: ({ takenAt, ...photo }) =>
      queue.updateActions(actions => [
        ...actions,
        {
          ...photo,
          action: 'upload_photo',
          taskId: task.id,
          propertyName: task.property.name,
          at: takenAt,
          kind,
          failure: null,
        },
      ]),
  });
}
