import type {
  ActivityType,
  Day,
  ItemKind,
  ProgressStatus,
  RecordingStatus,
  Role,
} from "@english-homework/core";
import type { Generated } from "kysely";

// One set of types serves SQLite and PostgreSQL, so columns are only text and integers.
export type Flag = 0 | 1;
type Json = string;
/** UTC, as `Date.toISOString` writes it. */
type Time = string;

export interface AcademiesTable {
  id: string;
  name: string;
  timeZone: string;
  active: Flag;
}

export interface UsersTable {
  id: string;
  academyId: string;
  loginId: string;
  /** The login ID as it is compared: trimmed and in lower case. */
  loginKey: string;
  displayName: string;
  role: Role;
  passwordHash: string;
  active: Flag;
  deletionRequestedAt: Time | null;
  erasedAt: Time | null;
  createdAt: Time;
}

export interface SessionsTable {
  id: string;
  userId: string;
  refreshTokenHash: string;
  expiresAt: Time;
}

export interface ClassesTable {
  id: string;
  academyId: string;
  name: string;
  teacherId: string | null;
}

/** A student who leaves keeps the row, with `leftAt` set. */
export interface EnrolmentsTable {
  classId: string;
  studentId: string;
  leftAt: Time | null;
}

export interface TextbooksTable {
  id: string;
  academyId: string;
  title: string;
}

export interface UnitsTable {
  id: string;
  textbookId: string;
  position: number;
  title: string;
}

/** Words and sentences. Their text never changes: an import retires a row and adds another. */
export interface ItemsTable {
  id: string;
  unitId: string;
  kind: ItemKind;
  position: number;
  english: string;
  translation: string;
  blankWordIndexes: Json;
  /** The academy's own clip in the file store. */
  audioKey: string | null;
  retired: Flag;
}

export interface AssignmentsTable {
  id: string;
  classId: string;
  unitId: string;
  title: string;
  textbookTitle: string;
  activityTypes: Json;
  wordIds: Json;
  sentenceIds: Json;
  dueDate: Day;
  createdBy: string;
  createdAt: Time;
  withdrawnAt: Time | null;
}

/** Who was given which assignment. Class and due date are copied here for the indexes. */
export interface HomeworkTable {
  studentId: string;
  assignmentId: string;
  classId: string;
  dueDate: Day;
  finishedOn: Day | null;
  /** Its last day on Today, so that one index range finds what is on show. */
  shownUntil: Day;
}

export interface ProgressTable {
  assignmentId: string;
  studentId: string;
  activityType: ActivityType;
  itemsDone: number;
  itemsTotal: number;
  score: number | null;
  status: ProgressStatus;
  results: Json;
  wrongStreak: number;
  late: Flag;
  revision: number;
  updatedAt: Time;
}

export interface AttemptsTable {
  /** The order of arrival. */
  seq: Generated<number>;
  /** Chosen by the phone, and unique for its student. */
  id: string;
  studentId: string;
  classId: string;
  assignmentId: string;
  activityType: ActivityType;
  itemId: string;
  answer: string;
  takes: Json | null;
  correct: Flag;
  score: number;
  counted: Flag;
  failedTakes: number;
  /** The activity's score, on the attempt that finished it. */
  finishedScore: number | null;
  createdAt: Time;
  receivedAt: Time;
}

export interface RecordingsTable {
  id: string;
  studentId: string;
  classId: string;
  assignmentId: string;
  sentenceId: string;
  /** The key in the file store. */
  filePath: string;
  durationMs: number;
  autoScore: number;
  status: RecordingStatus;
  comment: string | null;
  commentSeen: Flag;
  createdAt: Time;
  reviewedAt: Time | null;
}

export interface SecretsTable {
  name: string;
  value: string;
}

export interface SignInFailuresTable {
  key: string;
  count: number;
  expiresAt: Time;
}

/** Users whose access or lists changed in the last minute. Every server polls it. */
export interface ChangesTable {
  seq: Generated<number>;
  userIds: Json;
}

export interface Tables {
  academies: AcademiesTable;
  users: UsersTable;
  sessions: SessionsTable;
  classes: ClassesTable;
  enrolments: EnrolmentsTable;
  textbooks: TextbooksTable;
  units: UnitsTable;
  items: ItemsTable;
  assignments: AssignmentsTable;
  homework: HomeworkTable;
  progress: ProgressTable;
  attempts: AttemptsTable;
  recordings: RecordingsTable;
  secrets: SecretsTable;
  signInFailures: SignInFailuresTable;
  changes: ChangesTable;
}

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}
