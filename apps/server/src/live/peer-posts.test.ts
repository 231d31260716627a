import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { exchangePosts } from "./peer-posts";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Processes on one channel. One that is `cutOff` is heard by nobody. */
function channel() {
  const members = [];
  return function join() {
    const member = { cutOff: false, posts: 0, delivered: [], onMissed: vi.fn() };
    const posts = exchangePosts({
      publish(post) {
        member.posts += 1;
        const others = member.cutOff ? [] : members.filter((other) => other !== member);
        for (const other of others) setTimeout(() => other.receive(post));
      },
      deliver: (message) => member.delivered.push(message),
      onMissed: member.onMissed,
    });
    members.push(Object.assign(member, posts));
    return member;
  };
}

test("peers that idle, or close with messages in hand, lose nothing and disturb nobody", () => {
  const join = channel();
  const [staying, leaving] = [join(), join()];
  vi.advanceTimersByTime(60_000);
  leaving.send("first");
  leaving.send("second");
  leaving.close();
  vi.advanceTimersByTime(60_000);
  expect(staying.delivered).toEqual(["first", "second"]);
  expect(staying.onMissed).not.toHaveBeenCalled();
});

test("a peer's death is noticed once, within 5 s, even by one that has only just started", () => {
  const join = channel();
  const dying = join();
  const newcomer = join();
  vi.advanceTimersByTime(20);
  dying.cutOff = true;
  vi.advanceTimersByTime(5_000);
  expect(newcomer.onMissed).toHaveBeenCalledOnce();
  vi.advanceTimersByTime(60_000);
  expect(newcomer.onMissed).toHaveBeenCalledOnce();
});

test("a failed post is made known once to both ends", () => {
  const join = channel();
  const [failing, other] = [join(), join()];
  failing.noteLoss();
  vi.advanceTimersByTime(60_000);
  expect(failing.onMissed).toHaveBeenCalledOnce();
  expect(other.onMissed).toHaveBeenCalledOnce();
});

test("a process that is alone only beats, yet a newcomer gets its messages without delay", () => {
  const join = channel();
  const first = join();
  first.send("while alone");
  vi.advanceTimersByTime(500);
  expect(first.posts).toBe(1);

  const newcomer = join();
  first.send("before the greeting");
  vi.advanceTimersByTime(20);
  first.send("after it");
  vi.advanceTimersByTime(20);
  expect(newcomer.delivered.slice(-2)).toEqual(["before the greeting", "after it"]);
});
