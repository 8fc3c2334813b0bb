export function useReferenceRates(): void {}
