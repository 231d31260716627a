import type { Textbook, Unit } from "@english-homework/core";
import { useState } from "react";
import { Row, RowGroup } from "@/components/ui/row-group";
import { MenuSheet } from "@/components/ui/sheet";
import { assign } from "@/constants/wording/assign";
import { dotted } from "@/constants/wording/common";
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
    <Field title={assign.material} error={error}>
      <RowGroup>
        <Row
          icon="book-outline"
          label={assign.textbook}
          value={textbook?.title ?? assign.choose}
          onPress={() => setChoosing("textbook")}
        />
        <Row
          icon="bookmark-outline"
          label={assign.unit}
          value={unit?.title ?? assign.choose}
          onPress={() => setChoosing(textbook ? "unit" : "textbook")}
        />
      </RowGroup>
      {choosing === "textbook" && (
        <MenuSheet
          visible
          title={assign.textbookMissing}
          onClose={close}
          items={textbooks.map(({ id, title, units }) => ({
            label: title,
            detail: assign.units(units.length),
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
          title={assign.unitMissing}
          onClose={close}
          items={textbook.units.map(({ id, title, wordCount, sentenceCount }) => ({
            label: title,
            detail: dotted(assign.words(wordCount), assign.sentences(sentenceCount)),
            selected: id === unit?.id,
            onPress: () => onUnit(id),
          }))}
        />
      )}
    </Field>
  );
}
