export function useTrackerEffects(): void {}
