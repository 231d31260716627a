import { useState } from "react";
import { useColors } from "@/hooks/use-theme";
import type { StudentSummary } from "@/utils/classes/student-summary";
import { Flash } from "./flash";

/** Lies behind a student's row, and flashes each time that their work on show moves. */
export function ChangeFlash({ summary }: { summary: StudentSummary }) {
  const colors = useColors();
  const stamp = `${summary.lastActivity?.id} ${summary.lastActivity?.revision} ${summary.itemsDone}`;
  const [first] = useState(stamp);
  if (stamp === first || !summary.lastActivity) return null;
  return <Flash key={stamp} color={colors["accent-tint"]} />;
}
