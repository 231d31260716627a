import type { Unit } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { Link } from "wouter";
import { useRead } from "../../hooks/use-server";
import { dotted } from "../../services/wording";
import { Icon } from "../../ui/icon";
import { Loaded } from "../../ui/loaded";
import { Empty, Page } from "../../ui/page";
import { Row, Rows } from "../../ui/rows";
import { BackupAge } from "../overview/backup-age";

/** With more, a book's units are folded away, so that the list of books can be seen. */
const MOST_UNITS_OPEN = 20;

const describeUnit = ({ wordCount, sentenceCount }: Unit) =>
  dotted(
    wordCount > 0 && plural(wordCount, { one: "# word", other: "# words" }),
    sentenceCount > 0 && plural(sentenceCount, { one: "# sentence", other: "# sentences" }),
  );

export function TextbooksPage() {
  const query = useRead("GET /admin/api/textbooks");
  return (
    <Page
      title={t`Textbooks`}
      actions={
        <>
          <Link href="/imports" className="button secondary">{t`Import a file`}</Link>
          <Link href="/textbooks/paste" className="button primary">
            <Icon name="add" />
            {t`Add a unit`}
          </Link>
        </>
      }
    >
      <Loaded query={query}>
        {({ textbooks, voice, lastBackupAt }) => {
          const isFew = textbooks.flatMap(({ units }) => units).length <= MOST_UNITS_OPEN;
          return (
            <>
              {textbooks.length === 0 && (
                <Empty icon="book-outline">{t`No textbooks yet. Add a unit by pasting from a spreadsheet, or import a file.`}</Empty>
              )}
              {textbooks.map(({ id, title, units }) => (
                <details key={id} className="book" open={isFew || textbooks.length === 1}>
                  <summary>
                    <Icon name="chevron-forward" />
                    <h2 className="grow">{title}</h2>
                    <span className="note">
                      {plural(units.length, { one: "# unit", other: "# units" })}
                    </span>
                  </summary>
                  <Rows>
                    {units.map((unit) => (
                      <Row
                        key={unit.id}
                        title={unit.title}
                        detail={describeUnit(unit)}
                        href={`/textbooks/units/${unit.id}`}
                      />
                    ))}
                  </Rows>
                </details>
              ))}
              <div className="stack">
                <p className="note">
                  {voice === "natural"
                    ? t`Items without a clip of your own are read by the natural voice.`
                    : t`Items without a clip of your own are read by the packaged voice, which sounds robotic. Whoever runs the server can add the natural one with fetch-voice.`}
                </p>
                <BackupAge at={lastBackupAt} />
              </div>
            </>
          );
        }}
      </Loaded>
    </Page>
  );
}
