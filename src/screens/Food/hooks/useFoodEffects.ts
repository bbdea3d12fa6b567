export function useFoodEffects(): void {}
