import { captureException, init, type ErrorEvent } from '@sentry/react-native';
import type { CrashReportService } from '../services/CrashReportService';

// An axios error holds the request headers and the response body, and a thrown
// value of another type could hold anything.
function copyError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Non-error value thrown: type=${typeof error}`);
  }
  const copy = new Error(error.message);
  copy.name = error.name;
  copy.stack = error.stack;
  return copy;
}

// Sentry serializes the properties of an uncaught non-error value into `extra`.
function redactEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    breadcrumbs: undefined,
    extra: undefined,
    request: undefined,
    user: undefined,
  };
}

/** An empty `dsn` leaves the JavaScript and native SDKs uninitialized. */
export function createCrashReportService(dsn: string): CrashReportService {
  if (dsn === '') {
    return { reportError: () => undefined };
  }

  init({
    dsn,
    // Breadcrumbs record console output, URLs and the labels of touched views.
    // The native SDKs apply this limit too, but not beforeSend.
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableAutoPerformanceTracing: false,
    beforeSend: redactEvent,
  });

  return {
    reportError(error, operation) {
      captureException(copyError(error), { tags: { operation } });
    },
  };
}
