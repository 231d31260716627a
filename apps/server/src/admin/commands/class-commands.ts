import type { Role } from "@english-homework/core";
import { enrol, setTeacher, unenrol } from "../../classes/roster";
import type { Database } from "../../db/database";
import { writeTransaction } from "../../db/transactions";
import { requireMember } from "../class-members";
import { subcommand, withData } from "./support";

interface ClassChange {
  name: string;
  description: string;
  role: Role;
  apply(db: Database, classId: string, userId: string, now: Date): Promise<boolean>;
  says: { changed: string; unchanged: string };
}

const CHANGES: ClassChange[] = [
  {
    name: "enrol",
    description: "Put a student in a class, with its homework from today on",
    role: "student",
    apply: (db, classId, studentId, now) => enrol(db, { classId, studentId }, now),
    says: { changed: "is now in", unchanged: "was already in" },
  },
  {
    name: "unenrol",
    description: "Take a student out of a class; their history stays",
    role: "student",
    apply: (db, classId, studentId, now) => unenrol(db, { classId, studentId }, now),
    says: { changed: "has left", unchanged: "was not in" },
  },
  {
    name: "set-teacher",
    description: "Give a class to a teacher, in place of its present one",
    role: "teacher",
    apply: setTeacher,
    says: { changed: "now teaches", unchanged: "already teaches" },
  },
];

export function classCommands() {
  return CHANGES.map(({ name, description, role, apply, says }) =>
    subcommand(name, description, `${role === "student" ? "0042" : "grace.lee"} --class Maple`)
      .argument("<loginId>", `the ${role}'s ID`)
      .requiredOption("--class <name>", "a class of the same academy")
      .action(
        withData(async ({ db, now }, loginId: string, options: { class: string }) => {
          const message = await writeTransaction(db, async (trx) => {
            const member = await requireMember(trx, loginId, role, options.class);
            const changed = await apply(trx, member.classId, member.userId, now());
            return `${member.who} ${changed ? says.changed : says.unchanged} ${member.className}.`;
          });
          console.log(message);
        }),
      ),
  );
}
