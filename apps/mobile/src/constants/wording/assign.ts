import { count } from "./common";

export const assign = {
  title: "Assign homework",
  class: "Class",
  material: "Lesson",
  textbook: "Textbook",
  unit: "Unit",
  choose: "Choose",
  activities: "Activities",
  dueDate: "Due date",
  units: (units: number) => count(units, "unit"),
  words: (words: number) => (words === 0 ? "No words" : count(words, "word")),
  sentences: (sentences: number) =>
    sentences === 0 ? "No sentences" : count(sentences, "sentence"),
  pastDate: "This date has passed, so the homework will show as overdue.",
  classMissing: "Choose a class",
  textbookMissing: "Choose a textbook",
  unitMissing: "Choose a unit",
  activitiesMissing: "Choose at least one activity",

  summary: (items: number, students: number) =>
    `${count(items, "item")} for ${count(students, "student")}`,
  submit: "Assign",
  assigned: (title: string, className: string) => `${title} assigned to ${className}`,
  noTextbooks: "No textbooks yet",
  noTextbooksAdvice: "Ask your academy to load a textbook.",
};

export const calendar = {
  weekdays: ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"],
  previousMonth: "Previous month",
  nextMonth: "Next month",
  today: (day: string) => `${day}, today`,
};
