import type { AttemptOutcome } from "@english-homework/core";

const REASONS = {
  malformed: "This answer could not be read.",
  notAssigned: "This homework is not assigned to you.",
  unknownItem: "This question is not part of the homework.",
  withdrawn: "Your teacher withdrew this homework.",
  left: "You are no longer in this class.",
  tooMuchPractice: "That was too much practice for one day.",
};

export function rejected(id: string, cause: keyof typeof REASONS): AttemptOutcome {
  return { id, status: "rejected", reason: REASONS[cause] };
}
