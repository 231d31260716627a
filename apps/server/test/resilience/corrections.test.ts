import { setTimeout } from "node:timers/promises";
import { expect, onTestFinished, test, vi } from "vitest";
import { addCorrection, removeCorrection } from "../../src/corrections/corrections";
import { editItem } from "../../src/corrections/edit-item";
import { correctedClass } from "../support/corrected-class";
import { request, requestOk } from "../support/http";
import { contentsReader, withData } from "../support/stored-data";
import { startTestServer } from "../support/test-server";
import { setScene } from "./support/scene";

vi.setConfig({ testTimeout: 180_000 });

const TYPO = "I [lke] green [tea].";
const FIXED = "I like green tea.";
const VALID = "Green tea pleases me.";

/** Half of the class writes the fixed sentence, and half another valid one. */
const answerAll = ({ students, answer, tea, walk }) =>
  students.map(async (student, index) => {
    await answer(student, "composition", [tea, index % 2 ? VALID : FIXED]);
    await answer(student, "composition", [walk, "We walk."]);
  });

test("a correction that fails at any one of its statements changes nothing", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const group = await correctedClass(server, { tea: TYPO, students: 2 });
  const { teacher, assignment, tea } = group;
  await Promise.all(answerAll(group));
  const readContents = await contentsReader(server.context);

  async function failAtEachStep(correct) {
    const before = await readContents();
    for (let step = 0; ; step++) {
      let left = step;
      const db = server.context.db.withPlugin({
        transformQuery: ({ node }) => node,
        transformResult: async ({ result }) => (left-- > 0 ? result : Promise.reject("cut")),
      });
      const outcome = await correct({ ...server.context, db }).catch((error) => error);
      if (outcome !== "cut") return (expect(await readContents()).not.toEqual(before), outcome);
      expect(await readContents(), `step ${step}`).toEqual(before);
    }
  }
  const judged = { assignmentId: assignment.id, activityType: "composition", itemId: tea.id };
  const { id } = await failAtEachStep((context) =>
    addCorrection(context, teacher, { ...judged, kind: "accepted", answer: VALID }),
  );
  await failAtEachStep((context) => removeCorrection(context, teacher, "accepted", id));
  await failAtEachStep((context) =>
    editItem(context, teacher, { id: tea.id, kind: "sentence" }, { english: FIXED }),
  );
});

test("corrections that race with answers on another server, or are killed, end as if made once", async () => {
  const { env, serve } = await setScene();
  const steady = await serve();
  await withData(env, async (data) => {
    const open = () =>
      correctedClass({ ...data, context: data, url: steady.url }, { tea: TYPO, students: 20 });
    const correctionsOf = ({ teacher, assignment, tea }, { url }, send = requestOk) => [
      send(teacher, "POST", `${url}/assignments/${assignment.id}/accepted-answers`, {
        activityType: "composition",
        itemId: tea.id,
        answer: VALID,
      }),
      send(teacher, "PATCH", `${url}/sentences/${tea.id}`, { english: FIXED }),
    ];
    const calm = await open();
    await Promise.all(answerAll(calm));
    for (const correction of correctionsOf(calm, steady)) await correction;
    const expected = await calm.marks();
    expect(await calm.result(calm.student, "composition", calm.tea)).toMatchObject({ score: 100 });

    for (const killAfterMs of [undefined, 30, 80, 200]) {
      const [group, other] = await Promise.all([open(), serve()]);
      // The steady server now holds the key from before, which only its version can outdate.
      await group.answer(group.student, "vocab", [{ id: "none" }, "knew"]);
      const answers = Promise.all(answerAll(group));
      const tries = [other, other].flatMap((to) => correctionsOf(group, to, request));
      const settled = Promise.allSettled(tries);
      await (killAfterMs ? setTimeout(killAfterMs) : settled);
      await other.stop("SIGKILL");
      await Promise.all([answers, settled]);
      if (killAfterMs) await Promise.all(correctionsOf(group, steady));

      expect(await group.marks(), `killed after ${killAfterMs} ms`).toEqual(expected);
      const { keyVersion } = await requestOk(
        group.student,
        "GET",
        `${steady.url}/assignments/${group.assignment.id}`,
      );
      expect(keyVersion).toBe(2);
    }
  });
});
