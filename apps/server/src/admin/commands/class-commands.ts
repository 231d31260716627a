import type { Context } from "../../context";
import type { Admin } from "../admin-log";
import {
  addTeacher,
  enrolStudents,
  moveStudents,
  removeStudents,
  removeTeacher,
  setLeadTeacher,
} from "../class-members";
import { classNamed, personNamed } from "./lookups";
import { subcommand, withData } from "./support";

const SKIP_TODAY = ["--skip-today", "leave out the homework that is due today"] as const;

interface Change {
  classId: string;
  studentIds: string[];
  teacherId: string;
  skipToday: boolean | undefined;
}

function membershipCommand(
  name: string,
  description: string,
  role: "student" | "teacher",
  operation: (context: Context, admin: Admin, change: Change) => Promise<number | boolean>,
  [changed, unchanged]: [string, string],
) {
  return subcommand(name, description, `${role === "student" ? "0042" : "grace.lee"} --class Maple`)
    .argument("<loginId>", `the ${role}'s ID`)
    .requiredOption("--class <name>", "a class of the same academy")
    .action(
      withData(async (context, loginId: string, options: { class: string; skipToday?: true }) => {
        const { id, who, admin } = await personNamed(context.db, loginId);
        const { id: classId, name } = await classNamed(context.db, admin, options.class);
        const change = { classId, studentIds: [id], teacherId: id, skipToday: options.skipToday };
        const outcome = (await operation(context, admin, change)) ? changed : unchanged;
        console.log(`${who} ${outcome} ${name}.`);
      }),
    );
}

async function move(
  context: Context,
  loginId: string,
  { skipToday, ...names }: { from: string; to: string; skipToday?: true },
) {
  const { id, who, admin } = await personNamed(context.db, loginId);
  const from = await classNamed(context.db, admin, names.from);
  const to = await classNamed(context.db, admin, names.to);
  const change = { classId: from.id, toClassId: to.id, studentIds: [id], skipToday };
  console.log(
    (await moveStudents(context, admin, change))
      ? `${who} has moved from ${from.name} to ${to.name}.`
      : `${who} was already in ${to.name}.`,
  );
}

export function classCommands() {
  return [
    membershipCommand(
      "enrol",
      "Put a student in a class, with its homework from today on",
      "student",
      enrolStudents,
      ["is now in", "was already in"],
    ).option(...SKIP_TODAY),
    membershipCommand(
      "unenrol",
      "Take a student out of a class; their history stays",
      "student",
      removeStudents,
      ["has left", "was not in"],
    ),
    subcommand("move", "Move a student to another class", "0042 --from Maple --to Pine")
      .argument("<loginId>", "the student's ID")
      .requiredOption("--from <class>", "the class to leave")
      .requiredOption("--to <class>", "the class to join")
      .option(...SKIP_TODAY)
      .action(withData(move)),
    membershipCommand(
      "set-teacher",
      "Give a class to a lead teacher, in place of its present one",
      "teacher",
      setLeadTeacher,
      ["now teaches", "already teaches"],
    ),
    membershipCommand(
      "add-teacher",
      "Add a co-teacher, with the lead teacher's rights",
      "teacher",
      addTeacher,
      ["now also teaches", "already teaches"],
    ),
    membershipCommand(
      "remove-teacher",
      "Take a class from a co-teacher",
      "teacher",
      removeTeacher,
      ["no longer teaches", "did not teach"],
    ),
  ];
}
