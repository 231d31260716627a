import { appState } from "@/testing/doubles/app-state";
import { noteServerTime, restoreClock, saveClock, serverNow, stampNow } from "./clock";
import { nextBatch } from "./sending/next-batch";

const HOUR = 3_600_000;
const START = Date.parse("2027-03-10T00:00Z");
let trueTime, phoneTime, awakeTime;

const pass = (hours) =>
  ([trueTime, phoneTime, awakeTime] = [trueTime, phoneTime, awakeTime].map(
    (time) => time + hours * HOUR,
  ));
const setPhoneBy = (hours) => (phoneTime += hours * HOUR);
const connect = () => noteServerTime(trueTime, serverNow());
const hoursWrong = () => (serverNow() - trueTime) / HOUR;

function inBackground(meanwhile) {
  appState.set("background");
  saveClock();
  meanwhile();
  appState.set("active");
}

async function restart(meanwhile = () => {}) {
  inBackground(meanwhile);
  await restoreClock();
}

function answer() {
  const { createdAt, stretch } = stampNow();
  return { attempt: { createdAt }, stretch, trueTime };
}

/** Sends them, and gives how many hours off the server then stores each one. */
function storedErrors(...queue) {
  if (queue.length === 0) return [];
  const { answers, body } = nextBatch(queue);
  const shift = body.sentAt ? trueTime - Date.parse(body.sentAt) : 0;
  const errors = body.attempts.map(
    ({ createdAt }, index) => (Date.parse(createdAt) + shift - answers[index].trueTime) / HOUR,
  );
  return [...errors, ...storedErrors(...queue.slice(answers.length))];
}

beforeEach(async () => {
  [trueTime, phoneTime, awakeTime] = [START, START - 24 * HOUR, 0];
  jest.spyOn(Date, "now").mockImplementation(() => phoneTime);
  jest.spyOn(performance, "now").mockImplementation(() => awakeTime);
  await restoreClock();
  connect();
});
afterEach(() => jest.restoreAllMocks());

test("a wrong clock is corrected, and stays so across a restart offline", async () => {
  expect(hoursWrong()).toBe(0);
  await restart(() => pass(30));
  expect(hoursWrong()).toBe(0);
});

test.each([-48, 12])(
  "setting the clock by %i hours while the app runs changes nothing",
  async (hours) => {
    const before = answer();
    setPhoneBy(hours);
    pass(1);
    expect(hoursWrong()).toBe(0);
    const after = answer();
    await restart();
    expect(hoursWrong()).toBe(0);
    expect(storedErrors(before, after)).toEqual([0, 0]);
  },
);

test("time passes while the phone sleeps, but setting its clock back there does nothing", () => {
  inBackground(() => {
    trueTime += 9 * HOUR;
    setPhoneBy(9);
  });
  expect(hoursWrong()).toBe(0);
  inBackground(() => setPhoneBy(-24));
  expect(hoursWrong()).toBe(0);
});

test.each([
  ["back", -72, "before"],
  ["back", -72, "after"],
  ["forward", 12, "before"],
  ["forward", 12, "after"],
])(
  "with the clock set %s (%i h) between runs, answers sent %s the server is heard keep their true times",
  async (_, hours, order) => {
    const earlier = answer();
    await restart(() => {
      pass(24);
      setPhoneBy(hours);
    });
    expect(serverNow()).toBeGreaterThanOrEqual(START);
    const later = answer();
    pass(2);
    if (order === "after") {
      connect();
      await restart();
    }
    expect(storedErrors(earlier, later)).toEqual([0, 0]);
  },
);

test("a slow reply does not move a clock that is right", () => {
  const [askedAt, stamped] = [serverNow(), trueTime];
  pass(1);
  noteServerTime(stamped, askedAt);
  expect(hoursWrong()).toBe(0);
});

test("a date that was set back between runs is put right, though the phone slept since", async () => {
  await restart(() => {
    pass(48);
    setPhoneBy(-30);
  });
  const given = answer();
  inBackground(() => ([trueTime, phoneTime] = [trueTime + HOUR, phoneTime + HOUR]));
  connect();
  expect(storedErrors(given)).toEqual([0]);
});
