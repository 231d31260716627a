import { Argument } from "commander";
import { addAcademy, setAcademyActive } from "../academies";
import { AdminError } from "../admin-error";
import { commandLineAdmin } from "../admin-log";
import { ACADEMY_LISTS, listAcademies } from "./csv-lists";
import { adminOf } from "./lookups";
import { printCsv, subcommand, withData } from "./support";

type ListName = keyof typeof ACADEMY_LISTS | "academies";

export function academyCommands() {
  const add = subcommand(
    "add-academy",
    "Add an academy",
    'sunrise --name "Sunrise English" --time-zone Asia/Seoul',
  )
    .argument("<id>", "a short name for commands, in letters, digits and -")
    .requiredOption("--name <name>", "the name that students see")
    .requiredOption("--time-zone <zone>", "the IANA zone whose midnight ends a day's homework")
    .action(
      withData(async (context, id: string, options: { name: string; timeZone: string }) => {
        const { name, timeZone } = await addAcademy(context, commandLineAdmin(id), options);
        console.log(`Added ${name} (${id}), in ${timeZone}.`);
      }),
    );

  const disable = subcommand(
    "disable-academy",
    "Make an academy inactive; its data stays",
    "sunrise",
  )
    .argument("<id>")
    .action(
      withData(async (context, id: string) => {
        const { name } = await setAcademyActive(context, await adminOf(context.db, id), false);
        console.log(`${name} is inactive. Nobody there can sign in.`);
      }),
    );

  const enable = subcommand("enable-academy", "Make an academy active again", "sunrise")
    .argument("<id>")
    .action(
      withData(async (context, id: string) => {
        const { name } = await setAcademyActive(context, await adminOf(context.db, id), true);
        console.log(`${name} is active.`);
      }),
    );

  const list = subcommand(
    "list",
    "Print a list as CSV; users and items can be imported again",
    "users --academy sunrise > roster.csv",
  )
    .addArgument(new Argument("<what>").choices([...Object.keys(ACADEMY_LISTS), "academies"]))
    .option("--academy <id>", "required, except to list academies")
    .action(
      withData(async ({ db }, what: ListName, { academy }: { academy?: string }) => {
        if (what === "academies") return printCsv(await listAcademies(db));
        if (!academy) throw new AdminError("Name the academy with --academy <id>.");
        await adminOf(db, academy);
        await printCsv(await ACADEMY_LISTS[what](db, academy));
      }),
    );

  return [add, disable, enable, list];
}
