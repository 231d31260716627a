import { daysBetween, markup, type TrendPoint } from "@english-homework/core";
import type { I18n } from "@lingui/core";
import { formatDayRange } from "@/utils/dates";
import type { DayRange } from "@/utils/day-ranges";

const [LEFT, RIGHT, TOP, BOTTOM] = [30, 674, 8, 78];
const LINE_COLOR = "#3b82f6";
/** Beyond this many, dots would hide the line. */
const MOST_DOTS = 40;

/** Each day's score across the range, from 0 to 100. */
export function trendDrawing(points: TrendPoint[], { from, to }: DayRange, language: I18n) {
  const days = Math.max(1, daysBetween(from, to));
  const yOf = (score: number) => BOTTOM - ((BOTTOM - TOP) * score) / 100;
  const dots = points.map(({ date, score }) => ({
    x: LEFT + ((RIGHT - LEFT) * daysBetween(from, date)) / days,
    y: yOf(score),
  }));
  const [first, last] = formatDayRange(from, to, language);
  const rules = [0, 50, 100].map(
    (score) => markup`
      <path d="M${LEFT} ${yOf(score)}H${RIGHT}" stroke="#e5e5e5"/>
      <text x="${LEFT - 8}" y="${yOf(score) + 4}" text-anchor="end">${score}</text>`,
  );
  return markup`
    <svg viewBox="0 0 680 98" font-size="12" fill="#525252">
      ${rules}
      <polyline points="${dots.map(({ x, y }) => `${x},${y} `)}" fill="none" stroke="${LINE_COLOR}" stroke-width="2" stroke-linejoin="round"/>
      ${dots.length <= MOST_DOTS && dots.map(({ x, y }) => markup`<circle cx="${x}" cy="${y}" r="3" fill="${LINE_COLOR}"/>`)}
      <text x="${LEFT}" y="95">${first}</text>
      <text x="${RIGHT}" y="95" text-anchor="end">${last}</text>
    </svg>`;
}
