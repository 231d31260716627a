import type { ProgressStatus } from "@english-homework/core";
import { count, dotted } from "./common";

export const link = {
  live: "Live",
  reconnecting: "Reconnecting",
  asOf: (time: string) => `As of ${time}`,
};

export const home = {
  title: "Classes",
  practising: (students: number) => `${students} practising now`,
  noClasses: "No classes yet",
  noClassesAdvice: "Ask your academy to add you to a class. It will appear here by itself.",
  olderDay: (day: string) => `These figures are for ${day}. Today's will come with the connection.`,
  finished: (done: number, assigned: number) => `${done} of ${assigned} finished`,
  everyoneDone: "Everyone is done",
  needingHelp: (students: number) => `${students} ${students === 1 ? "needs" : "need"} help`,
  withOverdue: (students: number) => `${students} overdue`,
  nothingDue: "Nothing due today",
  noStudents: "No students yet",
  students: (students: number) => count(students, "student"),
  completion: (className: string) => `${className}, completion`,
  assign: "Assign",
  assignTo: (className: string) => `Assign homework to ${className}`,
  showAll: (students: number, unfinished: number) =>
    dotted(`Show all ${students}`, unfinished > 0 && `${unfinished} more unfinished`),
  showFewer: "Show fewer",
};

export const marks = {
  practising: "Practising now",
  needsHelp: "Needs help",
  finished: "Finished",
  late: "Late",
  overdue: (assignments: number) => `${assignments} overdue`,
};

export const classView = {
  title: "Class",
  views: "Views",
  students: "Students",
  missed: "Most missed",
  activity: "Activity",
  showEarlier: "Show earlier",
  showMore: "Show more",
  noStudentsAdvice: "Your academy adds students to the class. They will appear here by themselves.",
  nothingDueAdvice: "Assign homework, or choose an earlier assignment above.",
  nothingOverdue: "Nothing overdue",
  nothingOverdueAdvice: "Everyone is up to date.",
  nobodyAssigned: "Nobody has this homework",
  nobodyAssignedAdvice: "Its students have left the class.",
};

export const scopes = {
  choose: "Choose what to show",
  completion: "Completion",
  today: "Due today",
  overdue: "Overdue",
  assignment: "Assignment",
  assignments: "Assignments",
  none: "Nothing has been assigned to this class yet.",
  due: (day: string) => `Due ${day}`,
  several: (assignments: number) => count(assignments, "assignment"),
};

export const statusCounts: Record<ProgressStatus, (students: number) => string> = {
  notStarted: (students) => `${students} to start`,
  inProgress: (students) => `${students} started`,
  done: (students) => `${students} done`,
};

export const roster = {
  sortBy: "Sort students",
  sorts: { leastDone: "Least done first", name: "By name", score: "Lowest score first" },
  sortAgain: "Sort again",
  copy: "Copy unfinished names",
  copyShort: "Copy unfinished",
  copied: (names: number) => `Copied ${count(names, "name")}`,
  copyFailed: "The names could not be copied.",
  nobody: "Nobody here",
  nobodyAdvice: "No student matches this filter.",
  showEveryone: "Show everyone",
  nothingDue: "Nothing due",
  notStarted: "Not started",
  lastAnswer: (when: string) => `last answer ${when}`,
  finished: (when: string) => `Finished ${when}`,
  onlySpeakingLeft: "Only speaking left",
  wrongInARow: (answers: number) => `${answers} wrong in a row`,
  scored: (activity: string, score: number) => `${activity} scored ${score}`,
  items: (activity: string, done: number, total: number) => `${activity} ${done} / ${total}`,
  score: (score: number) => `Score ${score}`,
};

export const answers = {
  quoted: (answer: string) => `“${answer}”`,
  blank: "No answer",
  unknownWord: "Didn't know at first",
};

export const missed = {
  empty: "Nothing missed yet",
  emptyAdvice: "Wrong answers appear here as they arrive, worst first.",
  wrong: (wrong: number, answered: number) => `${wrong} of ${answered} wrong`,
  flagged: (flagged: number, answered: number) => `${flagged} of ${answered} flagged`,
  moreAnswers: (more: number) => count(more, "more answer"),
};

export const feed = {
  empty: "No activity yet",
  emptyAdvice: "Answers, finished activities and recordings appear here as they arrive.",
  right: "right",
  wrong: "wrong",
  flagged: "flagged",
  insteadOf: (answer: string, model: string) => `${answer} for “${model}”`,
  practice: "practice",
  anotherTry: "another try",
  finished: (activity: string) => `Finished ${activity}`,
  recording: "Sent a recording",
  knew: "knew it",
  didNotKnow: "didn't know",
  batch: (sent: number) => `Sent ${count(sent, "answer")} at once`,
  batchRight: (right: number) => `${right} right`,
  doneAt: (when: string) => `Done ${when}, sent later`,
};

export const classOptions = {
  open: "Class options",
  exportCsv: "Export as CSV",
  exportFailed: "The file could not be exported. Try again.",
  assign: "Assign homework",
  changeDueDate: "Change due date",
  chooseDueDate: "Choose another day",
  saveDueDate: (day: string) => `Move to ${day}`,
  moved: (day: string) => `Now due ${day}`,
  withdraw: "Withdraw",
  withdrawTitle: (title: string) => `Withdraw ${title}?`,
  withdrawMessage: "It disappears from your students' lists. The answers they have given are kept.",
  withdrawn: "Homework withdrawn",
};

export const exported = {
  columns: [
    "Student",
    "Assignment",
    "Textbook",
    "Due",
    "Status",
    "Items done",
    "Items",
    "Completion %",
    "Late",
  ],
  score: (activity: string) => `${activity} score`,
  yes: "Yes",
  no: "No",
};
