import { MAX_TRACK_BYTES } from "@english-homework/core";
import type { Context } from "../../context";
import { plural } from "../plural";
import { localFile } from "./local-files";
import { adminOf, unitNamed } from "./lookups";
import { subcommand, withData } from "./support";

interface Options {
  academy: string;
  textbook: string;
  unit: string;
  dryRun?: true;
}

function clockOf(seconds: number): string {
  const tenths = Math.round(seconds * 10);
  return `${Math.floor(tenths / 600)}:${((tenths % 600) / 10).toFixed(1).padStart(4, "0")}`.padStart(
    7,
  );
}

async function runTrack(context: Context, path: string, options: Options) {
  const { applyCuts, findCuts } = await import("../textbook/import-track");
  const admin = await adminOf(context.db, options.academy);
  const unit = await unitNamed(context.db, admin, options.textbook, options.unit);
  const { bytes } = await localFile(path, MAX_TRACK_BYTES);
  console.error(
    "Listening to the track. This takes about two minutes for every ten of its length.",
  );
  const { cuts, missing } = await findCuts(context, admin, unit.id, bytes);
  if (!options.dryRun) await applyCuts(context, admin, unit.id, cuts);

  for (const { start, end, english } of cuts) {
    console.log(`${clockOf(start)} to ${clockOf(end)}  ${english}`);
  }
  for (const { english } of missing) console.log(`Not found, so it keeps its audio: ${english}`);
  const summary = `${plural(cuts.length, "clip")} for the unit's ${plural(cuts.length + missing.length, "item")}`;
  console.log(
    options.dryRun
      ? `Dry run, nothing written. It would give ${summary}.`
      : `Imported: ${summary}.`,
  );
}

export function trackCommand() {
  return subcommand(
    "import-track",
    "Cut one recording of a unit into a clip for each of its items",
    'track03.mp3 --academy sunrise --textbook "Everyday English 2" --unit "Unit 3" --dry-run',
  )
    .argument("<file>", "MP3, M4A or WAV, of up to 20 minutes and 100 MB")
    .requiredOption("--academy <id>", "the academy that has the textbook")
    .requiredOption("--textbook <title>", "the textbook, as list units names it")
    .requiredOption("--unit <title>", "the unit that the track is of")
    .option("--dry-run", "list where each item was found, and change nothing")
    .action(withData(runTrack));
}
