import type { Time } from "./columns";

/** That the server recognised a take. Neither its sound nor its words are kept. */
export interface HeardTakesTable {
  studentId: string;
  sentenceId: string;
  audioDigest: string;
  textDigest: string;
  score: number;
  heardAt: Time;
}

export interface SpeechTables {
  heardTakes: HeardTakesTable;
}
