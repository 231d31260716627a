import {
  ACTIVITY_TYPES,
  fullName,
  markup,
  type ActivityType,
  type Markup,
  type ParentReport,
  type ParentReports,
} from "@english-homework/core";
import type { I18n } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import type { Printable } from "@/types/printing";
import { formatDayRange, formatDayWithYear } from "@/utils/dates";
import { activityName, dotted, formatShare, NONE } from "@/utils/wording";
import { PAGE_STYLE } from "./page-style";
import { trendDrawing } from "./trend-drawing";

/** Past these lengths, text is set smaller or left out, so that a child has one page. */
const LONG = { name: 28, comment: 250, commentLines: 6, word: 44, sentence: 150 };

interface PageSetting {
  period: Omit<ParentReports, "reports">;
  academyName: string;
  language: I18n;
}

function section(title: string, content: Markup, aside?: string) {
  return markup`<section>
    <div class="spread"><h2>${title}</h2><span class="quiet">${aside}</span></div>${content}
  </section>`;
}

function figures({ summary }: ParentReport, language: I18n) {
  const { assigned, finished, onTime, stillOpen, averageScore } = summary;
  const figure = (name: string, value: string | number, note?: string) =>
    markup`<div><dt class="quiet">${name}</dt><dd>${value} <span class="quiet">${note}</span></dd></div>`;
  const stillToCome = stillOpen > 0 ? language.t(msg`${stillOpen} not yet due`) : undefined;
  return markup`<dl class="figures">
    ${figure(language.t(msg`Homework finished`), formatShare(finished, assigned), stillToCome)}
    ${figure(language.t(msg`Finished on time`), formatShare(onTime, assigned - stillOpen))}
    ${figure(language.t(msg`Average score`), averageScore ?? NONE)}
  </dl>`;
}

function change(score: number | undefined, before: number | undefined, language: I18n): string {
  if (before === undefined) return "";
  if (score === undefined) return language.t(msg`${before} before`);
  if (score === before) return language.t(msg`Same as before`);
  const points = Math.abs(score - before);
  return language.t(
    score > before ? msg`▲ ${points} (${before} before)` : msg`▼ ${points} (${before} before)`,
  );
}

function skills({ summary, previousSkills }: ParentReport, { period, language }: PageSetting) {
  const isCompared = Object.keys(previousSkills).length > 0;
  function row(type: ActivityType) {
    const [score, before] = [summary.skills[type], previousSkills[type]];
    if (score === undefined && before === undefined) return undefined;
    return markup`<li class="skill">
      <span class="name">${activityName(type, language)}</span>
      <div class="bar"><div style="width: ${score ?? 0}%"></div></div>
      <b>${score ?? NONE}</b>
      ${isCompared && markup`<span class="quiet ${(score ?? 0) > (before ?? 100) && "up"}">${change(score, before, language)}</span>`}
    </li>`;
  }
  const rows = ACTIVITY_TYPES.flatMap((type) => row(type) ?? []);
  const title = language.t(msg`Score for each skill`);
  if (rows.length === 0) {
    return section(
      title,
      markup`<p>${language.t(msg`No activity was finished in this period.`)}</p>`,
    );
  }
  const days = formatDayRange(period.previous.from, period.previous.to, language).join(" – ");
  const aside = isCompared ? msg`Compared with ${days}` : undefined;
  return section(title, markup`<ul>${rows}</ul>`, aside && language.t(aside));
}

function practice({ words, sentences, comment }: ParentReport, language: I18n) {
  // A long comment needs some of this section's room.
  const most = comment.length > LONG.comment ? { word: 6, sentence: 3 } : undefined;
  function list(kind: "word" | "sentence", all: ParentReport["words"]) {
    const entries = all
      .filter(({ english }) => english.length <= LONG[kind])
      .slice(0, most?.[kind])
      .map(({ english, translation }) => {
        const meaning = english.length + translation.length <= LONG[kind] && translation;
        return markup`<li><b lang="en">${english}</b> <span class="quiet">${meaning}</span></li>`;
      });
    return entries.length > 0 && markup`<ul class="${kind}s">${entries}</ul>`;
  }
  const lists = [list("word", words), list("sentence", sentences)];
  if (!lists.some(Boolean)) return undefined;
  return section(
    language.t(msg`To practise at home`),
    markup`<div class="practice">${lists}</div>`,
  );
}

function teachersComment({ comment }: ParentReport, language: I18n) {
  const lines = comment.split("\n").filter((line) => line.trim());
  if (lines.length === 0) return undefined;
  const isLong = comment.length > LONG.comment;
  const text = lines.join(isLong || lines.length > LONG.commentLines ? " " : "\n");
  return section(
    language.t(msg`From the teacher`),
    markup`<p class="comment ${isLong && "long"}">${text}</p>`,
  );
}

function page(report: ParentReport, setting: PageSetting) {
  const { period, academyName, language } = setting;
  const name = fullName(report.student);
  const days = [period.from, period.to].map((day) => formatDayWithYear(day, language)).join(" – ");
  const trend = report.trend.length > 0 && trendDrawing(report.trend, period, language);
  return markup`<article class="page" lang="${language.locale}">
    <header class="masthead spread">
      <span>${academyName}</span><span class="quiet">${language.t(msg`English homework report`)}</span>
    </header>
    <h1 class="${name.length > LONG.name && "long"}">${name}</h1>
    <p>${dotted(report.className, days)}</p>
    ${figures(report, language)}
    ${skills(report, setting)}
    ${trend && section(language.t(msg`Score trend`), trend)}
    ${practice(report, language)}
    ${teachersComment(report, language)}
    <footer class="quiet">${language.t(
      msg`Scores are out of 100, and count finished activities only. A speaking score is the share of a sentence's words that the computer recognised when your child read it aloud. It does not judge accent or fluency.`,
    )}</footer>
  </article>`;
}

/** One A4 page for each child. Each page holds nothing of any other child. */
export function parentPages(
  { reports, ...period }: ParentReports,
  academyName: string,
  language: I18n,
): Printable {
  const [first] = reports;
  const subject = reports.length === 1 ? first?.student.displayName : first?.className;
  return {
    title: [language.t(msg`English homework report`), subject, period.to].join(" "),
    style: PAGE_STYLE,
    body: markup`${reports.map((report) => page(report, { period, academyName, language }))}`
      .source,
  };
}
