import { about, plain, type AccessRows, type Example } from "../access-rows";

const newAssignment: Example = (cast) => ({
  body: {
    classId: cast.class.id,
    unitId: cast.unit.id,
    activityTypes: ["vocab"],
    dueDate: "2027-03-10",
  },
});
const newDueDate = about("spareAssignment", { dueDate: "2027-03-11" });

// prettier-ignore
export const rows: AccessRows = {
  //                                  anon owner mate teach other for.S for.T off
  "GET /assignments":                [[401, 200, 200, 403, 403, 200, 403, 401], plain],
  "GET /assignments/:id":            [[401, 200, 200, 403, 403, 404, 403, 401], about("assignment")],
  "POST /assignments":               [[401, 403, 403, 200, 403, 403, 403, 401], newAssignment],
  "PATCH /assignments/:id":          [[401, 403, 403, 200, 403, 403, 403, 401], newDueDate],
  "DELETE /assignments/:id":         [[401, 403, 403, 200, 403, 403, 403, 401], about("spareAssignment")],
};
