import type { ChangeCode, ImportChange, Particulars } from "@english-homework/core";
import type { Person } from "./plan-people";

/** `true` for all, or the keys of the held changes that are to go ahead. */
export type Confirmed = boolean | ReadonlySet<string>;

export const whoIs = (name: string, loginId: string) => `${name} (${loginId})`;

/** A roster's changes. Those that would undo a decision of the desk's wait to be confirmed. */
export class Decisions {
  readonly changes: ImportChange[] = [];

  constructor(private readonly confirmed: Confirmed) {}

  /** Lists a change, and says whether it goes ahead. */
  propose(person: Person, code: ChangeCode, values: Particulars = {}, asks = false): boolean {
    const { line, name, loginId } = person.rows[0];
    const change = { code, line, values: { who: whoIs(name, loginId), ...values } };
    // While it isn't known who a row is, none of it can be trusted.
    if (!asks && !person.isInDoubt) return this.changes.push(change) > 0;
    const { confirmed } = this;
    const held = typeof confirmed === "boolean" ? !confirmed : !confirmed.has(person.loginKey);
    this.changes.push({ ...change, key: person.loginKey, held });
    return !held;
  }
}
