import type { Textbook } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { useState } from "react";
import { Row, RowGroup } from "@/components/ui/row-group";
import { MenuSheet } from "@/components/ui/sheet";
import type { AssignFormState } from "@/hooks/use-assign-form";
import { Field } from "./field";
import { UnitSheet } from "./unit-sheet";

interface UnitFieldProps extends Pick<AssignFormState, "choices" | "planned" | "choose"> {
  textbooks: Textbook[];
  error?: string | false;
}

const countUnits = (units: number) => plural(units, { one: "# unit", other: "# units" });

export function UnitField({ textbooks, choices, planned, error, choose }: UnitFieldProps) {
  const { textbook, units, isRun } = choices;
  const [first, last] = [units[0], units.at(-1)];
  const onwards = first && textbook ? textbook.units.slice(textbook.units.indexOf(first)) : [];
  const [choosing, setChoosing] = useState<"textbook" | "unit" | "lastUnit">();
  const close = () => setChoosing(undefined);
  return (
    <Field title={t`Lesson`} error={error}>
      <RowGroup>
        <Row
          icon="book-outline"
          label={t`Textbook`}
          value={textbook?.title ?? t`Choose`}
          onPress={() => setChoosing("textbook")}
        />
        <Row
          icon="bookmark-outline"
          label={isRun ? t`First unit` : t`Unit`}
          value={first?.title ?? t`Choose`}
          onPress={() => setChoosing(textbook ? "unit" : "textbook")}
        />
        {onwards.length > 1 && (
          <Row
            icon="bookmarks-outline"
            label={isRun ? t`Last unit` : t`Plan more units`}
            value={isRun ? last?.title : undefined}
            onPress={() => setChoosing("lastUnit")}
          />
        )}
      </RowGroup>
      {choosing === "textbook" && (
        <MenuSheet
          visible
          title={t`Choose a textbook`}
          onClose={close}
          items={textbooks.map((book) => ({
            label: book.title,
            detail: countUnits(book.units.length),
            selected: book.id === textbook?.id,
            onPress: () => {
              choose({ textbookId: book.id, unitId: null, lastUnitId: null });
              setChoosing("unit");
            },
          }))}
        />
      )}
      {choosing === "unit" && textbook && (
        <UnitSheet
          title={t`Choose a unit`}
          units={textbook.units}
          classes={planned}
          value={first?.id}
          onClose={close}
          onChange={(unitId) => choose({ textbookId: textbook.id, unitId })}
        />
      )}
      {choosing === "lastUnit" && textbook && first && (
        <UnitSheet
          title={t`Choose the last unit`}
          units={onwards}
          classes={planned}
          value={last?.id}
          describe={(index) => countUnits(index + 1)}
          onClose={close}
          onChange={(id) =>
            choose({
              textbookId: textbook.id,
              unitId: first.id,
              lastUnitId: id === first.id ? null : id,
            })
          }
        />
      )}
    </Field>
  );
}
