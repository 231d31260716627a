import { cardinal, inHalves } from "./numbers";
import { inTurn } from "./place";

const SHARES_OF_AN_HOUR: Record<number, string[] | undefined> = {
  15: ["a quarter", "quarter"],
  30: ["half"],
};

function minutesOf(minutes: number): string[] {
  const said = cardinal(minutes);
  const counted = `${said} ${minutes === 1 ? "minute" : "minutes"}`;
  return [...(SHARES_OF_AN_HOUR[minutes] ?? []), said, counted];
}

const onClockFace = (hour: number) => cardinal(hour % 12 || 12);

/** Ways to say `7:30`, or none if it is no time. `isQualified`: a.m., p.m. or o'clock follows. */
export function times(figure: string, isQualified: boolean): string[] {
  const [, hours, minutes] = (/^(\d\d?)[:.]([0-5]\d)$/.exec(figure) ?? []).map(Number);
  if (hours === undefined || minutes === undefined || hours > 24) return [];
  if (minutes === 0) {
    const onTheHour = inTurn([cardinal(hours)], isQualified ? ["", "o'clock"] : ["o'clock", ""]);
    return hours > 12 ? [...onTheHour, ...inHalves(hours, 0)] : onTheHour;
  }
  const byClockFace =
    minutes <= 30
      ? inTurn(minutesOf(minutes), ["past", "after"], [onClockFace(hours)])
      : inTurn(minutesOf(60 - minutes), ["to"], [onClockFace(hours + 1)]);
  return [...inHalves(hours, minutes), ...byClockFace];
}
