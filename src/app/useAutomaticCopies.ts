export function useAutomaticCopies(): void {}
