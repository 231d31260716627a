import {
  ACTIVITY_TYPES,
  addDays,
  compareText,
  lessonDays,
  nextLesson,
  weekdayOf,
  type ActivityType,
  type ClassPlans,
  type Day,
  type NewPlan,
  type Textbook,
  type Unit,
  type VocabMode,
} from "@english-homework/core";
import { assignable } from "./unit-items";

/** What the teacher has chosen. Null follows what the class did last. */
export interface AssignFields {
  classIds: string[];
  textbookId: string | null;
  unitId: string | null;
  /** Null assigns one unit. */
  lastUnitId: string | null;
  activityTypes: ActivityType[] | null;
  vocabMode: VocabMode | null;
  weekdays: number[] | null;
  firstDate: Day | null;
  skipDates: Day[];
}

export const BLANK_FIELDS: AssignFields = {
  classIds: [],
  textbookId: null,
  unitId: null,
  lastUnitId: null,
  activityTypes: null,
  vocabMode: null,
  weekdays: null,
  firstDate: null,
  skipDates: [],
};

interface Known {
  textbooks: Textbook[];
  /** For a class that has had nothing yet. */
  usualTextbookId: string | undefined;
  /** Of the first chosen class that has had homework. */
  history: ClassPlans | undefined;
  today: Day;
}

export type PlanChoices = ReturnType<typeof resolveChoices>;

const holds = (textbook: Textbook | undefined, unitId: string | undefined) =>
  textbook?.units.some(({ id }) => id === unitId) ?? false;

function textbookOf({ textbookId }: AssignFields, { textbooks, history, usualTextbookId }: Known) {
  const withId = (wanted: string | undefined) => textbooks.find(({ id }) => id === wanted);
  if (textbookId) return withId(textbookId);
  if (textbooks.length === 1) return textbooks[0];
  return textbooks.find((book) => holds(book, history?.last?.unitId)) ?? withId(usualTextbookId);
}

/** The first unit that the class has not had, after the one that is due last. */
function nextUnit(units: Unit[], had: ClassPlans["units"]): Unit | undefined {
  const dueDates = units.map((unit) => had.find(({ unitId }) => unitId === unit.id)?.dueDate ?? "");
  const latest = [...dueDates].sort(compareText).at(-1);
  const reached = latest ? dueDates.lastIndexOf(latest) : -1;
  return units.find((_, index) => index > reached && !dueDates[index]);
}

/** The form's fields with every default filled in, and the lessons that they make. */
export function resolveChoices(fields: AssignFields, known: Known) {
  const { history, today } = known;
  const textbook = textbookOf(fields, known);
  const inBook = textbook?.units ?? [];
  const firstId = fields.unitId ?? nextUnit(inBook, history?.units ?? [])?.id;
  const from = inBook.findIndex(({ id }) => id === firstId);
  const to = inBook.findIndex(({ id }) => id === fields.lastUnitId);
  const units = from < 0 ? [] : inBook.slice(from, Math.max(from, to) + 1);
  const isRun = units.length > 1;
  const weekdays = fields.weekdays ?? history?.weekdays ?? [];

  function defaultDate() {
    const planned = history?.upcoming.findLast(({ unitId }) => holds(textbook, unitId))?.dueDate;
    if (planned && weekdays.length > 0) return nextLesson(planned, { weekdays, skipDates: [] });
    return planned && isRun ? addDays(planned, 1) : today;
  }
  const firstDate = fields.firstDate ?? defaultDate();

  // A single unit is due on its date, whichever weekday that is.
  const timetable = isRun
    ? { weekdays, skipDates: fields.skipDates }
    : { weekdays: [weekdayOf(firstDate)], skipDates: [] };
  const ticked = fields.activityTypes ?? history?.last?.activityTypes ?? ACTIVITY_TYPES;
  return {
    textbook,
    units,
    isRun,
    activityTypes: assignable(units, ticked),
    vocabMode: fields.vocabMode ?? history?.last?.vocabMode ?? "cards",
    firstDate,
    timetable,
    dueDates: timetable.weekdays.length > 0 ? lessonDays(firstDate, units.length, timetable) : [],
  };
}

/** The fields that keep these choices, whatever the class is given meanwhile. */
export function pinned(fields: AssignFields, choices: PlanChoices): AssignFields {
  const { textbook, units, activityTypes, vocabMode, firstDate, isRun, timetable } = choices;
  return {
    ...fields,
    textbookId: textbook?.id ?? null,
    unitId: units[0]?.id ?? null,
    activityTypes,
    vocabMode,
    firstDate,
    weekdays: isRun ? timetable.weekdays : fields.weekdays,
  };
}

export function toPlan(classIds: string[], choices: PlanChoices): NewPlan {
  const { units, activityTypes, vocabMode, firstDate, timetable } = choices;
  return {
    classIds,
    unitIds: units.map(({ id }) => id),
    activityTypes,
    vocabMode,
    firstDate,
    ...timetable,
  };
}
