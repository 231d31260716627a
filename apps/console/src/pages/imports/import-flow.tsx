import type { ChangeCode, ImportReport, Remark } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { useMemo, useState } from "react";
import { describeFailure } from "../../services/failure-wording";
import type { FormFields } from "../../services/upload";
import { dotted } from "../../services/wording";
import { Button } from "../../ui/button";
import { Loaded } from "../../ui/loaded";
import { Section } from "../../ui/page";
import { useSlowWork } from "../../ui/slow-work";
import { Banner } from "../../ui/status";
import { ReadingOptions } from "./reading-options";
import { HeldChanges, RemarkList } from "./remark-lists";
import { sendImport, useCheck, type ImportKind } from "./use-check";

interface ImportFlowProps {
  kind: ImportKind;
  /** The file, and whatever else the page has asked for. The same object while it says the same. */
  preset: FormFields;
  onDone(report: ImportReport): void;
}

/** Keeps each figure on the line of what it counts. */
const tieFigures = (text: string) => text.replace(/ (?=\d)/g, "\u00a0");

export function summaryOf(kind: ImportKind, { counts, changes }: ImportReport): string {
  const countOf = (wanted: ChangeCode) =>
    changes.filter(({ code, held }) => code === wanted && !held).length;
  const [moving, leaving, disabled] = [countOf("moves"), countOf("leaves"), countOf("disabled")];
  const { newAccounts = 0, newClasses = 0, newEnrolments = 0 } = counts;
  const { newUnits = 0, words = 0, sentences = 0, retired = 0 } = counts;
  const summary =
    kind === "roster"
      ? dotted(
          t`New accounts: ${newAccounts}, classes: ${newClasses}, enrolments: ${newEnrolments}`,
          moving > 0 && t`Moves: ${moving}`,
          leaving > 0 && t`Leavers: ${leaving}`,
          disabled > 0 && t`Disabled: ${disabled}`,
        )
      : dotted(
          t`New units: ${newUnits}, words: ${words}, sentences: ${sentences}`,
          retired > 0 && t`Removed: ${retired}`,
        );
  return tieFigures(summary);
}

/** From a file to its import: how it is read, what it would change, and the button that does it. */
export function ImportFlow({ kind, preset, onDone }: ImportFlowProps) {
  const [chosen, setChosen] = useState<FormFields>({});
  // A tick is for one change, so it lapses when the file or the way it is read does.
  const [ticks, setTicks] = useState({ preset, chosen, keys: [] as string[] });
  const confirm = ticks.preset === preset && ticks.chosen === chosen ? ticks.keys.join("\n") : "";
  const form = useMemo<FormFields>(
    () => ({ ...chosen, ...preset, confirm }),
    [chosen, preset, confirm],
  );
  const { query, isCurrent } = useCheck(kind, form);
  const apply = useSlowWork({
    title: t`Importing`,
    run: (_: void, watcher) => sendImport(kind, form, watcher),
    onDone,
  });
  // What Korean Excel calls CSV is the commonest file of all.
  const isUndecoded = (problems: Remark[]) =>
    !form.encoding && problems.some(({ code }) => code === "wrong_encoding");
  const readAsKorean = (
    <Button
      onClick={() => setChosen({ ...chosen, encoding: "euc-kr" })}
    >{t`Read it as Korean Excel's CSV`}</Button>
  );

  return (
    <Loaded query={query}>
      {(check) => {
        const { problems, report } = check;
        const asking = report?.changes.filter(({ key }) => key !== undefined) ?? [];
        const changes = report?.changes.filter(({ key }) => key === undefined) ?? [];
        const count = problems.length;
        const problemCount = plural(count, { one: "# problem", other: "# problems" });
        const held = asking.filter((change) => change.held).length;
        return (
          <>
            <Section title={t`How it is read`}>
              <ReadingOptions
                {...{ kind, form, preset, check }}
                change={(fields) => setChosen({ ...chosen, ...fields })}
              />
            </Section>
            {count > 0 && (
              <Section title={problemCount}>
                <Banner
                  tone="danger"
                  action={isUndecoded(problems) && readAsKorean}
                >{t`Nothing can be imported until these are mended.`}</Banner>
                <RemarkList remarks={problems} />
              </Section>
            )}
            {asking.length > 0 && (
              <HeldChanges
                changes={asking}
                confirmed={confirm.split("\n")}
                onChange={(keys) => setTicks({ preset, chosen, keys })}
              />
            )}
            {report && report.notes.length > 0 && (
              <Section title={t`Notes`}>
                <RemarkList remarks={report.notes} />
              </Section>
            )}
            {report && (changes.length > 0 || asking.length === 0) && (
              <Section title={t`Changes`}>
                {changes.length === 0 && (
                  <p className="secondary">{t`Nothing is added or removed.`}</p>
                )}
                <RemarkList remarks={changes} />
              </Section>
            )}
            <div className="apply-bar">
              {apply.error && <Banner tone="danger">{describeFailure(apply.error)}</Banner>}
              <div className="row">
                <p className={report ? "grow" : "note error grow"} role="status">
                  {report
                    ? dotted(summaryOf(kind, report), held > 0 && tieFigures(t`Held back: ${held}`))
                    : problemCount}
                </p>
                <Button
                  variant="primary"
                  disabled={!report}
                  busy={!isCurrent}
                  onClick={() => apply.start()}
                >
                  {t`Import`}
                </Button>
              </div>
            </div>
            {apply.dialog}
          </>
        );
      }}
    </Loaded>
  );
}
