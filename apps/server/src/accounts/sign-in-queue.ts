import pLimit, { type LimitFunction } from "p-limit";
import { busy } from "../http/errors";

/** From one address or known device, and from all of them. */
export const MAX_WAITING_SIGN_INS = { source: 1000, all: 5000 };
const BUSY_RETRY_SECONDS = 5;

const queues = new Map<string, { inTurn: LimitFunction; length: number }>();
let allWaiting = 0;

/** Runs one source's sign-ins one at a time, so that a flood from it holds up only itself. */
export async function inTurnOf<Result>(source: string, work: () => Promise<Result>) {
  const queue = queues.get(source) ?? { inTurn: pLimit(1), length: 0 };
  if (queue.length >= MAX_WAITING_SIGN_INS.source || allWaiting >= MAX_WAITING_SIGN_INS.all) {
    throw busy(BUSY_RETRY_SECONDS);
  }
  queues.set(source, queue);
  queue.length += 1;
  allWaiting += 1;
  try {
    return await queue.inTurn(work);
  } finally {
    allWaiting -= 1;
    if (--queue.length === 0) queues.delete(source);
  }
}
