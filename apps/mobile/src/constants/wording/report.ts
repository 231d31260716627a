import { count } from "./common";

export const report = {
  title: "Student report",
  trend: "Score trend",
  noTrend: "The trend starts with the first finished activity.",
  trendSummary: (latest: number, average: number) => `Latest ${latest} · average ${average}`,
  trendLabel: (scores: number, days: string[]) =>
    `Chart of ${count(scores, "score")}, ${days.join(" to ")}`,
  hardSentences: "Hard sentences",
  noHardSentences: "None yet. Sentences with low speaking or dictation scores appear here.",
  average: (score: number) => `Average ${score}`,
  failedTakes: (takes: number) => `${count(takes, "speaking take")} under the pass mark`,
  wrongItems: "Recent wrong answers",
  noWrongItems: "No wrong answers lately.",
  flagged: "Flagged compositions",
  flaggedAdvice: "These differ from the model answer, but may still be good English.",
  assignments: "Assignments",
  noAssignments: "Nothing has been assigned to this student yet.",
  overdue: "Overdue",
  items: (done: number, total: number) => `${done} / ${total}`,
};
