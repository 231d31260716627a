/** A temporary file, straight from the microphone. */
export interface Recorded {
  uri: string;
  extension: string;
}

/** One counted reading of a sentence. Its score is worked out from the text. */
export interface Take {
  /** Also the id of the recording it becomes, so that it can be submitted only once. */
  id: string;
  audioName: string;
  recognisedText: string;
  durationMs: number;
  /** The sentence's words, counted from 0, that passed only narrowly. 0.1.0's takes lack this. */
  unclearWords?: number[];
  /** They lack this too. */
  recordedAt?: string;
  submitted?: boolean;
}

export type UncountedReason =
  "silent" | "timeout" | "busy" | "offline" | "noAccess" | "interrupted" | "microphone" | "failed";

export type TakePhase = "starting" | "recording" | "scoring";

export type TakeOutcome =
  { take: Take; uncounted?: never } | { take?: never; uncounted: UncountedReason };
