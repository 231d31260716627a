/** What the detector and the recogniser were trained on. */
export const SAMPLE_RATE = 16_000;
