/** Runs one task from time to time while the app is closed. The system decides when. */
export interface BackgroundScheduler {
  /** Call once, while the entry module is evaluated. `run` resolves to whether it succeeded. */
  defineTask(run: () => Promise<boolean>): void;
  enable(): Promise<void>;
  disable(): Promise<void>;
}
