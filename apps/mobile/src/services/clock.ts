import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";
import type { Unsubscribe } from "@/types/unsubscribe";
import { newId } from "./ids";

// The server's time, kept as an offset from the phone's clock. docs/architecture.md, "The time",
// explains the stretches.

const KEY = "clock";
const VERSION = 1;
/** A smaller difference is the network's delay, or a clock's own drift. */
const TOLERANCE_MS = 2000;
const ERRORS_KEPT = 50;

interface SavedClock {
  /** The server's time less the phone's. */
  offset: number;
  /** The latest time known to be true. A restart never goes back before it. */
  latest: number;
  /** How far behind the server found each of these stretches. */
  errors: [stretch: string, ms: number][];
}

const UNSET: SavedClock = { offset: 0, latest: 0, errors: [] };

/** Constant while nobody sets the phone's clock and the phone does not sleep. */
const phoneEpoch = () => Date.now() - performance.now();

let clock = UNSET;
let epoch = phoneEpoch();
let stretch = { id: "", confirmed: false };
/** This run's earlier stretches that the server never saw. */
let unchecked: string[] = [];
let mayHaveSlept = false;
const listeners = new Set<(change: "corrected" | "unsure") => void>();

function save() {
  AsyncStorage.setItem(KEY, JSON.stringify({ version: VERSION, ...clock })).catch(console.warn);
}

function followJump(jump: number) {
  epoch += jump;
  // `performance.now` may stand still during sleep, which then looks like a clock set forward.
  const slept = jump > 0 && mayHaveSlept;
  if (!slept) clock = { ...clock, offset: clock.offset - jump };
  if (jump > 0 && !stretch.confirmed) unchecked.push(stretch.id);
  if (jump > 0) stretch = { id: newId(), confirmed: false };
  save();
  if (jump > 0) queueMicrotask(() => listeners.forEach((listener) => listener("unsure")));
}

/** The time on the server, as well as it is known. Use it in place of `Date.now()`. */
export function serverNow(): number {
  const jump = Math.round(phoneEpoch() - epoch);
  if (Math.abs(jump) > TOLERANCE_MS) followJump(jump);
  mayHaveSlept = AppState.currentState !== "active";
  return Date.now() + clock.offset;
}

/** The same moment on the phone's own clock, for the system's alarms. */
export const toPhoneTime = (time: number): number => time - clock.offset;

export function saveClock(): void {
  const now = serverNow();
  if (stretch.confirmed) clock = { ...clock, latest: now };
  save();
}

/** Takes the time that a reply carried. Its request left at `askedAt`, by `serverNow`. */
export function noteServerTime(time: number, askedAt: number): void {
  const now = serverNow();
  const agrees = time >= askedAt - TOLERANCE_MS && time <= now + TOLERANCE_MS;
  if (agrees && stretch.confirmed) return;
  if (!agrees) {
    // A jump that was believed can only put the app ahead, so one that is behind was so before it.
    const ids = time > now ? [...unchecked, stretch.id] : [stretch.id];
    const errors = [...clock.errors, ...ids.map((id): [string, number] => [id, time - now])];
    clock = { ...clock, offset: clock.offset + time - now, errors: errors.slice(-ERRORS_KEPT) };
  }
  unchecked = [];
  stretch = { id: agrees ? stretch.id : newId(), confirmed: true };
  saveClock();
  if (!agrees) listeners.forEach((listener) => listener("corrected"));
}

/** Dates an answer. The stretch lets its time be put right later. */
export const stampNow = () => ({
  createdAt: new Date(serverNow()).toISOString(),
  stretch: stretch.id,
});

/** A stamp, less the error that was later found in its stretch. */
export function correctStamp(createdAt: string, stretchId: string): string {
  const error = clock.errors.find(([id]) => id === stretchId)?.[1] ?? 0;
  return new Date(Date.parse(createdAt) + error).toISOString();
}

/** `corrected`: the server moved the time. `unsure`: the phone slept, or its clock was set forward. */
export function onClockChange(listener: (change: "corrected" | "unsure") => void): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Carries on from the last run of the app. */
export async function restoreClock(): Promise<void> {
  const saved = await AsyncStorage.getItem(KEY)
    .then((text): (SavedClock & { version: number }) | null => JSON.parse(text ?? "null"))
    .catch(() => null);
  const { offset, latest, errors } = saved?.version === VERSION ? saved : UNSET;
  clock = { offset: Math.max(offset, latest - Date.now()), latest, errors };
  epoch = phoneEpoch();
  unchecked = [];
  stretch = { id: newId(), confirmed: false };
}
