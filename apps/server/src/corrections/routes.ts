import { correctionEndpoints } from "@english-homework/core/endpoints";
import type { Routes } from "../http/routes";
import { serving } from "../http/serving";
import { toSentence, toVocabWord } from "../textbooks/items";
import { listAcceptedAnswers } from "./accepted-answers";
import { listAssignedItems } from "./assigned-items";
import { addCorrection, removeAccepted, removeCorrection } from "./corrections";
import { fixAssignedItem } from "./edit-item";
import { listFlaggedAnswers } from "./flagged-answers";
import { setPassed } from "./pass-recording";

export const correctionRoutes: Routes = async (app, { context }) => {
  const serve = serving(app, correctionEndpoints);

  for (const kind of ["accepted", "kept"] as const) {
    serve(`POST /assignments/:id/${kind}-answers`, ({ user, params, body }) =>
      addCorrection(context, user, { ...body, kind, assignmentId: params.id }),
    );
  }
  serve("DELETE /accepted-answers/:id", ({ user, params }) =>
    removeCorrection(context, user, "accepted", params.id),
  );
  serve("POST /accepted-answers/remove", ({ user, body }) => removeAccepted(context, user, body));
  serve("DELETE /kept-answers/:id", ({ user, params }) =>
    removeCorrection(context, user, "kept", params.id),
  );
  serve("GET /assignments/:id/items", ({ user, params }) =>
    listAssignedItems(context, user.id, params.id),
  );
  serve("PATCH /sentences/:id", async ({ user, params: { id }, body }) =>
    toSentence(await fixAssignedItem(context, user, { id, kind: "sentence" }, body), context.voice),
  );
  serve("PATCH /words/:id", async ({ user, params: { id }, body }) =>
    toVocabWord(await fixAssignedItem(context, user, { id, kind: "word" }, body), context.voice),
  );
  serve("PUT /recordings/:id/pass", ({ user, params }) =>
    setPassed(context, user, params.id, true),
  );
  serve("DELETE /recordings/:id/pass", ({ user, params }) =>
    setPassed(context, user, params.id, false),
  );
  serve("GET /accepted-answers", ({ user, query }) =>
    listAcceptedAnswers(context.db, user.academyId, query),
  );
  serve("GET /flagged-answers", ({ user, query }) =>
    listFlaggedAnswers(context, user, query.limit),
  );
};
