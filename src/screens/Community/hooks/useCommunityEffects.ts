export function useCommunityEffects(): void {}
