import type { Recording } from "@english-homework/core";
import type { Context } from "../context";
import { teacherIdsOf } from "../events/changes";

export async function announceRecording({ db, live }: Context, recording: Recording) {
  const { id: recordingId, classId, studentId } = recording;
  const userIds = [studentId, ...(await teacherIdsOf(db, [classId]))];
  live.send({ userIds }, "recording:changed", { recordingId, classId });
}
