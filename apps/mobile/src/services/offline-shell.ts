/** A phone has the app installed. Only the web build has a shell to keep. */
export function keepShellOffline(): void {}
