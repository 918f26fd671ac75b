import type { SessionCore, SessionEndReason } from '../sessionCore';
import { checkAccess } from './accessCheck';
import { createAccessGrants } from './accessGrants';
import { type AccessPanel, createAccessPanel } from './accessPanel';
import { loadTaskCalendar, type TaskCalendar } from './taskCalendar';
import { createWifiConnector } from './wifiConnector';

/** Access, Wi-Fi and calendar events for the signed-in worker's tasks. */
export interface Site {
  createAccessPanel(taskId: string, onJoinFailure: () => void): AccessPanel;
  calendar: TaskCalendar;
  /** Erases the grants and removes the Wi-Fi network. Calendar event ids stay. */
  stop(reason: SessionEndReason): Promise<void>;
}

/** Resolves also when the stored records cannot be read; each later use retries. */
export async function createSite(core: SessionCore): Promise<Site> {
  const grants = createAccessGrants(core);
  const wifi = createWifiConnector(core);
  const calendar = await loadTaskCalendar(core);

  return {
    createAccessPanel: (taskId, onJoinFailure) =>
      createAccessPanel({
        core,
        taskId,
        grants,
        wifi,
        checkAccess: () => checkAccess(core, grants, taskId),
        onJoinFailure,
      }),
    calendar,

    // An expired session may belong to a deactivated worker, so both reasons remove the network.
    stop() {
      grants.stop();
      calendar.stop();
      return wifi.stop();
    },
  };
}
