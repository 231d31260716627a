import type { ImportReport } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState, type ComponentProps } from "react";
import { refreshAll } from "../../hooks/use-server";
import { showToast } from "../../services/toasts";
import { Button } from "../../ui/button";
import { useDialog } from "../../ui/dialog";
import { FileButton } from "../../ui/file-button";
import { Page, Section } from "../../ui/page";
import { SlipsDialog } from "../../ui/slips-dialog";
import { Banner } from "../../ui/status";
import { ImportFlow, summaryOf } from "./import-flow";
import { RemarkList } from "./remark-lists";
import type { ImportKind } from "./use-check";

const TABLE_FILES = ".xlsx,.xlsm,.xls,.csv,.tsv,.txt";
/** Past the server's limit, which refuses the file in its own words. */
const MOST_BYTES_SENT = 21 * 2 ** 20;

interface Chosen {
  kind: ImportKind;
  preset: { file: File };
}

export function ImportsPage() {
  const [chosen, setChosen] = useState<Chosen>();
  const [done, setDone] = useState<{ kind: ImportKind; report: ImportReport }>();
  const [dialog, open] = useDialog();
  const showSlips = ({ issued = [] }: ImportReport) =>
    issued.length > 0 && open((close) => <SlipsDialog slips={issued} onClose={close} />);

  /** Takes a copy, so that what is imported is what was checked, even if Excel saves over it. */
  async function choose(kind: ImportKind, original: File) {
    try {
      const bytes = await original.slice(0, MOST_BYTES_SENT).arrayBuffer();
      setChosen({ kind, preset: { file: new File([bytes], original.name) } });
      setDone(undefined);
    } catch {
      showToast(t`This file can't be read.`, "danger");
    }
  }
  const chooser = (
    kind: ImportKind,
    label: string,
    look: Partial<ComponentProps<typeof Button>>,
  ) => (
    <FileButton {...look} accept={TABLE_FILES} onChoose={([file]) => choose(kind, file)}>
      {label}
    </FileButton>
  );

  if (chosen) {
    const { kind, preset } = chosen;
    return (
      <Page
        key={kind}
        title={kind === "roster" ? t`Import a roster` : t`Import a textbook`}
        subtitle={preset.file.name}
        actions={
          <>
            <Button variant="plain" onClick={() => setChosen(undefined)}>{t`Cancel`}</Button>
            {chooser(kind, t`Choose the file again`, { icon: "document-outline" })}
          </>
        }
      >
        <ImportFlow
          key={preset.file.name}
          {...chosen}
          onDone={(report) => {
            setChosen(undefined);
            setDone({ kind, report });
            showSlips(report);
            setTimeout(refreshAll);
          }}
        />
      </Page>
    );
  }

  const held = done?.report.changes.filter((change) => change.held) ?? [];
  const slips = Boolean(done?.report.issued?.length) && done && (
    <Button icon="print-outline" onClick={() => showSlips(done.report)}>{t`Sign-in slips`}</Button>
  );
  const primary = { variant: "primary", icon: "document-outline" } as const;
  return (
    <>
      <Page
        title={t`Imports`}
        subtitle={t`Excel or CSV files. You see every change before it is made.`}
      >
        {done && (
          <Banner tone="done" icon="checkmark-circle" action={slips}>
            {t`Imported.`} {summaryOf(done.kind, done.report)}
          </Banner>
        )}
        {held.length > 0 && (
          <Section title={t`Held back, and not done`}>
            <RemarkList remarks={held} />
          </Section>
        )}
        <div className="choices">
          <div className="card stack">
            <h2>{t`Roster`}</h2>
            <p className="secondary grow">{t`A row for each person, with their ID, name, role and class. New classes and passwords are made for you.`}</p>
            {chooser("roster", t`Choose a roster`, primary)}
          </div>
          <div className="card stack">
            <h2>{t`Textbook`}</h2>
            <p className="secondary grow">{t`A row for each word or sentence, with its translation. A word book may add an example, and have a sheet for each unit.`}</p>
            {chooser("textbook", t`Choose a textbook`, primary)}
          </div>
        </div>
      </Page>
      {/* After the page, so that closing it gives the focus to the heading. */}
      {dialog}
    </>
  );
}
