import { Command } from "commander";
import { academyCommands } from "./commands/academy-commands";
import { accountCommands } from "./commands/account-commands";
import { classCommands } from "./commands/class-commands";
import { dataCommands } from "./commands/data-commands";
import { importCommands } from "./commands/import-commands";
import { trackCommand } from "./commands/track-command";
import { upkeepCommands } from "./commands/upkeep-commands";

export function adminCommand(): Command {
  const admin = new Command("admin")
    .description(
      "manage academies, accounts, classes and textbooks; safe to use while the server runs",
    )
    .addHelpText(
      "after",
      "\nIt reads DATA_DIR, DATABASE_URL and S3_* as serve does.\n" +
        "\nExample:\n  english-homework admin import-roster --help",
    );
  const groups = {
    "Academies:": academyCommands(),
    "Imports:": [...importCommands(), trackCommand()],
    "Accounts:": accountCommands(),
    "Classes:": classCommands(),
    "Data:": dataCommands(),
    "Upkeep, which serve does by itself:": upkeepCommands(),
  };
  for (const [heading, commands] of Object.entries(groups)) {
    for (const command of commands) admin.addCommand(command.helpGroup(heading));
  }
  return admin;
}
