export type HapticPattern = 'tap' | 'success' | 'warning';

export interface Haptics {
  play(pattern: HapticPattern): void;
}
