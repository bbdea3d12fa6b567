export function useLibraryEffects(): void {}
