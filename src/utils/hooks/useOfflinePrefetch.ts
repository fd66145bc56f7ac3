export function useOfflinePrefetch(): void {}
