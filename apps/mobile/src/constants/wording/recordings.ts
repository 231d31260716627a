import { common, count } from "./common";

export const recordings = {
  title: "My Recordings",
  empty: {
    title: "No recordings yet",
    message:
      "In a speaking activity, tap “Submit to teacher”. Your teacher's comments appear here.",
  },
  status: {
    sending: "Sending…",
    notSent: common.notSent,
    submitted: "Submitted",
    reviewed: "Reviewed",
  },
  waiting: "Saved on this device. It goes to your teacher as soon as it can.",
  refusals: {
    noAccess: "No access. This homework is no longer open to you.",
    tooLarge: "This recording is too large to send.",
    audioGone: "The sound is no longer on this device.",
  },
  remove: "Remove",
  confirmRemove: {
    title: "Remove this recording?",
    message: "It has not been sent, so your teacher will never hear it.",
  },
  newComment: "New comment",
  teacherComment: "Your teacher says",
  play: "Play",
  details: (score: number, durationMs: number, when: string) =>
    `Score ${score} · ${Math.max(1, Math.round(durationMs / 1000))} s · ${when}`,
  showMore: "Show older",
};

export const review = {
  title: "Review Queue",
  waiting: (total: number) => `${count(total, "recording")} waiting`,
  empty: {
    title: "Nothing to review",
    message: "Recordings appear here as soon as your students submit them.",
  },
  comment: (studentName: string) => `Comment for ${studentName}`,
  commentHint: "What went well, and what to practise",
  markReviewed: "Mark reviewed",
  done: (studentName: string) => `Reviewed. ${studentName} can see it now.`,
  notSaved: (why: string) => `Not saved, and your comment is kept. ${why}`,
};
