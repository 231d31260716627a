/** A call, an alarm or another app took the microphone in the middle of a take. */
export class Interruption extends Error {}
