import type { ProgressStatus } from "@english-homework/core";
import { count } from "./common";

export const statusNames: Record<ProgressStatus, string> = {
  notStarted: "Not started",
  inProgress: "In progress",
  done: "Done",
};

export const today = {
  title: "Today",
  loading: "Loading your homework",
  ring: "Homework done",
  doneOf: (done: number, total: number) => `${done} of ${total} done`,
  left: (items: number) => `${items} left today`,
  overdueCount: (assignments: number) => `${assignments} overdue`,
  nothingNew: "Nothing new today",
  allDone: "All done for today",
  wellDone: "Well done! See you next time.",
  overdueLeft: (assignments: number) => `${assignments} overdue still to finish`,
  goOutLater: (answers: number) =>
    `${count(answers, "answer goes", "answers go")} out when you are online`,
  continueWith: (activity: string, position: number, total: number) =>
    `Continue: ${activity} ${position}\u00a0/\u00a0${total}`,
  restNeedsConnection: "The rest needs a connection.",
  restNeedsMicrophone: "Only speaking is left. It needs the microphone.",
  newComments: (comments: number) => `${count(comments, "new comment")} from your teacher`,
  restDay: "Enjoy your day!",
  startEarly: "You can start the next one early.",
  noneSaved: "Nothing new can arrive until you are online.",
  dueToday: "Due today",
  overdue: "Overdue",
  upcoming: "Upcoming",
  upcomingCount: (assignments: number) => `Upcoming (${assignments})`,
  more: (assignments: number) => `${assignments} more`,
};

export const card = {
  dueToday: "Due today",
  overdue: (day: string) => `Overdue · ${day}`,
  due: (day: string) => `Due ${day}`,
  done: "Done",
  doneLate: "Done late",
  latestScore: "Latest score",
  fraction: (done: number, total: number) => `${done} / ${total}`,
  activity: (name: string, status: ProgressStatus) => `${name}: ${statusNames[status]}`,
  downloading: "Downloading",
  notDownloaded: "Not downloaded",
};

export const sync = {
  title: "Your answers",
  hint: "Shows what is waiting to be sent",
  sent: "Sent to teacher",
  sending: (items: number) => `Sending ${items}`,
  savedHere: (items: number) => `Offline · ${items} saved here`,
  offline: "Offline",
  offlineSince: (moment: string) => `Offline · updated ${moment}`,
  notSent: (items: number) => `${items} not sent`,
  stuck: "Some not sent",
  updated: (moment: string) => `Updated ${moment}`,
  updating: "Updating",
  notUpdated: "Not updated",
  nothingWaiting: "Nothing is waiting",
  nothingWaitingNote: "Answers go to your teacher by themselves.",
  waiting: "Waiting to be sent",
  whyOffline: "You are offline. These are safe on this device, and go out when you are online.",
  whyFailing: "The academy's server is not answering. These are safe here, and will be sent again.",
  whySending: "These are on their way to your teacher.",
  unreadable: "Some saved answers can't be read just now. They are kept, and will be tried again.",
  answers: (answers: number) => count(answers, "answer"),
  recording: "Recording",
  removedHomework: "Homework that was removed",
  setAside: "Could not be sent",
  sendNow: "Try now",
  clear: "Clear this list",
};
