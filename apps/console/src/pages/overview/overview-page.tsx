import { academyDay, fullName, type AcademyOverview } from "@english-homework/core";
import { plural, t } from "@lingui/core/macro";
import { Link } from "wouter";
import { useProfile, useRead } from "../../hooks/use-server";
import { dotted, formatDay, formatList } from "../../services/wording";
import { Loaded } from "../../ui/loaded";
import { Page, Section } from "../../ui/page";
import { ClassCard, Row, Rows } from "../../ui/rows";
import { Banner, Bar, Pill } from "../../ui/status";
import { describeClass } from "../classes/class-fields";
import { BackupAge } from "./backup-age";
import { FirstSteps } from "./first-steps";

export function OverviewPage() {
  const { deletionRequests } = useProfile();
  return (
    <Page title={t`Overview`}>
      {deletionRequests > 0 && (
        <Banner
          tone="warning"
          action={
            <Link
              href="/people?status=deletionRequested"
              className="button secondary"
            >{t`See who`}</Link>
          }
        >
          {plural(deletionRequests, {
            one: "# person has asked to be erased.",
            other: "# people have asked to be erased.",
          })}
        </Banner>
      )}
      <Loaded query={useRead("GET /admin/api/overview")}>
        {(overview) => (
          <>
            {overview.untrustedProxy && (
              <Banner tone="warning">
                {t`Everyone seems to sign in from one address, so one person's wrong passwords can hold up the rest. Ask whoever runs your server to set TRUST_PROXY=${{ address: overview.untrustedProxy }}, and to have the proxy send X-Forwarded-For.`}
              </Banner>
            )}
            <FirstSteps overview={overview} />
            {overview.hasHomework && (
              <>
                <ThisWeek {...overview} />
                <IdleStudents students={overview.idleStudents} />
              </>
            )}
            <BackupAge at={overview.lastBackupAt} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

/** A new term can leave classes empty. */
const isRunning = (group: AcademyOverview["classes"][number]) =>
  group.studentCount > 0 || group.completion !== null || group.recordingsWaiting > 0;

function ThisWeek({ from, to, classes }: AcademyOverview) {
  const days = { from: formatDay(from), to: formatDay(to) };
  return (
    <Section title={t`This week`}>
      <p className="note">{t`How much is done of the homework due from ${{ from: days.from }} to ${{ to: days.to }}.`}</p>
      <div className="grid">
        {classes.filter(isRunning).map((group) => {
          const { id, completion, recordingsWaiting } = group;
          return (
            <ClassCard key={id} {...group}>
              <p className="note">{describeClass(group)}</p>
              {completion === null ? (
                <p className="secondary">{t`Nothing due so far`}</p>
              ) : (
                <Bar percent={completion} label={t`Completion`} />
              )}
              {recordingsWaiting > 0 && (
                <div>
                  <Pill tone="accent" icon="headset-outline">
                    {plural(recordingsWaiting, {
                      one: "# recording waiting",
                      other: "# recordings waiting",
                    })}
                  </Pill>
                </div>
              )}
            </ClassCard>
          );
        })}
      </div>
    </Section>
  );
}

function IdleStudents({ students }: { students: AcademyOverview["idleStudents"] }) {
  const { timeZone } = useProfile().academy;
  const lastSeen = (at: string | null) =>
    at ? t`Last answer: ${{ day: formatDay(academyDay(at, timeZone)) }}` : t`Has never answered`;
  return (
    <Section title={t`Nothing done for a week`}>
      {students.length === 0 && (
        <p className="secondary">{t`Nobody. Everyone with homework has been answering.`}</p>
      )}
      <Rows>
        {students.map((student) => (
          <Row
            key={student.id}
            href={`/people/${student.id}`}
            title={fullName(student)}
            detail={dotted(formatList(student.classNames), lastSeen(student.lastAnswerAt))}
          />
        ))}
      </Rows>
    </Section>
  );
}
