import { SPEAKING_PASS_SCORE, SPEAKING_TAKES } from "@english-homework/core";

export const speaking = {
  instruction: "Read this aloud",
  record: "Record",
  recordAgain: "Record again",
  starting: "Getting ready…",
  stop: "Stop recording",
  scoring: "Checking…",
  noTakesLeft: "No takes left",
  speakNow: "Speak now",
  secondsLeft: (seconds: number) => `${seconds} s left`,
  takesUsed: (used: number) => `${used} of ${SPEAKING_TAKES} takes used`,
  lastTake: (score: number) => `Last take: ${score}`,
  hint: `You have ${SPEAKING_TAKES} takes, and your best one counts.`,
  skip: "Skip",

  take: (number: number) => `Take ${number}`,
  takes: "Your takes",
  best: "Best",
  passed: "Well read",
  notPassed: "Not quite",
  score: (score: number) => `Score ${score}`,
  heard: (number: number) => `In take ${number} we heard`,
  advice: `Practise the words underlined above. ${SPEAKING_PASS_SCORE} or more passes.`,
  playTake: (number: number) => `Play take ${number}`,
  submit: "Submit to teacher",
  submitChoice: (number: number) =>
    `Sends take ${number} for your teacher to hear. Your score is sent either way.`,
  submitted: (number: number) => `Take ${number} is with your teacher.`,
  submitFailed: "This take couldn't be saved for sending. Try again.",

  /** Why a take was not counted. */
  uncounted: {
    silent: "We didn't hear anything. Speak close to the microphone and try again.",
    timeout: "Checking took too long. That take wasn't counted, so try again.",
    busy: "Lots of students are speaking right now. That take wasn't counted, so try again in a moment.",
    offline: "The connection dropped. That take wasn't counted.",
    noAccess: "No access. This homework may have been withdrawn.",
    interrupted: "Recording stopped when you left. That take wasn't counted.",
    microphone: "The microphone didn't work. That take wasn't counted, so try again.",
    failed: "Something went wrong. That take wasn't counted, so try again.",
  },

  microphoneStatus: {
    granted: "Allowed",
    denied: "Not allowed",
    undetermined: "Not asked yet",
    unavailable: "Not available",
  },
  microphoneNeeded: {
    denied: {
      title: "The microphone is off",
      message:
        "Speaking needs the microphone to hear you read. It is used only to score your reading and for recordings you submit. Your other activities work without it.",
    },
    unavailable: {
      title: "No microphone found",
      message:
        "Speaking needs a microphone, and this browser can't use one here. Try the phone app or another device. Your other activities work without it.",
    },
  },
  openSettings: "Open settings",
  checkAgain: "Check again",
  browserHelp: {
    title: "Allow the microphone",
    steps: [
      "Tap the icon beside this page's address, at the top or bottom of the browser.",
      "Open the site's settings or permissions, and set Microphone to Allow.",
      "Come back here. Reload the page if nothing changes.",
    ],
  },
} as const;
