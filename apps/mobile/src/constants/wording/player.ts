import { count } from "./common";

export const assignment = {
  title: "Homework",
  activities: "Activities",
  needsDownload: "This homework is not downloaded yet. Connect to the internet to open it.",
  score: "Score",
  practiceHint: "Tap a finished activity to practise it.\nTap its score to see the result.",
  over: {
    title: "This homework is finished",
    message: "Well done! Its day is over, so it has left your list.",
  },
  backToToday: "Back to Today",
  takesWaiting: "See your takes",
  seeResult: (activity: string, score: number) => `Score ${score}: see the ${activity} result`,
};

export const player = {
  practice: "Practice",
  position: (position: number, total: number) => `${position} / ${total}`,
  progress: "Items done",
  check: "Check",
  next: "Next",
  giveUp: "I don't know",
  notSaved: "Your answer was not saved. Free some space on this device, then try again.",
  answer: "Your answer",
  typeHere: "Type in English",
  blank: (position: number) => `Blank ${position}`,
  vocabTask: "Do you know this word?",
  showMeaning: "Tap to see the meaning",
  showWord: "Tap to see the word",
  knew: "Knew it",
  unknown: "Didn't know",
  fillBlankTask: "Listen, and type the missing words.",
  dictationTask: "Listen, and type the whole sentence.",
  compositionTask: "Write this in English.",
  play: "Play",
  playing: "Playing",
  playsLeft: (plays: number) => (plays > 0 ? `${count(plays, "play")} left` : "No plays left"),
  practiceOver: (right: number, total: number) => `Practice finished: ${right} of ${total} right`,
};

export const feedback = {
  verdicts: { correct: "Correct", incorrect: "Incorrect", almost: "Almost", notYet: "Not yet" },
  score: (score: number) => `Score ${score}`,
  modelAnswer: "Model answer",
  youWrote: "You wrote",
  checkPunctuation: "Check the punctuation",
  teacherWillSee: "Your teacher will see your sentence.",
  comesBack: "This word will come back at the end.",
};

export const result = {
  title: "Result",
  score: "Score",
  perfect: "Perfect!",
  praise: (score: number) =>
    score >= 80 ? "Great work!" : score >= 50 ? "Good effort!" : "Keep practising!",
  rightOf: (right: number, total: number) => `${right} of ${total} right the first time`,
  readWell: (right: number, total: number) => `${right} of ${total} well read`,
  wrongItems: "Wrong items",
  practiseWrong: "Practise wrong items again",
  scoreStays: "Practice does not change your score.",
  backToHomework: "Back to homework",
  unfinished: "Not finished yet",
  unfinishedNote: "Your score shows here when every item is done.",
};
