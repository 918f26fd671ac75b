import * as z from 'zod';
import type { ClockSample } from '../api/httpClient';
import type { CrashReportService } from '../services/CrashReportService';
import { createErrorHandler } from './errorReporting';
import type { RecordFormat, RecordStorage } from './storage/recordStorage';

// The Date header is truncated to seconds, and the server refreshes it once a second.
const DATE_HEADER_LAG_MS = 2_000;

export const CLOCK_FORMAT: RecordFormat<{ offsetMs: number }> = {
  name: 'clock',
  version: 1,
  schema: z.object({ offsetMs: z.number() }),
  initialValue: { offsetMs: 0 },
};

/** The server's time, estimated from the phone's clock and the last known offset. */
export interface ServerClock {
  load(): Promise<void>;
  getTime(): number;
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

  function getTime(): number {
    return Date.now() + offsetMs;
  }

  return {
    async load() {
      await record.load();
      offsetMs = record.getState().offsetMs;
    },

    getTime,

    getIsoTime: () => new Date(getTime()).toISOString(),

    recordSample({ serverTime, sentAt, receivedAt }) {
      const minOffsetMs = serverTime - receivedAt;
      const maxOffsetMs = serverTime + DATE_HEADER_LAG_MS - sentAt;
      if (offsetMs < minOffsetMs || offsetMs > maxOffsetMs) {
        // The lower bound never enables Start before the server allows it.
        offsetMs = minOffsetMs;
        record
          .update(() => ({ offsetMs }))
          .catch(createErrorHandler(crashReports, 'save_clock_offset'));
      }
    },
  };
}
