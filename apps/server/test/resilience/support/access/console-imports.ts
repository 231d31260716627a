import { randomUUID } from "node:crypto";
import { about, forAdmins, plain, type AccessRows, type Example } from "../access-rows";

const table =
  (text: () => string): Example =>
  () => ({ body: { file: Buffer.from(text()) } });
const roster = table(() => `loginId,name,role,class\n${randomUUID()},New,student,`);
const textbook = table(() => "textbook,unit,word,meaning\nWords,One,tea,차");
const track: Example = ({ unit }) => ({
  params: { id: unit.id },
  body: { file: Buffer.from("?") },
});
const clip: Example = ({ unit, word, audio }) => ({
  params: { id: unit.id },
  body: { clips: audio, itemIds: word.id },
});
const ownUnit: Example = ({ unit }) => ({ params: { id: unit.id } });
const spareUnit: Example = async ({ server, people }) => ({
  params: { id: (await server.make.unit({ id: people.owner.academyId })).id },
});
const change: Example = ({ word }) => ({ params: { id: word.id }, body: { sayAs: "word" } });

// prettier-ignore
export const rows: AccessRows = {
  //                                            admin foreign
  "POST /admin/api/imports/roster":   forAdmins([200, 200], roster),
  "POST /admin/api/imports/textbook": forAdmins([200, 200], textbook),
  "GET /admin/api/textbooks":         forAdmins([200, 200], plain),
  "GET /admin/api/units/:id":         forAdmins([200, 404], ownUnit),
  "DELETE /admin/api/units/:id":      forAdmins([204, 404], spareUnit),
  "POST /admin/api/units/:id/cuts":   forAdmins([422, 404], track),
  "POST /admin/api/units/:id/clips":  forAdmins([200, 404], clip),
  "PATCH /admin/api/items/:id":       forAdmins([204, 404], change),
  "GET /admin/api/words/:id/audio":     forAdmins([200, 403], about("word")),
  "GET /admin/api/sentences/:id/audio": forAdmins([200, 403], about("sentence")),
};
