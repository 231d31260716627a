import type { TableLayout } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { columnName } from "./column-names";

interface FirstRowsProps extends Pick<TableLayout, "rows" | "columns" | "fromLine"> {
  choices: readonly string[];
  onChange(columns: string[]): void;
}

/** The top of the file, under a choice of what each column holds. */
export function FirstRows({ rows, columns, fromLine, choices, onChange }: FirstRowsProps) {
  const choose = (index: number, name: string) =>
    onChange(columns.map((now, at) => (at === index ? name : now === name ? "" : now)));
  return (
    <div className="sheet" role="group" aria-label={t`First rows`} tabIndex={0}>
      <table>
        <thead>
          <tr>
            <th scope="col">{t`Line`}</th>
            {columns.map((column, index) => (
              <th key={index} scope="col" data-unused={!column}>
                <div className="field">
                  <select
                    aria-label={t`Column ${{ number: index + 1 }}`}
                    value={column}
                    onChange={({ target }) => choose(index, target.value)}
                  >
                    <option value="">{t`Not used`}</option>
                    {choices.map((choice) => (
                      <option key={choice} value={choice}>
                        {columnName(choice)}
                      </option>
                    ))}
                  </select>
                </div>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map(({ line, cells }) => (
            <tr key={line} data-skipped={line < fromLine}>
              <th scope="row">{line}</th>
              {columns.map((column, index) => (
                <td key={index} className={column ? undefined : "secondary"}>
                  {cells[index]}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
