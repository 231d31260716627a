import { academyDay, addDays, type ActivityType } from "@english-homework/core";
import type { School } from "../../apps/server/test/support/builders";
import type { TestServer } from "../../apps/server/test/support/test-server";
import type { UnitContent } from "../../apps/server/test/support/unit-builder";

export const dayAt = (school: School, offset: number) =>
  addDays(academyDay(Date.now(), school.academy.timeZone), offset);

/** Assigns a new unit of this title to the school's class. */
export async function assign(
  { make }: TestServer,
  school: School,
  title: string,
  dueDate: string,
  activityTypes: ActivityType[] = ["dictation"],
  content: UnitContent = {},
) {
  const unit = await make.unit(school.academy, { title, ...content });
  const homework = await make.assignment(school.teacher, school.class, unit, {
    dueDate,
    activityTypes,
  });
  return { ...homework, unit };
}
