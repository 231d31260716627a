import { writeBlankMarks } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { showToast } from "@/stores/toast-store";
import type { Item } from "@/types/homework";
import { translationOf } from "@/utils/homework/item-queue";
import { useChange } from "./use-change";

type Fields = Record<"english" | "translation" | "alternatives", string>;

const fieldsOf = (item: Item): Fields => ({
  english: "term" in item ? item.term : writeBlankMarks(item),
  translation: translationOf(item),
  alternatives: item.alternatives?.join("\n") ?? "",
});

const linesOf = (text: string) => text.split("\n").flatMap((line) => line.trim() || []);

/** Only what the teacher changed is held and sent, so a colleague's fix to the rest stays. */
export function useFixForm(item: Item) {
  const navigation = useNavigation();
  const { send, busy, error } = useChange();
  const [typed, setTyped] = useState<Partial<Fields>>({});
  const [saved, setSaved] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction>();

  const stored = fieldsOf(item);
  const fields = { ...stored, ...typed };
  const changed = (name: keyof Fields) =>
    fields[name].trim() === stored[name] ? undefined : fields[name];
  const isChanged = (Object.keys(stored) as (keyof Fields)[]).some(
    (name) => changed(name) !== undefined,
  );
  const errorOf = (name: keyof Fields) =>
    name !== "alternatives" && !fields[name].trim() ? t`This cannot be empty.` : undefined;

  usePreventRemove(isChanged && !saved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [navigation, saved]);

  function save() {
    const alternatives = changed("alternatives");
    const body = {
      english: changed("english"),
      translation: changed("translation"),
      alternatives: alternatives === undefined ? undefined : linesOf(alternatives),
    };
    const route = "term" in item ? "PATCH /words/:id" : "PATCH /sentences/:id";
    send(
      (api) => api.call(route, { params: { id: item.id }, body }),
      () => {
        showToast(t`The textbook is fixed`);
        setSaved(true);
      },
    );
  }

  return {
    field: (name: keyof Fields) => ({
      value: fields[name],
      onChangeText: (text: string) => setTyped((now) => ({ ...now, [name]: text })),
      error: errorOf(name),
      readOnly: busy,
    }),
    canSave: isChanged && !errorOf("english") && !errorOf("translation"),
    save,
    busy,
    error,
    /** Set while the teacher is asked whether to leave without saving. */
    leaving: leaving && {
      onConfirm: () => navigation.dispatch(leaving),
      onCancel: () => setLeaving(undefined),
    },
  };
}
