import { paced } from "./paced";

afterEach(() => jest.useRealTimers());

test("a burst is two drawings, even when one takes longer than the pause", () => {
  jest.useFakeTimers();
  const draw = jest.fn(() => jest.setSystemTime(Date.now() + 50));
  const run = paced(16, draw);
  for (let call = 0; call < 40; call++) run();
  expect(draw).toHaveBeenCalledTimes(1);
  jest.runAllTimers();
  expect(draw).toHaveBeenCalledTimes(2);
  run();
  expect(draw).toHaveBeenCalledTimes(3);
});
