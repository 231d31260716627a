import { paced } from "./paced";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a burst is two drawings and one for the rest, even when one takes longer than the pause", () => {
  const draw = jest.fn(() => jest.setSystemTime(Date.now() + 50));
  const run = paced(16, draw);
  for (let call = 0; call < 40; call++) run();
  expect(draw).toHaveBeenCalledTimes(2);
  jest.runAllTimers();
  expect(draw).toHaveBeenCalledTimes(3);
  run();
  run();
  expect(draw).toHaveBeenCalledTimes(5);
});

test("calls that keep coming get one drawing for each pause", () => {
  const draw = jest.fn();
  const run = paced(100, draw);
  for (let ms = 0; ms < 1050; ms++) {
    run();
    jest.advanceTimersByTime(1);
  }
  expect(draw).toHaveBeenCalledTimes(2 + 10);
});
