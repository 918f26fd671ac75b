export interface CrashReportService {
  /**
   * Reports an unexpected error. `operation` is a constant that names what
   * failed. Only the error's name, message and stack leave the phone. Never throws.
   */
  reportError(error: unknown, operation: string): void;
}
