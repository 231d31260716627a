import { about, type AccessRows, type Example } from "../access-rows";

const newPlan: Example = (cast) => ({
  body: {
    classIds: [cast.class.id],
    unitIds: [cast.unit.id],
    activityTypes: ["vocab"],
    firstDate: "2027-03-10",
    weekdays: [1, 3],
    skipDates: ["2027-03-10"],
  },
});
const unit: Example = (cast) => ({ params: { id: cast.unit.id } });
const shift: Example = (cast) => ({
  params: { id: cast.class.id },
  body: { changes: [{ id: cast.spareAssignment.id, dueDate: "2027-03-12", withdrawn: false }] },
});

// prettier-ignore
export const rows: AccessRows = {
  //                                  anon owner mate teach other for.S for.T off
  "GET /units/:id":                  [[401, 403, 403, 200, 200, 403, 404, 401], unit],
  "POST /plans":                     [[401, 403, 403, 200, 403, 403, 403, 401], newPlan],
  "GET /classes/:id/plans":          [[401, 403, 403, 200, 403, 403, 403, 401], about("class")],
  "PATCH /classes/:id/assignments":  [[401, 403, 403, 200, 403, 403, 403, 401], shift],
};
