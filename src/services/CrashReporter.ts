export interface CrashReporter {
  /** Never throws. `error` must hold no health, location or email data. */
  reportError(error: unknown): void;
}
