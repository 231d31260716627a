import type { Recording } from "@english-homework/core";
import type { Context } from "../context";

export function announceRecording({ live }: Context, recording: Recording): void {
  const { id: recordingId, classId, studentId, teacherId } = recording;
  const userIds = teacherId ? [studentId, teacherId] : [studentId];
  live.send({ userIds }, "recording:changed", { recordingId, classId });
}
