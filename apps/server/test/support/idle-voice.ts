/** Settings under which a server sounds the same on every machine, and speaks only when asked. */
export const IDLE_VOICE = { VOICE: "packaged", CLIPS_AHEAD: "off" };
