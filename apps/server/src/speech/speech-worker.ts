import { serveTasks } from "../workers/serve-tasks";
import { loadRecogniser } from "./recogniser";

const tasks = { recognise: await loadRecogniser(), wake: () => {} };
export type SpeechTasks = typeof tasks;

serveTasks(tasks);
