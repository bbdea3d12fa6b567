/** `id` is the id of the record that the sample copies. */
export type HealthSample =
  | { kind: 'water'; id: string; at: Date; ml: number }
  | { kind: 'weight'; id: string; at: Date; weightKg: number }
  | { kind: 'workout'; id: string; startAt: Date; endAt: Date; title: string; kcal: number };

export type HealthSampleKind = HealthSample['kind'];

export interface HealthStore {
  name: 'appleHealth' | 'healthConnect';
  /** Shows the system's permission sheet. Returns false when nothing may be written, or there is no store. */
  requestAccess(): Promise<boolean>;
  listWritableKinds(): Promise<HealthSampleKind[]>;
  /** Opens the app or the settings in which she can give access. */
  openSettings(): Promise<void>;
  /** Returns the store's aggregate step count for the span, or null when it cannot be read. */
  readSteps(from: Date, to: Date): Promise<number | null>;
  /** Writing an id again leaves one sample. */
  writeSample(sample: HealthSample): Promise<void>;
  /** Does nothing when the store has no such sample. */
  removeSample(kind: HealthSampleKind, id: string): Promise<void>;
}
