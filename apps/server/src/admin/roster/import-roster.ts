import type { Slip } from "@english-homework/core/slips";
import type { Context } from "../../context";
import type { Database } from "../../db/database";
import { requireAcademy } from "../academies";
import { Refusal } from "../admin-error";
import { loggedTransaction, type Admin } from "../admin-log";
import { generatePassword } from "../generate-password";
import { inParallel } from "../in-parallel";
import { withSlowTasks } from "../slow-tasks";
import { readTable, type ImportOptions, type TableFile } from "../spreadsheets/read-table";
import { applyRoster } from "./apply-roster";
import type { Person } from "./plan-people";
import { planRoster, type RosterChoices } from "./plan-roster";
import { rosterFormat } from "./roster-format";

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
  const draft = await planRoster(context, admin.academyId, table, options);
  if (options.dryRun) return { ...draft.report, issued: [] };

  const secrets = await makeSecrets(draft.newcomers, options.onProgress);
  const secretOf = ({ loginKey }: Person) => {
    const secret = secrets.get(loginKey);
    if (secret) return secret;
    throw new Refusal(
      "changed_meanwhile",
      "The accounts changed during the import. Nothing was imported; try again.",
    );
  };

  // Hashing takes long enough for someone else to change the accounts, so the plan is made again:
  // before the transaction, which answers wait for, and inside it only after yet another change.
  const plannedAt = await logVersion(context.db);
  const latest = await planRoster(context, admin.academyId, table, options);
  return loggedTransaction(context, admin, async (trx, log) => {
    await requireAcademy(trx, admin);
    const plan =
      (await logVersion(trx)) === plannedAt
        ? latest
        : await planRoster({ ...context, db: trx }, admin.academyId, table, options);
    await applyRoster(trx, log, plan, (person) => secretOf(person).hash, context.now());
    const issued = plan.newcomers
      .filter((person) => !person.password)
      .map((person): Slip => {
        const { loginId, name } = person.rows[0];
        const classes = person.classes.map((group) => group.name).join(", ");
        return { loginId, name, class: classes, password: secretOf(person).password };
      });
    await log("roster_imported", plan.report.counts);
    if (issued.length > 0) await options.handOver?.(issued);
    return { ...plan.report, issued };
  });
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
