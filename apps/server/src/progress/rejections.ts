import { REJECTIONS, type AttemptOutcome, type RejectionCode } from "@english-homework/core";

export function rejected(id: string, code: RejectionCode): AttemptOutcome {
  return { id, status: "rejected", code, reason: REJECTIONS[code] };
}
