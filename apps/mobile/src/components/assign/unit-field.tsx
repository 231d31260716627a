import type { Textbook, Unit } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { useState } from "react";
import { Row, RowGroup } from "@/components/ui/row-group";
import { MenuSheet } from "@/components/ui/sheet";
import { countSentences, countWords } from "@/utils/classes/count-items";
import { dotted } from "@/utils/wording";
import { Field } from "./field";

interface UnitFieldProps {
  textbooks: Textbook[];
  textbook: Textbook | undefined;
  unit: Unit | undefined;
  error?: string;
  onTextbook: (textbookId: string) => void;
  onUnit: (unitId: string) => void;
}

export function UnitField({
  textbooks,
  textbook,
  unit,
  error,
  onTextbook,
  onUnit,
}: UnitFieldProps) {
  const [choosing, setChoosing] = useState<"textbook" | "unit">();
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
          label={t`Unit`}
          value={unit?.title ?? t`Choose`}
          onPress={() => setChoosing(textbook ? "unit" : "textbook")}
        />
      </RowGroup>
      {choosing === "textbook" && (
        <MenuSheet
          visible
          title={t`Choose a textbook`}
          onClose={close}
          items={textbooks.map(({ id, title, units }) => ({
            label: title,
            detail: plural({ units: units.length }, { one: "# unit", other: "# units" }),
            selected: id === textbook?.id,
            onPress: () => {
              onTextbook(id);
              setChoosing("unit");
            },
          }))}
        />
      )}
      {choosing === "unit" && textbook && (
        <MenuSheet
          visible
          title={t`Choose a unit`}
          onClose={close}
          items={textbook.units.map(({ id, title, wordCount, sentenceCount }) => ({
            label: title,
            detail: dotted(countWords(wordCount), countSentences(sentenceCount)),
            selected: id === unit?.id,
            onPress: () => onUnit(id),
          }))}
        />
      )}
    </Field>
  );
}
