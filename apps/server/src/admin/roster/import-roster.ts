import { isDeepStrictEqual } from "node:util";
import type { Slip } from "@english-homework/core/slips";
import type { Context } from "../../context";
import type { Database } from "../../db/database";
import { requireAcademy } from "../academies";
import { changedMeanwhile } from "../admin-error";
import type { Admin } from "../admin-log";
import { generatePassword } from "../generate-password";
import { inParallel } from "../in-parallel";
import { withSlowTasks } from "../slow-tasks";
import { readTable, type ImportOptions, type TableFile } from "../spreadsheets/read-table";
import { writeImport } from "../steps/write-import";
import type { Person } from "./plan-people";
import { planRoster, type RosterChoices, type RosterPlan } from "./plan-roster";
import { rosterFormat } from "./roster-format";
import { rosterSteps } from "./roster-steps";

export interface RosterOptions extends ImportOptions, RosterChoices {
  /** Given the new passwords before the commit. If it rejects, nothing is imported. */
  handOver?: (issued: Slip[]) => Promise<void>;
}

export async function importRoster(
  context: Context,
  admin: Admin,
  file: TableFile,
  options: RosterOptions = {},
) {
  await requireAcademy(context.db, admin);
  const table = await readTable(file, rosterFormat, options);
  const plan = () => planRoster(context, admin.academyId, table, options);
  const draft = await plan();
  if (options.dryRun) return { ...draft.report, issued: [] };

  const secrets = await makeSecrets(draft.newcomers, options.onProgress);
  const secretOf = ({ loginKey }: Person) => {
    const secret = secrets.get(loginKey);
    if (secret) return secret;
    throw changedMeanwhile();
  };
  const slipsOf = (people: RosterPlan["newcomers"]) =>
    people
      .filter((person) => !person.password)
      .map((person): Slip => {
        const { loginId, name } = person.rows[0];
        const classes = person.classes.map((group) => group.name).join(", ");
        return { loginId, name, class: classes, password: secretOf(person).password };
      });

  let handedOver: Slip[] | undefined;
  // Hashing takes long enough for someone else to change the accounts, so the plan is made again.
  const written = await writeImport(context, admin, {
    versionOf: logVersion,
    plan,
    stepsOf: (plan) => [
      ...rosterSteps(plan, (person) => secretOf(person).hash).map((roster) => ({ roster })),
      { action: "roster_imported", counts: plan.report.counts },
    ],
    async beforeAccepting(plan) {
      const issued = slipsOf(plan.newcomers);
      if (handedOver && !isDeepStrictEqual(handedOver, issued)) throw changedMeanwhile();
      if (handedOver || issued.length === 0) return;
      await options.handOver?.(issued);
      handedOver = options.handOver && issued;
    },
    onProgress: secrets.size > 0 ? undefined : options.onProgress,
  });
  // Nobody hands a slip to a child who has left.
  const present = written.newcomers.filter(({ status }) => status !== "disabled");
  return { ...written.report, issued: slipsOf(present) };
}

/** Every change to people and classes is logged. */
async function logVersion(db: Database): Promise<string> {
  const entries = db.selectFrom("adminLog");
  const summary = entries.select(({ fn }) => [fn.countAll().as("count"), fn.max("seq").as("last")]);
  return JSON.stringify(await summary.execute());
}

function makeSecrets(people: Person[], onProgress: RosterOptions["onProgress"]) {
  return withSlowTasks(people.length, async ({ hashPassword }) => {
    async function secretOf(person: Person) {
      const password = person.password || generatePassword(person.rows[0].role);
      return [person.loginKey, { password, hash: await hashPassword(password) }] as const;
    }
    return new Map(await inParallel(onProgress ?? "Hashing passwords", people, secretOf));
  });
}
