import { useState } from "react";
import { useColors } from "@/hooks/use-theme";
import type { Standing } from "@/utils/classes/standing";
import { Flash } from "./flash";

/** Lies behind a student's row, and flashes each time that their work on show moves. */
export function ChangeFlash({ standing }: { standing: Standing }) {
  const colors = useColors();
  const stamp = `${standing.lastActivity?.id} ${standing.lastActivity?.revision} ${standing.itemsDone}`;
  const [first] = useState(stamp);
  if (stamp === first || !standing.lastActivity) return null;
  return <Flash key={stamp} color={colors["accent-tint"]} />;
}
