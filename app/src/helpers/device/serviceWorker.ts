/** A phone has the app installed, and needs nothing to start offline. */
export function keepClientOffline(): void {}
