import { MAX_NAME_LENGTH, ROSTER_COLUMNS, TEXTBOOK_COLUMNS } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import type { FormFields } from "../../services/upload";
import { Labelled, Select, type Choice } from "../../ui/fields";
import { AUDIO_FILES, FileButton } from "../../ui/file-button";
import { columnName } from "./column-names";
import { FirstRows } from "./first-rows";
import type { Check, ImportKind } from "./use-check";

interface ReadingOptionsProps {
  kind: ImportKind;
  form: FormFields;
  /** What the page has already asked for. */
  preset: FormFields;
  check: Check;
  change(fields: FormFields): void;
}

const listed = (labels: Record<string, string>): Choice[] =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

/** How the file is understood, with the means to change that. */
export function ReadingOptions({ kind, form, preset, check, change }: ReadingOptionsProps) {
  const { layout, problems, report } = check;
  const chosen = typeof form.columns === "string" ? form.columns.split(",") : undefined;
  const columns = layout?.columns.map((name, at) => (chosen ? (chosen[at] ?? "") : name)) ?? [];
  const fromLine = Number(form.fromLine ?? layout?.fromLine);
  const sheets = layout?.sheets ?? [];
  const isText = form.file instanceof File && !/\.xls.?$/i.test(form.file.name);
  const remarks = [...problems, ...(report?.notes ?? [])];
  const clipCount = [form.clips ?? []].flat().length;
  const wantsClips = clipCount > 0 || remarks.some(({ code }) => code.includes("clip"));
  const asksFor = (name: string) =>
    layout && !(name in preset) && (!columns.includes(name) || Boolean(form[name]));

  const select = (name: string, label: string, choices: Choice[], also: FormFields = {}) => (
    <Select
      {...{ label, choices }}
      value={String(form[name] ?? "")}
      onChange={({ target }) => change({ ...also, [name]: target.value })}
    />
  );
  const text = (name: string) =>
    asksFor(name) && (
      <Labelled label={columnName(name)}>
        {(connection) => (
          <input
            {...connection}
            maxLength={MAX_NAME_LENGTH}
            value={String(form[name] ?? "")}
            onChange={({ target }) => change({ [name]: target.value })}
          />
        )}
      </Labelled>
    );
  const automatic = { "": t`As the file says` };

  return (
    <>
      {layout && (
        <FirstRows
          {...{ columns, fromLine }}
          rows={layout.rows}
          choices={kind === "roster" ? ROSTER_COLUMNS : TEXTBOOK_COLUMNS}
          onChange={(names) => change({ columns: names.join(","), fromLine })}
        />
      )}
      <div className="options grid">
        {kind === "roster" ? (
          <>
            {asksFor("role") &&
              select(
                "role",
                t`Role`,
                listed({ ...automatic, student: t`Student`, teacher: t`Teacher` }),
              )}
            {text("class")}
          </>
        ) : (
          <>
            {text("textbook")}
            {text("unit")}
            {asksFor("type") &&
              !columns.includes("example") &&
              select(
                "type",
                t`Type`,
                listed({ ...automatic, word: t`Words`, sentence: t`Sentences` }),
              )}
          </>
        )}
        {layout && (
          <Select
            label={t`Start from`}
            value={layout.rows.find(({ line }) => line >= fromLine)?.line}
            choices={layout.rows.map(({ line }) => ({ value: `${line}`, label: t`Line ${line}` }))}
            onChange={({ target }) => change({ fromLine: Number(target.value) })}
          />
        )}
        {sheets.length > 1 &&
          select(
            "worksheet",
            t`Sheet`,
            [
              ...listed({ "": t`Automatic` }),
              ...sheets.map((name) => ({ value: name, label: name })),
            ],
            { columns: undefined, fromLine: undefined },
          )}
        {isText &&
          !("encoding" in preset) &&
          select(
            "encoding",
            t`Encoding`,
            listed({
              "": t`Unicode (UTF-8)`,
              "euc-kr": t`Korean (CP949)`,
              shift_jis: t`Japanese (Shift JIS)`,
              gbk: t`Simplified Chinese (GBK)`,
              big5: t`Traditional Chinese (Big5)`,
              "windows-1252": t`Western (Windows-1252)`,
            }),
          )}
      </div>
      {wantsClips && (
        <div className="row">
          <FileButton
            icon="musical-notes-outline"
            accept={AUDIO_FILES}
            multiple
            onChoose={(clips) => change({ clips })}
          >
            {t`Choose the audio files`}
          </FileButton>
          {clipCount > 0 && (
            <p className="note">{plural(clipCount, { one: "# file", other: "# files" })}</p>
          )}
        </div>
      )}
      {kind === "roster" && layout && (
        <div className="narrow">
          {select(
            "classPolicy",
            t`Where a student's classes differ from the file`,
            listed({
              "": t`Ask before moving them`,
              keep: t`Add the file's, and keep the others`,
              match: t`New term: match the file exactly`,
            }),
          )}
        </div>
      )}
    </>
  );
}
