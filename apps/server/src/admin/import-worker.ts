import { serveTasks } from "../workers/serve-tasks";
import { slowTasks } from "./slow-tasks";

serveTasks(slowTasks);
