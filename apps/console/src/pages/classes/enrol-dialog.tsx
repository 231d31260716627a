import { fullName } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { useState } from "react";
import { useController } from "react-hook-form";
import { call } from "../../services/api";
import { dotted } from "../../services/wording";
import { FormDialog } from "../../ui/form-dialog";
import { Loaded, ShowMore } from "../../ui/loaded";
import { Empty } from "../../ui/page";
import { classNamesOf, SearchBox } from "../people/person-parts";
import { usePeople } from "../people/use-people";
import { SkipTodayField } from "./class-fields";

/** Puts students who already have accounts in a class. */
export function EnrolDialog({ classId, onClose }: { classId: string; onClose(): void }) {
  return (
    <FormDialog
      title={t`Add students`}
      initial={{ studentIds: new Array<string>(), skipToday: false }}
      submit={async (body) => {
        await call("POST /admin/api/classes/:id/enrol", { params: { id: classId }, body });
        const count = body.studentIds.length;
        return plural(count, { one: "Added # student.", other: "Added # students." });
      }}
      submitLabel={t`Add`}
      onClose={onClose}
    >
      <StudentPicker classId={classId} />
      <SkipTodayField />
    </FormDialog>
  );
}

function StudentPicker({ classId }: { classId: string }) {
  const [search, setSearch] = useState("");
  const query = usePeople({ role: "student", status: "active", search });
  const { field, fieldState } = useController<{ studentIds: string[] }, "studentIds">({
    name: "studentIds",
    rules: { validate: (ids) => ids.length > 0 || t`Tick at least one student.` },
  });
  const ticked = field.value;
  const toggle = (id: string) =>
    field.onChange(ticked.includes(id) ? ticked.filter((other) => other !== id) : [...ticked, id]);

  return (
    <>
      <SearchBox value={search} onChange={setSearch} />
      <div className="scrolling picker">
        <Loaded query={query}>
          {({ entries }) => {
            const outside = entries.filter(
              ({ classes }) => !classes.some(({ id }) => id === classId),
            );
            if (outside.length === 0 && !query.hasNextPage) {
              return <Empty icon="search-outline">{t`No other student matches.`}</Empty>;
            }
            return outside.map((student) => (
              <label key={student.id} className="check">
                <input
                  type="checkbox"
                  checked={ticked.includes(student.id)}
                  onChange={() => toggle(student.id)}
                />
                <span className="row-text">
                  {fullName(student)}
                  <span className="note">{dotted(student.loginId, classNamesOf(student))}</span>
                </span>
              </label>
            ));
          }}
        </Loaded>
        <ShowMore query={query} />
      </div>
      <p className={fieldState.error ? "note error" : "note"} role="status">
        {fieldState.error?.message ?? t`Ticked: ${{ count: ticked.length }}`}
      </p>
    </>
  );
}
