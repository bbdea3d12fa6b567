export interface HealthStore {
  /** Shows the system's permission sheet. Returns false when access is refused or unavailable. */
  requestAccess(): Promise<boolean>;
  /** Returns the store's aggregate step count for the span, or null when it cannot be read. */
  readSteps(from: Date, to: Date): Promise<number | null>;
}
