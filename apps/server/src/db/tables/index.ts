import type { AccountTables } from "./accounts";
import type { AdminLogTables } from "./admin-log";
import type { AssignmentTables } from "./assignments";
import type { ClassTables } from "./classes";
import type { CorrectionTables } from "./corrections";
import type { HousekeepingTables } from "./housekeeping";
import type { ProgressTables } from "./progress";
import type { RecordingTables } from "./recordings";
import type { ReportTables } from "./reports";
import type { SafetyTables } from "./safety";
import type { SpeechTables } from "./speech";
import type { TextbookTables } from "./textbooks";

export * from "./columns";
export type * from "./accounts";
export type * from "./admin-log";
export type * from "./assignments";
export type * from "./classes";
export type * from "./corrections";
export type * from "./housekeeping";
export type * from "./progress";
export type * from "./recordings";
export type * from "./textbooks";

export interface Tables
  extends
    AccountTables,
    AdminLogTables,
    AssignmentTables,
    ClassTables,
    CorrectionTables,
    HousekeepingTables,
    ProgressTables,
    RecordingTables,
    ReportTables,
    SafetyTables,
    SpeechTables,
    TextbookTables {}
