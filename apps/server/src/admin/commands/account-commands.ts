import { requireAcademy } from "../academies";
import { describeAccount, requireAccount, resetPassword, setAccountActive } from "../accounts";
import { AdminError } from "../admin-error";
import { eraseAccounts } from "../erase";
import { listDeletionRequests } from "../lists";
import { printCsv, subcommand, withData } from "./support";

export function accountCommands() {
  const disable = subcommand("disable", "Stop an account from signing in; its data stays", "0042")
    .argument("<loginId>")
    .action(
      withData(async ({ db }, loginId: string) => {
        console.log(`${describeAccount(await setAccountActive(db, loginId, false))} is disabled.`);
      }),
    );

  const enable = subcommand("enable", "Let a disabled account sign in again", "0042")
    .argument("<loginId>")
    .action(
      withData(async ({ db }, loginId: string) => {
        console.log(`${describeAccount(await setAccountActive(db, loginId, true))} is enabled.`);
      }),
    );

  const reset = subcommand(
    "reset-password",
    "Print a new password, and sign the account out",
    "0042",
  )
    .argument("<loginId>")
    .action(
      withData(async ({ db }, loginId: string) => {
        const { account, password } = await resetPassword(db, loginId);
        console.log(`New password for ${describeAccount(account)}: ${password}`);
      }),
    );

  const requests = subcommand(
    "deletion-requests",
    "Print as CSV who has asked to be erased",
    "--academy sunrise",
  )
    .option("--academy <id>", "only this academy's")
    .action(
      withData(async ({ db }, { academy }: { academy?: string }) => {
        if (academy) await requireAcademy(db, academy);
        printCsv(await listDeletionRequests(db, academy));
      }),
    );

  const erase = subcommand(
    "erase",
    "Delete a person's name, answers and recordings for good",
    "0042 --yes",
  )
    .argument("<loginId...>")
    .option("--yes", "confirm; without it, nothing is erased")
    .action(
      withData(async (context, loginIds: string[], { yes }: { yes?: boolean }) => {
        if (!yes) {
          const accounts = await Promise.all(loginIds.map((id) => requireAccount(context.db, id)));
          throw new AdminError(
            `This erases ${accounts.map(describeAccount).join(", ")}, and can't be undone. ` +
              "Add --yes to go ahead.",
          );
        }
        const stubIds = await eraseAccounts(context, loginIds);
        console.log(`Erased. What remains, disabled: ${stubIds.join(", ")}.`);
        console.log("Earlier backups still hold the data.");
      }),
    );

  return [disable, enable, reset, requests, erase];
}
