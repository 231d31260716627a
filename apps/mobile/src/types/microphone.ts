/** `unavailable` is a browser with no microphone, or a page that is not served over HTTPS. */
export type MicrophoneStatus = "granted" | "denied" | "undetermined" | "unavailable";
