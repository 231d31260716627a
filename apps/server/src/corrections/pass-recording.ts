import type { Profile, Recording } from "@english-homework/core";
import type { Context } from "../context";
import { addCorrection, removeCorrection } from "./corrections";
import { announceRecording } from "../recordings/announce";
import { requireRecording } from "../recordings/queries";

/**
 * Gives the student full marks for the recording's sentence in that homework, or takes them back.
 * Nobody else's marks change. Either can be repeated.
 */
export async function setPassed(
  context: Context,
  teacher: Profile,
  id: string,
  passed: boolean,
): Promise<Recording> {
  const recording = await requireRecording(context.db, teacher, id);
  const { assignmentId, sentenceId: itemId, studentId, passId } = recording;
  if (passed) {
    const reading = { assignmentId, itemId, studentId, activityType: "speaking" } as const;
    await addCorrection(context, teacher, { kind: "passed", ...reading });
  } else if (passId !== null) {
    await removeCorrection(context, teacher, "passed", passId);
  }
  await announceRecording(context, recording);
  return { ...recording, passed };
}
