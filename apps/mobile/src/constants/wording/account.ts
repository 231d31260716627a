import { count } from "./common";

export const signIn = {
  badge: "English Homework",
  title: "Sign in",
  lead: "Use the ID and password from your academy.",
  id: "ID",
  password: "Password",
  showPassword: "Show password",
  hidePassword: "Hide password",
  idMissing: "Enter your ID",
  passwordMissing: "Enter your password",
  submit: "Sign in",
  noId: "No ID? Ask your academy",
  incorrect: "ID or password is incorrect",
  inactive: "Account inactive, contact your academy",
  offline: "Can't reach your academy. Check your connection.",
  throttled: (minutes: number) => `Too many tries. Wait ${count(minutes, "minute")} and try again.`,
  expired: "Please sign in again. Your work is saved on this device.",
};

export const settings = {
  title: "Settings",
  roles: { student: "Student", teacher: "Teacher" },
  account: "Account",
  id: "Account ID",
  academy: "Academy",
  device: "This device",
  microphone: "Microphone",
  microphoneUse: "Used only to score speaking and to record for your teacher.",
  appearance: "Appearance",
  themes: { system: "System", light: "Light", dark: "Dark" },
  leaving: "Sign out or leave",
  signOut: "Sign out",
  signOutTitle: (unsent: number) => `${count(unsent, "item")} not sent`,
  signOutWarning: {
    student: (unsent: number) =>
      `Signing out deletes ${count(unsent, "unsent item")} from this device, and your teacher will not get ${unsent === 1 ? "it" : "them"}. To keep your work, stay signed in until you are online.`,
    teacher: (unsent: number) =>
      `Signing out deletes ${count(unsent, "comment")} that you typed in Review and have not saved.`,
  },
  allSent: "Everything is sent. You can sign out now.",
  signOutAnyway: "Delete and sign out",
  staySignedIn: "Stay signed in",
  signOutFailed: "Could not sign out. Try again.",
  requestDeletion: "Request account deletion",
  deletionTitle: "Request account deletion?",
  deletionWarning:
    "Your academy will delete your account, answers and recordings. This cannot be undone. Until then you can use the app as usual.",
  deletionConfirm: "Request deletion",
  deletionRequested: "Deletion requested",
  deletionPending: "Your academy will complete it. Contact them if you change your mind.",
};
