import { MAX_NAME_LENGTH } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useId, useMemo, useState, type ChangeEvent } from "react";
import { useLocation } from "wouter";
import { useRead } from "../../hooks/use-server";
import { showToast } from "../../services/toasts";
import { Labelled } from "../../ui/fields";
import { Page } from "../../ui/page";
import { ImportFlow, summaryOf } from "../imports/import-flow";

const USUAL_COLUMNS = "english,translation,example,exampleTranslation";

export function PastePage() {
  const [, navigate] = useLocation();
  const textbooks = useRead("GET /admin/api/textbooks").data?.textbooks ?? [];
  const titlesId = useId();
  const [typed, setTyped] = useState({ textbook: "", unit: "", rows: "" });
  const control = (name: keyof typeof typed) => ({
    value: typed[name],
    onChange: ({ target }: ChangeEvent<{ value: string }>) =>
      setTyped({ ...typed, [name]: target.value }),
  });
  const preset = useMemo(() => {
    const { rows, ...titles } = typed;
    const file = new File([rows], "pasted.tsv");
    return { ...titles, file, encoding: "utf-8", assumedColumns: USUAL_COLUMNS };
  }, [typed]);

  return (
    <Page title={t`Add a unit`} back="/textbooks">
      <div className="stack" data-unsaved={Object.values(typed).some(Boolean)}>
        <div className="choices">
          <Labelled label={t`Textbook`} hint={t`An existing one, or a new title.`}>
            {(connection) => (
              <input
                {...connection}
                {...control("textbook")}
                list={titlesId}
                maxLength={MAX_NAME_LENGTH}
              />
            )}
          </Labelled>
          <Labelled label={t`Unit`} hint={t`A unit that already has this title is replaced.`}>
            {(connection) => (
              <input {...connection} {...control("unit")} maxLength={MAX_NAME_LENGTH} />
            )}
          </Labelled>
        </div>
        <datalist id={titlesId}>
          {textbooks.map(({ id, title }) => (
            <option key={id} value={title} />
          ))}
        </datalist>
        <Labelled
          label={t`Rows from a spreadsheet`}
          hint={t`Copy the English and its translation, and an example with its translation if you have them. Brackets mark a blank: I [like] tea.`}
        >
          {(connection) => (
            <textarea {...connection} {...control("rows")} rows={6} wrap="off" spellCheck={false} />
          )}
        </Labelled>
      </div>
      {Object.values(typed).every((text) => text.trim()) ? (
        <ImportFlow
          kind="textbook"
          preset={preset}
          onDone={(report) => {
            showToast(summaryOf("textbook", report));
            navigate("/textbooks");
          }}
        />
      ) : (
        <p className="secondary">{t`Fill in all three to see what will be added.`}</p>
      )}
    </Page>
  );
}
