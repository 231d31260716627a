import { OUTPUT, runFlite, VOICE } from "../../../src/voice/packaged/flite";

/** A stand-in student: Flite reading plain ASCII text by its own rules, as a 16 kHz WAV. */
export const synthesise = (text: string) => runFlite([...VOICE, "-t", text, "-o", OUTPUT]);
