import {
  type ApiError,
  hasErrorCode,
  isPermanentRefusal,
} from '../../api/errors';
import type { TaskStatus } from '../../api/generated';
import {
  getDistanceM,
  isWithinAccessRadius,
  MAX_ACCURACY_M,
} from '../../domain/proximity';
import type {
  LocationFailure,
  LocationFix,
} from '../../services/GeolocationService';
import { createErrorHandler } from '../errorReporting';
import type { SessionCore } from '../sessionCore';
import type { AccessGrants } from './accessGrants';

export type AccessRefusal =
  | { reason: 'too_far'; distanceM: number }
  | {
      reason:
        | LocationFailure
        | 'imprecise'
        | 'not_accepted'
        | 'completed'
        | 'removed'
        | 'no_secret'
        | 'unreachable'
        | 'expired';
    };

/** `status` is undefined for a task that is not in the worker's list. */
export function getStatusRefusal(
  status: TaskStatus | undefined,
): AccessRefusal | null {
  switch (status) {
    case undefined:
      return { reason: 'removed' };
    case 'assigned':
      return { reason: 'not_accepted' };
    case 'completed':
      return { reason: 'completed' };
    default:
      return null;
  }
}

function getServerRefusal(error: ApiError): AccessRefusal {
  if (error.code === 'too_far' && error.distanceM !== undefined) {
    return { reason: 'too_far', distanceM: error.distanceM };
  }
  if (error.code === 'secret_not_found') {
    return { reason: 'no_secret' };
  }
  const statusRefusal =
    error.task || error.code === 'task_not_found'
      ? getStatusRefusal(error.task?.status)
      : null;
  return statusRefusal ?? { reason: 'unreachable' };
}

async function requestGrant(
  { api, refresher, services, tasks }: SessionCore,
  grants: AccessGrants,
  taskId: string,
  fix: LocationFix,
): Promise<AccessRefusal | null> {
  const task = tasks.getState().tasksById.get(taskId);
  const statusRefusal = getStatusRefusal(task?.status);
  if (!task || statusRefusal) {
    return statusRefusal;
  }
  // The queued Accept has just failed; another request would only double the wait.
  if (task.confirmedStatus === 'assigned') {
    return { reason: 'unreachable' };
  }
  try {
    grants.saveGrant(task, await api.requestAccess(taskId, fix));
    return null;
  } catch (error) {
    if (isPermanentRefusal(error) || hasErrorCode(error, 'unauthorized')) {
      grants.eraseGrant(taskId);
      // The phone's own check passed, so its copy of the task may be outdated.
      void refresher.refresh();
      return getServerRefusal(error);
    }
    createErrorHandler(services.crashReports, 'request_access')(error);
    return grants.findDetails(taskId) ? null : { reason: 'unreachable' };
  }
}

/**
 * Runs the proximity check on the phone, then on the server. Resolves null when
 * it passed and the secrets in `grants` may be shown. Never rejects.
 */
export async function checkAccess(
  core: SessionCore,
  grants: AccessGrants,
  taskId: string,
): Promise<AccessRefusal | null> {
  const task = core.tasks.getState().tasksById.get(taskId);
  const statusRefusal = getStatusRefusal(task?.status);
  if (!task || statusRefusal) {
    return statusRefusal;
  }

  const acceptFlush = core.replay.flushAccept(taskId);
  const location =
    await core.services.geolocation.getCurrentLocation(MAX_ACCURACY_M);
  if (location.status !== 'located') {
    return { reason: location.status };
  }
  const { fix } = location;
  if (fix.accuracyM > MAX_ACCURACY_M) {
    return { reason: 'imprecise' };
  }
  const distanceM = getDistanceM(fix, task.property);
  if (!isWithinAccessRadius(distanceM, fix.accuracyM)) {
    return { reason: 'too_far', distanceM };
  }

  await acceptFlush;
  return requestGrant(core, grants, taskId, fix);
}
