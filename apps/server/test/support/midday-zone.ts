/** A time zone where it is now about noon, so that midnight cannot pass during a run. */
export function middayZone(): string {
  // The Etc zones' signs are the reverse of their offsets.
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? "" : "+"}${hoursBehind}`;
}
