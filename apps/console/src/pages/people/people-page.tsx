import { ACCOUNT_ROLES, fullName } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { useSearchParams } from "wouter";
import { dotted, roleName } from "../../services/wording";
import { Button } from "../../ui/button";
import { useDialog } from "../../ui/dialog";
import { Select } from "../../ui/fields";
import { Loaded, ShowMore } from "../../ui/loaded";
import { Empty, Page } from "../../ui/page";
import { Row, Rows } from "../../ui/rows";
import { AddPersonDialog } from "./add-person-dialog";
import { classNamesOf, SearchBox, StatusPills } from "./person-parts";
import { usePeople, type PeopleFilters } from "./use-people";

export function PeoplePage() {
  // The filters live in the address, so that going back to the list keeps them.
  const [address, setAddress] = useSearchParams();
  const filters: PeopleFilters = Object.fromEntries([...address].filter(([, value]) => value));
  const filter = (change: Record<string, string>) =>
    setAddress({ ...Object.fromEntries(address), ...change }, { replace: true });
  const query = usePeople(filters);
  const [dialog, open] = useDialog();
  const total = query.data?.pages[0]?.total ?? 0;

  return (
    <Page
      title={t`People`}
      actions={
        <Button
          variant="primary"
          icon="add"
          onClick={() => open((close) => <AddPersonDialog onClose={close} />)}
        >
          {t`Add a person`}
        </Button>
      }
    >
      <search className="filters">
        <SearchBox value={filters.search ?? ""} onChange={(search) => filter({ search })} />
        <Select
          label={t`Role`}
          value={filters.role ?? ""}
          onChange={(event) => filter({ role: event.target.value })}
          choices={[
            { value: "", label: t`All` },
            ...ACCOUNT_ROLES.map((value) => ({ value, label: roleName(value) })),
          ]}
        />
        <Select
          label={t`Status`}
          value={filters.status ?? ""}
          onChange={(event) => filter({ status: event.target.value })}
          choices={[
            { value: "", label: t`All` },
            { value: "active", label: t`Active` },
            { value: "disabled", label: t`Disabled` },
            { value: "deletionRequested", label: t`Asked to be erased` },
          ]}
        />
      </search>
      <Loaded query={query}>
        {({ entries }) => (
          <div className="stack">
            <p className="note" role="status">
              {plural(total, { one: "# person", other: "# people" })}
            </p>
            {total === 0 && (
              <Empty icon="search-outline">{t`Nobody matches. Try part of the name, or clear the filters.`}</Empty>
            )}
            <Rows>
              {entries.map((person) => (
                <Row
                  key={person.id}
                  href={`/people/${person.id}`}
                  title={fullName(person)}
                  detail={dotted(person.loginId, roleName(person.role), classNamesOf(person))}
                  status={<StatusPills person={person} />}
                />
              ))}
            </Rows>
            <ShowMore query={query} />
          </div>
        )}
      </Loaded>
      {dialog}
    </Page>
  );
}
