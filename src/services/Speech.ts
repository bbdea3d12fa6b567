export interface Speech {
  /** Speaks `text` over other apps' audio, after any text that is still being spoken. */
  speak(text: string): void;
  stop(): void;
}
