import { serveTasks } from "../workers/serve-tasks";
import { cutTrack } from "./cut-track";

const tasks = { cutTrack };
export type TrackTasks = typeof tasks;

serveTasks(tasks);
