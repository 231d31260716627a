/** Why an answer can be rejected for good: each `code`, with the English that is sent as `reason`. */
export const REJECTIONS = {
  malformed: "This answer could not be read.",
  not_assigned: "This homework is not assigned to you.",
  unknown_item: "This question is not part of the homework.",
  homework_withdrawn: "Your teacher withdrew this homework.",
  left_class: "You are no longer in this class.",
  too_much_practice: "That was too much practice for one day.",
};
export type RejectionCode = keyof typeof REJECTIONS;
