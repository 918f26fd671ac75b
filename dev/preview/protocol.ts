// What the preview's pages and the preview's server exchange.
import type { TaskStatus } from '../../src/api/generated';
import type { InboxMessage } from '../backend/inbox';

/** Tells the gateway which simulated phone sent a request. */
export const DEVICE_ID_COOKIE = 'nitida_device_id';
/** Holds that phone's NetworkMode. */
export const NETWORK_COOKIE = 'nitida_network';

export const API_PREFIX = '/api';
/** POST: closes the phone's open requests and sockets. */
export const DISCONNECT_PATH = '/dev/disconnect';
/** GET returns an Overview; POST takes a Command. */
export const BACK_OFFICE_PATH = '/dev/back-office';

export interface OverviewTask {
  id: string;
  workerId: string;
  propertyName: string;
  status: TaskStatus;
  windowStart: string;
}

export interface Overview {
  workers: { id: string; displayName: string; email: string }[];
  properties: { id: string; name: string; lat: number; lng: number }[];
  /** Unfinished tasks, by start. */
  tasks: OverviewTask[];
  messages: InboxMessage[];
}

export type Command =
  | {
      type: 'assign';
      workerId: string;
      propertyId: string;
      startsInMinutes: number;
    }
  | { type: 'reschedule'; taskId: string; shiftMinutes: number }
  | { type: 'reassign'; taskId: string; workerId: string }
  | { type: 'cancel'; taskId: string }
  | { type: 'reseed' };
