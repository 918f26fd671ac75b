import * as z from 'zod';
import type { ClockSample } from '../api/httpClient';
import type { CrashReportService } from '../services/CrashReportService';
import { createErrorHandler } from './errorReporting';
import type { RecordFormat, RecordStorage } from './storage/recordStorage';

// React Native provides this global, and its type definitions omit it.
declare const performance: { now(): number };

// The Date header is truncated to seconds, and the server refreshes it once a second.
const DATE_HEADER_LAG_MS = 2_000;
const ROLLBACK_TOLERANCE_MS = 60_000;

const zClockState = z.object({
  offsetMs: z.number(),
  /** A server time that has already passed. */
  minTime: z.number(),
});

export const CLOCK_FORMAT: RecordFormat<z.infer<typeof zClockState>> = {
  name: 'clock',
  version: 1,
  schema: zClockState,
  initialValue: { offsetMs: 0, minTime: 0 },
};

/**
 * The server's time, estimated from the phone's clock and the last known offset.
 * Only a response can move it backward. A jump forward cannot be told from
 * sleep, which the monotonic clock does not count; the server clamps such times.
 */
export interface ServerClock {
  load(): Promise<void>;
  getTime(): number;
  /** For stamping an action. The clock does not return to an earlier minute, also after a restart. */
  getIsoTime(): string;
  recordSample: (sample: ClockSample) => void;
}

export function createServerClock(
  records: RecordStorage,
  crashReports: CrashReportService,
): ServerClock {
  const record = records.getRecord(CLOCK_FORMAT);
  // Held apart from the record, so that a failed write does not delay a correction.
  let offsetMs = 0;
  let lastReading = { time: 0, uptimeMs: performance.now() };

  function readTime(): number {
    lastReading = { time: Date.now() + offsetMs, uptimeMs: performance.now() };
    return lastReading.time;
  }

  function saveState(): void {
    const state = { offsetMs, minTime: readTime() };
    record
      .update(() => state)
      .catch(createErrorHandler(crashReports, 'save_clock'));
  }

  function getTime(): number {
    const minTime =
      lastReading.time + Math.floor(performance.now() - lastReading.uptimeMs);
    const rollbackMs = minTime - readTime();
    if (rollbackMs > ROLLBACK_TOLERANCE_MS) {
      offsetMs += rollbackMs;
      saveState();
    }
    return lastReading.time;
  }

  return {
    async load() {
      await record.load();
      const stored = record.getState();
      offsetMs = stored.offsetMs;
      lastReading = { time: stored.minTime, uptimeMs: performance.now() };
    },

    getTime,

    getIsoTime() {
      const time = getTime();
      if (time - record.getState().minTime > ROLLBACK_TOLERANCE_MS) {
        saveState();
      }
      return new Date(time).toISOString();
    },

    recordSample({ serverTime, sentAt, receivedAt }) {
      // Applies a pending rollback first, so that the sample overrides it.
      getTime();
      const minOffsetMs = serverTime - receivedAt;
      const maxOffsetMs = serverTime + DATE_HEADER_LAG_MS - sentAt;
      if (offsetMs < minOffsetMs || offsetMs > maxOffsetMs) {
        // The lower bound never enables Start before the server allows it.
        offsetMs = minOffsetMs;
        saveState();
      }
    },
  };
}
