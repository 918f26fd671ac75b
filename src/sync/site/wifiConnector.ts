import * as z from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import type { AccessDetails } from '../../api/generated';
import { isActiveStatus } from '../../domain/transitions';
import type { WifiNetwork } from '../../services/WifiService';
import { coalesceCalls, createMutex } from '../concurrency';
import { createErrorHandler } from '../errorReporting';
import type { SessionCore } from '../sessionCore';
import type { RecordFormat } from '../storage/recordStorage';

/** The task whose network the OS may have saved. The SSID is a secret and is not stored. */
export const WIFI_OWNER_FORMAT: RecordFormat<{ taskId: string | null }> = {
  name: 'wifiOwner',
  version: 1,
  schema: z.object({ taskId: z.string().nullable() }),
  initialValue: { taskId: null },
};

/** Keeps at most one network saved, for as long as the server holds its task active. */
export interface WifiConnector {
  /** Replaces the saved network, and resolves whether the phone joined. Never rejects. */
  joinNetwork(taskId: string, network: WifiNetwork): Promise<boolean>;
  /** Removes the saved network. */
  stop(): Promise<void>;
}

export function getWifiNetwork({
  wifiSsid,
  wifiPassword,
  wifiSecurity,
}: AccessDetails): WifiNetwork | null {
  if (!wifiSsid) {
    return null;
  }
  const security = wifiSecurity ?? (wifiPassword ? 'WPA' : 'OPEN');
  const password = security === 'OPEN' ? null : wifiPassword;
  return { ssid: wifiSsid, password, security };
}

export function createWifiConnector({
  cache,
  records,
  services: { crashReports, wifi },
}: SessionCore): WifiConnector {
  // A device record, so that the next session finishes a removal that failed at sign-out.
  const owner = records.getRecord(WIFI_OWNER_FORMAT);
  const runExclusively = createMutex();
  let savedNetwork: WifiNetwork | null = null;
  let isStopped = false;

  function saveOwner(taskId: string | null): Promise<void> {
    return owner.update(current =>
      current.taskId === taskId ? current : { taskId },
    );
  }

  async function removeNetwork(): Promise<void> {
    savedNetwork = null;
    await wifi.removeNetworks();
    await saveOwner(null);
  }

  // Reads `cache`, not `tasks`: a queued Complete still needs the network for its uploads.
  async function removeUnusedNetwork(): Promise<void> {
    await owner.load();
    const { taskId } = owner.getState();
    if (isStopped || taskId === null || !cache.getState().isLoaded) {
      return;
    }
    const task = cache.findTask(taskId);
    if (!task || !isActiveStatus(task.status)) {
      await removeNetwork();
    }
  }

  async function replaceNetwork(
    taskId: string,
    network: WifiNetwork,
  ): Promise<boolean> {
    // Removing the network that the phone is on would disconnect it.
    if (!shallow(savedNetwork, network)) {
      await removeNetwork();
    }
    // Stored first, because the OS can save the network and then end the process.
    await saveOwner(taskId);
    savedNetwork = network;
    const isJoined = await wifi.joinNetwork(network);
    if (isStopped) {
      await removeNetwork();
    }
    return isJoined;
  }

  const scheduleRemoval = coalesceCalls(() =>
    runExclusively(removeUnusedNetwork).catch(
      createErrorHandler(crashReports, 'remove_wifi'),
    ),
  );
  const unsubscribe = cache.subscribe(() => void scheduleRemoval());
  void scheduleRemoval();

  return {
    joinNetwork: (taskId, network) =>
      runExclusively(
        async () => !isStopped && replaceNetwork(taskId, network),
      ).catch((error: unknown) => {
        crashReports.reportError(error, 'join_wifi');
        return false;
      }),

    // Does not wait for a running join, which can take 30 s and then removes its own network.
    stop() {
      isStopped = true;
      unsubscribe();
      return removeNetwork();
    },
  };
}
