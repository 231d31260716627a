import { MAX_ALTERNATIVES, MAX_ITEM_LENGTH, type ManagedItem } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { call } from "../../services/api";
import { CheckField, LongTextField } from "../../ui/fields";
import { FormDialog } from "../../ui/form-dialog";
import { columnName } from "../imports/column-names";
import { PROBLEMS } from "../imports/problem-wording";

const listIn = (typed: string) => typed.split(/[|｜]/).flatMap((part) => part.trim() || []);

function checkAlternatives(typed: string): true | string {
  const list = listIn(typed);
  if (list.length > MAX_ALTERNATIVES) {
    return PROBLEMS.too_many_alternatives({ limit: `${MAX_ALTERNATIVES}` });
  }
  if (list.some(({ length }) => length > MAX_ITEM_LENGTH)) {
    return PROBLEMS.long_alternative({ limit: `${MAX_ITEM_LENGTH}` });
  }
  return list.every((text) => /[a-z\d]/i.test(text)) || PROBLEMS.foreign_alternative({});
}

export function ItemDialog({ item, onClose }: { item: ManagedItem; onClose(): void }) {
  const { id, kind, english, translation, hasClip } = item;
  const initial = {
    english,
    translation,
    alternatives: item.alternatives.join(" | "),
    sayAs: item.sayAs ?? "",
    removeClip: false,
  };
  async function submit(values: typeof initial) {
    // Sent again, the English could change an older item's blanks, and its old pronunciation
    // would hide a correction from listeners.
    const changed = (name: "english" | "sayAs") =>
      values[name] === initial[name] ? undefined : values[name];
    const texts = { english: changed("english"), sayAs: changed("sayAs") };
    const body = { ...values, ...texts, alternatives: listIn(values.alternatives) };
    await call("PATCH /admin/api/items/:id", { params: { id }, body });
    return t`Saved, in assigned homework too.`;
  }
  const field = (name: string) => ({ name, label: columnName(name), maxLength: MAX_ITEM_LENGTH });

  return (
    <FormDialog
      title={kind === "word" ? t`Edit the word` : t`Edit the sentence`}
      {...{ initial, submit, onClose }}
      submitLabel={t`Save`}
      fieldFor={{
        not_english: "english",
        bad_blanks: "english",
        blank_count_changed: "english",
        bad_say_as: "sayAs",
      }}
    >
      <LongTextField
        {...field("english")}
        lang="en"
        hint={kind === "sentence" ? t`Brackets mark a blank: I [like] tea.` : undefined}
      />
      <LongTextField {...field("translation")} />
      <LongTextField
        {...field("alternatives")}
        maxLength={undefined}
        optional
        check={checkAlternatives}
        hint={t`Other right answers, with | between them.`}
      />
      <LongTextField
        {...field("sayAs")}
        optional
        hint={t`The whole text as the voice should say it: respelt, or with phonetics as in /riːd/.`}
      />
      {hasClip && <CheckField name="removeClip" label={t`Remove its clip, and use the voice`} />}
    </FormDialog>
  );
}
