import type { Context } from "../context";
import { writeTransaction } from "../db/transactions";
import { SYNTHESISED_FOLDER } from "../textbooks/utterance";

/** If the last server spoke in another voice, removes its clips and has phones fetch new ones. */
export async function followChangeOfVoice({ db, files, voice }: Context): Promise<void> {
  const last = await db.selectFrom("voices").select("id").executeTakeFirst();
  if (last?.id === voice.id) return;
  await files.removeFolder(SYNTHESISED_FOLDER);
  await writeTransaction(db, async (trx) => {
    await trx.deleteFrom("voices").execute();
    await trx
      .insertInto("voices")
      .values({ id: voice.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await trx
      .updateTable("units")
      .set((unit) => ({ keyVersion: unit("keyVersion", "+", 1) }))
      .execute();
  });
}
