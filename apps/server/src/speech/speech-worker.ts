import { serveTasks } from "../audio/serve-tasks";
import { loadRecogniser } from "./recogniser";

const tasks = { recognise: await loadRecogniser() };
export type SpeechTasks = typeof tasks;

serveTasks(tasks);
