export function useBillingEffects(): void {}
