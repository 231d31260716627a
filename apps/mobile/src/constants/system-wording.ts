import { msg } from "@lingui/core/macro";
// The phone shows these, not the app. plugins/with-languages.js reads them from the catalogues.

export const APP_NAME = msg({ id: "system.name", message: "English Homework" });

export const MICROPHONE_PROMPT = msg({
  id: "system.microphone",
  message:
    "The microphone is used only to score the sentences you read aloud, and to record those you choose to send to your teacher.",
});
