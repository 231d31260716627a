import { groupBy, type ImportChange, type Remark } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useState } from "react";
import { Button } from "../../ui/button";
import { Section } from "../../ui/page";
import { describePlace, describeRemark } from "./remark-wording";

const FIRST_SHOWN = 50;
const MORE_SHOWN = 1000;

export function RemarkList({ remarks }: { remarks: Remark[] }) {
  const [limit, setLimit] = useState(FIRST_SHOWN);
  return (
    <>
      <ul className="rows remarks">
        {remarks.slice(0, limit).map((remark, index) => (
          <li key={index}>
            <span className="note">{describePlace(remark)}</span>
            <span className="grow">{describeRemark(remark)}</span>
          </li>
        ))}
      </ul>
      {remarks.length > limit && (
        <Button onClick={() => setLimit(limit + MORE_SHOWN)}>{t`Show more`}</Button>
      )}
    </>
  );
}

interface HeldChangesProps {
  changes: ImportChange[];
  confirmed: string[];
  onChange(confirmed: string[]): void;
}

/** What would undo something that the desk has done, to be ticked a person at a time. */
export function HeldChanges({ changes, confirmed, onChange }: HeldChangesProps) {
  const people = groupBy(changes, ({ key = "" }) => key);
  const ticked = new Set(confirmed);
  const keys = [...people.keys()];
  const toggle = (key: string) =>
    onChange(keys.filter((other) => ticked.has(other) !== (other === key)));
  return (
    <Section title={t`Held back until you tick them`}>
      <p className="secondary">{t`These may undo something that was decided here. Whatever you leave unticked stays as it is now.`}</p>
      {keys.length > 1 && (
        <label className="check">
          <input
            type="checkbox"
            checked={keys.every((key) => ticked.has(key))}
            onChange={({ target }) => onChange(target.checked ? keys : [])}
          />
          <strong>{t`Tick all`}</strong>
        </label>
      )}
      <ul className="rows held">
        {[...people].map(([key, ofPerson]) => (
          <li key={key}>
            <label className="check grow">
              <input type="checkbox" checked={ticked.has(key)} onChange={() => toggle(key)} />
              <span className="row-text">
                {ofPerson.map((change, index) => (
                  <span key={index}>{describeRemark(change)}</span>
                ))}
                <span className="note">{describePlace(ofPerson[0])}</span>
              </span>
            </label>
          </li>
        ))}
      </ul>
    </Section>
  );
}
