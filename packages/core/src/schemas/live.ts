import type { StudentProgress } from "./progress";

/** Values are absolute, so a repeated or older event changes nothing. */
export interface ProgressEvent extends StudentProgress {
  classId: string;
  /** The time of the batch's last answer. Practice moves it, though the revision stays. */
  answeredAt: string;
  /** Whether the student has now finished every activity of the assignment. */
  assignmentDone: boolean;
}

/** Every socket hears its own user's events. A teacher also hears the classes it has joined. */
export interface ServerEvents {
  /** Once per row for each batch of answers, to the class and to the student's own phones. */
  "progress:updated": (event: ProgressEvent) => void;
  /** To a student: homework was assigned, moved or withdrawn. */
  "homework:changed": () => void;
  /** To a teacher: their classes, a roster or a class's assignments changed. */
  "classes:changed": () => void;
  /** To the student and the class's teacher: a recording was submitted or reviewed. */
  "recording:changed": (event: { recordingId: string; classId: string }) => void;
}

export interface ClientEvents {
  /** Answered at once, so that a client can tell a quiet link from a dead one. */
  "link:check": (acknowledge: () => void) => void;
  "class:join": (
    request: { classId: string },
    acknowledge: (reply: { ok: boolean }) => void,
  ) => void;
}
