import type { AcademyOverview } from "@english-homework/core";
import { t } from "@lingui/core/macro";
import { useProfile } from "../../hooks/use-server";
import { Section } from "../../ui/page";
import { Row, Rows } from "../../ui/rows";
import { Pill } from "../../ui/status";

/** The way to a new academy's first homework. It goes once a teacher has assigned some. */
export function FirstSteps({ overview }: { overview: AcademyOverview }) {
  const { address } = useProfile().academy;
  const { classes, hasTextbook, hasHomework } = overview;
  if (hasHomework) return null;
  const steps = [
    {
      title: t`Set the public address`,
      detail: t`Sign-in slips show it, so that families can find the app.`,
      href: "/settings",
      done: address !== null,
    },
    {
      title: t`Add teachers and students`,
      detail: t`One at a time, or from a spreadsheet in Imports.`,
      href: "/people",
      done: overview.hasTeacher,
    },
    {
      title: t`Make a class`,
      detail: t`Give it a teacher and its students.`,
      href: "/classes",
      done: classes.some(({ leadTeacher, studentCount }) => leadTeacher && studentCount > 0),
    },
    {
      title: t`Add a textbook`,
      detail: t`Its words and sentences become the homework.`,
      href: "/textbooks",
      done: hasTextbook,
    },
  ];
  return (
    <Section title={t`Getting started`}>
      <Rows>
        {steps.map(({ done, ...step }) => (
          <Row
            key={step.href}
            {...step}
            status={done && <Pill tone="done" icon="checkmark-circle">{t`Done`}</Pill>}
          />
        ))}
        <Row
          title={t`Assign the first homework`}
          detail={t`A teacher signs in to the app, and opens Assign.`}
          controls={<a className="button secondary" href="/" target="_blank">{t`Open the app`}</a>}
        />
      </Rows>
    </Section>
  );
}
