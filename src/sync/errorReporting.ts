import { isRequestError } from '../api/errors';
import type { CrashReportService } from '../services/CrashReportService';

/**
 * Returns a rejection handler for work that no screen awaits. Failed requests
 * are routine in the field and are not reported.
 */
export function createErrorHandler(
  crashReports: CrashReportService,
  operation: string,
): (error: unknown) => void {
  return error => {
    if (!isRequestError(error)) {
      crashReports.reportError(error, operation);
    }
  };
}
