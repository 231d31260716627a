import { groupBy } from "@english-homework/core";
import type { Context } from "../../context";
import { cancelDeletion, resetPassword, setAccountActive } from "../accounts";
import { AdminError } from "../admin-error";
import { requireData } from "../copy/require-data";
import { eraseAccounts } from "../erase";
import { addPerson, describePerson, newPassword } from "../people";
import { listDeletionRequests } from "./csv-lists";
import { adminOf, personNamed, personOnceNamed } from "./lookups";
import { printCsv, printOrUndo, subcommand, withData } from "./support";
import { finishAndReport } from "./upkeep-commands";

type Named = Awaited<ReturnType<typeof personNamed>>;

/** A command about one person. `run` returns what to print. */
function personCommand(
  name: string,
  description: string,
  run: (context: Context, person: Named) => Promise<string>,
) {
  return subcommand(name, description, "0042")
    .argument("<loginId>")
    .action(
      withData(async (context, loginId: string) => {
        const person = await personNamed(context.db, loginId);
        await printOrUndo(context, (pending) => run(pending, person));
      }),
    );
}

async function addAdmin(
  context: Context,
  loginId: string,
  { academy, name = loginId }: { academy: string; name?: string },
) {
  const admin = await adminOf(context.db, academy);
  const secret = await newPassword("admin");
  const given = { loginId, displayName: name, role: "admin" } as const;
  await printOrUndo(context, async (pending) => {
    const person = await addPerson(pending, admin, given, secret);
    return `New password for ${describePerson(person)}: ${secret.password}`;
  });
  console.error("Sign in at /admin on the server's address.");
}

async function erase(context: Context, loginIds: string[], { yes }: { yes?: boolean }) {
  const people = await Promise.all(loginIds.map((id) => personOnceNamed(context, id)));
  if (!yes) {
    throw new AdminError(
      `This erases ${people.map(({ who }) => who).join(", ")}, and can't be undone. ` +
        "Add --yes to go ahead.",
    );
  }
  const stubIds = [];
  for (const group of groupBy(people, ({ admin }) => admin.academyId).values()) {
    const ids = group.map(({ id }) => id);
    stubIds.push(...(await eraseAccounts(context, group[0].admin, ids)));
  }
  await finishAndReport(context);
  console.log(`Erased. What remains, disabled: ${stubIds.join(", ")}.`);
  console.log("Backups that you took yourself still hold the data.");
}

export function accountCommands() {
  return [
    subcommand(
      "add-admin",
      "Add a console account, and print its password",
      "desk --academy sunrise",
    )
      .argument("<loginId>")
      .requiredOption("--academy <id>", "the academy that it manages")
      .option("--name <name>", "the name in the console's log (default: the ID)")
      .action(withData(addAdmin)),

    personCommand(
      "disable",
      "Stop an account from signing in; its data stays",
      async (context, { admin, id, who }) => {
        await setAccountActive(context, admin, id, false);
        return `${who} is disabled.`;
      },
    ),

    personCommand(
      "enable",
      "Let a disabled account sign in again",
      async (context, { admin, id, who }) => {
        await setAccountActive(context, admin, id, true);
        return `${who} is enabled.`;
      },
    ),

    personCommand(
      "reset-password",
      "Print a new password, and sign the account out",
      async (context, { admin, id, who }) =>
        `New password for ${who}: ${await resetPassword(context, admin, id)}`,
    ),

    subcommand("deletion-requests", "Print as CSV who has asked to be erased", "--academy sunrise")
      .option("--academy <id>", "only this academy's")
      .action(
        withData(async ({ db }, { academy }: { academy?: string }) => {
          await requireData(db);
          if (academy) await adminOf(db, academy);
          await printCsv(await listDeletionRequests(db, academy));
        }),
      ),

    personCommand(
      "cancel-deletion",
      "Withdraw a person's request to be erased",
      async (context, { admin, id, who }) =>
        (await cancelDeletion(context, admin, id))
          ? `${who} is no longer waiting to be erased.`
          : `${who} had not asked to be erased.`,
    ),

    subcommand("erase", "Delete a person's name, answers and recordings for good", "0042 --yes")
      .argument("<loginId...>")
      .option("--yes", "confirm; without it, nothing is erased")
      .action(withData(erase)),
  ];
}
