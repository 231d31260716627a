import { serveTasks } from "../audio/serve-tasks";
import { slowTasks } from "./slow-tasks";

serveTasks(slowTasks);
