export function useWalkEffects(): void {}
